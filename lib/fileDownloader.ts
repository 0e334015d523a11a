export interface DownloadRequest {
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
