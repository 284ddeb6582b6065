export interface DownloadRequest {
  url: string;
  headers?: Record<string, string>;
  signal?: AbortSignal;
  /** `totalByteCount` is null when the response states no length. */
  onProgress?(receivedByteCount: number, totalByteCount: number | null): void;
}

export type DownloadFailure =
  | { type: "refused"; status: number }
  | { type: "unreachable" }
  /** No byte arrived for 10 s. */
  | { type: "timedOut" }
  | { type: "cancelled" };

export type DownloadResult = { type: "saved" } | DownloadFailure;

/**
 * Paths are relative to the documents directory and separated by "/". A write creates missing directories, replaces
 * the file whole or not at all, and rejects when storage is full.
 */
export interface FileStore {
  /** Null when the file does not exist. */
  readText(path: string): Promise<string | null>;
  /** Null when the file does not exist. */
  readBytes(path: string): Promise<Uint8Array | null>;
  writeText(path: string, text: string): Promise<void>;
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** True for a file or a directory. */
  exists(path: string): Promise<boolean>;
  /** Moves a file, replacing `destinationPath`. Rejects when `sourcePath` does not exist. */
  move(sourcePath: string, destinationPath: string): Promise<void>;
  /** Deletes a file, or a directory with its contents. Does nothing when `path` does not exist. */
  delete(path: string): Promise<void>;
  /** Leaves `path` untouched unless the result is `saved`. Rejects only when the write fails. */
  download(path: string, request: DownloadRequest): Promise<DownloadResult>;
}
