import type { FileStore } from "@/domain/ports/file-store";
import { type FetchFunction, fetchBytes } from "@/infrastructure/files/fetch-bytes";

/** The part of a `FileStore` that touches a disk. */
export type ByteStore = Omit<FileStore, "readText" | "writeText" | "download">;

export function createFileStore(byteStore: ByteStore, fetch: FetchFunction): FileStore {
  return {
    ...byteStore,
    async readText(path) {
      const bytes = await byteStore.readBytes(path);
      return bytes && new TextDecoder().decode(bytes);
    },
    writeText: (path, text) => byteStore.writeBytes(path, new TextEncoder().encode(text)),
    async download(path, request) {
      const result = await fetchBytes(fetch, request);
      if (result.type !== "received") return result;
      await byteStore.writeBytes(path, result.bytes);
      return { type: "saved" };
    },
  };
}
