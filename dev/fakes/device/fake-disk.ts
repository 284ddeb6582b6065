import type { ByteStore } from "@/infrastructure/files/file-store";

/** Bytes by path. */
export type FileContents = Map<string, Uint8Array>;

export interface FakeDiskOptions {
  /** Used in place. Hand in another fake device's `fileContents` to model a restart. */
  fileContents?: FileContents;
  /** `bytes` is null for a deleted file. The operation waits for the hook. */
  onFileChange?(path: string, bytes: Uint8Array | null): Promise<void> | void;
}

export interface FakeDisk {
  byteStore: ByteStore;
  fileContents: FileContents;
  setDiskFull(isFull: boolean): void;
}

export function createFakeDisk({ fileContents = new Map(), onFileChange }: FakeDiskOptions): FakeDisk {
  let isDiskFull = false;

  const findPaths = (path: string): string[] =>
    [...fileContents.keys()].filter((filePath) => filePath === path || filePath.startsWith(`${path}/`));

  async function storeFile(path: string, bytes: Uint8Array): Promise<void> {
    fileContents.set(path, bytes);
    await onFileChange?.(path, bytes);
  }

  async function deleteFile(path: string): Promise<void> {
    fileContents.delete(path);
    await onFileChange?.(path, null);
  }

  const byteStore: ByteStore = {
    readBytes: async (path) => fileContents.get(path)?.slice() ?? null,
    async writeBytes(path, bytes) {
      if (isDiskFull) throw new Error(`No space left on device to write "${path}".`);
      await storeFile(path, Uint8Array.from(bytes));
    },
    exists: async (path) => findPaths(path).length > 0,
    async move(sourcePath, destinationPath) {
      const bytes = fileContents.get(sourcePath);
      if (!bytes) throw new Error(`sourcePath "${sourcePath}" is not a file.`);
      await Promise.all([deleteFile(sourcePath), storeFile(destinationPath, bytes)]);
    },
    async delete(path) {
      await Promise.all(findPaths(path).map(deleteFile));
    },
  };

  return {
    byteStore,
    fileContents,
    setDiskFull(isFull) {
      isDiskFull = isFull;
    },
  };
}
