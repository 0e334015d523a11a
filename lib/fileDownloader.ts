import { debounce } from 'es-toolkit';

import { NetworkError, REQUEST_TIMEOUT_MS } from './api/apiClient';

interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  fileName: string;
  mimeType: string;
  signal: AbortSignal;
  onProgress(): void;
}

export interface DownloadedFile {
  /** Opens the system's share sheet, from which the file can also be saved. */
  share(): Promise<void>;
  delete(): void;
}

/** Downloads to a temporary file. Rejects for a status other than 2xx, and leaves no partial file. */
export type FileDownloader = (request: DownloadRequest) => Promise<DownloadedFile>;

/** Times out when no data arrives for REQUEST_TIMEOUT_MS, however long the whole file takes. */
export async function downloadWithTimeout(
  downloadFile: FileDownloader,
  request: Omit<DownloadRequest, 'onProgress'>,
): Promise<DownloadedFile> {
  const timeoutController = new AbortController();
  const restartTimeout = debounce(() => timeoutController.abort(), REQUEST_TIMEOUT_MS);
  restartTimeout();
  try {
    const signal = AbortSignal.any([request.signal, timeoutController.signal]);
    return await downloadFile({ ...request, signal, onProgress: restartTimeout });
  } catch (cause) {
    throw new NetworkError(timeoutController.signal.aborted ? 'timeout' : 'unreachable', { cause });
  } finally {
    restartTimeout.cancel();
  }
}
