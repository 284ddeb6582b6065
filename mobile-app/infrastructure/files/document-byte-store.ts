import { Directory, File, Paths } from "expo-file-system";
import type { ByteStore } from "@/infrastructure/files/file-store";

export function createDocumentByteStore(): ByteStore {
  let temporaryFileCount = 0;

  return {
    async readBytes(path) {
      const file = openFile(path);
      return file.exists ? file.bytes() : null;
    },
    async writeBytes(path, bytes) {
      // In the cache directory, where the system removes what a killed process leaves behind.
      const temporaryFile = new File(Paths.cache, `write-${temporaryFileCount++}.tmp`);
      try {
        temporaryFile.create({ overwrite: true });
        await temporaryFile.write(bytes);
      } catch (error) {
        if (temporaryFile.exists) temporaryFile.delete();
        throw error;
      }
      replaceFile(temporaryFile, path);
    },
    exists: async (path) => findEntry(path) !== null,
    move: async (sourcePath, destinationPath) => replaceFile(openFile(sourcePath), destinationPath),
    delete: async (path) => findEntry(path)?.delete(),
  };
}

/** Throws for a path that leaves the documents directory, since paths contain ids from the server. */
function resolveFile(path: string): File {
  if (path.split("/").some((segment) => segment === "" || segment === "." || segment === "..")) {
    throw new Error(`path "${path}" must be relative and have no empty, "." or ".." segment.`);
  }
  return new File(Paths.document, path);
}

function resolveReplacement(path: string): File {
  return resolveFile(`${path}.replacement`);
}

/**
 * An overwriting move deletes the destination first. The new contents therefore wait beside it under a known name,
 * from which `openFile` finishes the move if the process was killed in between.
 */
function replaceFile(source: File, path: string): void {
  resolveFile(path).parentDirectory.create({ intermediates: true, idempotent: true });
  source.moveSync(resolveReplacement(path), { overwrite: true });
  openFile(path);
}

function openFile(path: string): File {
  const file = resolveFile(path);
  const replacement = resolveReplacement(path);
  if (replacement.exists) replacement.moveSync(file, { overwrite: true });
  return file;
}

function findEntry(path: string): File | Directory | null {
  const file = openFile(path);
  if (file.exists) return file;
  const directory = new Directory(file.uri);
  return directory.exists ? directory : null;
}
