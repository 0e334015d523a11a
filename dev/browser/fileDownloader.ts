import type { FileDownloader } from '../../lib/fileDownloader';

/** Keeps the file in memory. Sharing it saves it through the browser. */
export const downloadFileInBrowser: FileDownloader = async ({ url, headers, fileName, signal, onProgress }) => {
  const response = await fetch(url, { headers, signal });
  if (!response.ok) throw new Error(`The download failed with status ${response.status}`);
  onProgress();
  const objectUrl = URL.createObjectURL(await response.blob());
  return {
    share: async () => Object.assign(document.createElement('a'), { href: objectUrl, download: fileName }).click(),
    delete: () => URL.revokeObjectURL(objectUrl),
  };
};
