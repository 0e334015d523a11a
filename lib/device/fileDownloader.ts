import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileDownloader } from '../fileDownloader';

/** Streams to the cache directory, so a large file never passes through JavaScript memory. */
export const downloadFile: FileDownloader = async ({ url, fileName, mimeType, ...options }) => {
  const file = new File(Paths.cache, fileName);
  function deleteFile(): void {
    if (file.exists) file.delete();
  }

  try {
    await File.downloadFileAsync(url, file, { ...options, idempotent: true });
  } catch (error) {
    // Android leaves a partial file.
    deleteFile();
    throw error;
  }
  return { share: () => shareAsync(file.uri, { mimeType }), delete: deleteFile };
};
