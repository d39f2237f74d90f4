export class FileTransferError extends Error {
  /** `status` is the HTTP status, or null when no response arrived. */
  constructor(readonly status: number | null) {
    super(`File transfer failed with HTTP status ${status}`);
    this.name = 'FileTransferError';
  }
}

export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
}

export type FileDescription = Omit<LocalFile, 'uri'>;

/** URLs are absolute. Transfers reject with `FileTransferError`. */
export interface Files {
  downloadFile(url: string, description: FileDescription): Promise<LocalFile>;
  /** Returns an earlier download of that name, unless the system has evicted it. */
  findFile(description: FileDescription): Promise<LocalFile | null>;
  /** Sends a JPEG by PUT, as the multipart field `file`. */
  uploadPhoto(url: string, uri: string): Promise<void>;
  saveTextFile(text: string, description: FileDescription): Promise<LocalFile>;
  /** Opens the share sheet. Resolves on cancellation too. */
  shareFile(file: LocalFile): Promise<void>;
  /** Erases every downloaded or saved file and every temporary photo. */
  eraseAllFiles(): Promise<void>;
}
