import { File, Paths } from "expo-file-system";
import { createDocumentByteStore } from "@/infrastructure/files/document-byte-store";

// expo-file-system publishes an in-memory native module, under which its real File and Directory classes run.
jest.unmock("expo-file-system");

const OLD_BYTES = Uint8Array.of(1, 2, 3);
const NEW_BYTES = Uint8Array.of(4, 5);
const store = createDocumentByteStore();

afterEach(async () => {
  jest.restoreAllMocks();
  await store.delete("content");
});

it("writes into directories that do not exist yet", async () => {
  await store.writeBytes("content/manual/image.png", NEW_BYTES);

  expect(await store.readBytes("content/manual/image.png")).toEqual(NEW_BYTES);
});

it("reads a missing file as null", async () => {
  expect(await store.readBytes("content/missing")).toBeNull();
});

it("replaces an existing file", async () => {
  await store.writeBytes("content/file", OLD_BYTES);

  await store.writeBytes("content/file", NEW_BYTES);

  expect(await store.readBytes("content/file")).toEqual(NEW_BYTES);
});

it("keeps the later of two concurrent writes", async () => {
  await Promise.all([
    store.writeBytes("content/file", OLD_BYTES),
    store.writeBytes("content/file", NEW_BYTES),
  ]);

  expect(await store.readBytes("content/file")).toEqual(NEW_BYTES);
});

it("keeps the old contents when a write fails", async () => {
  await store.writeBytes("content/file", OLD_BYTES);
  jest.spyOn(File.prototype, "write").mockImplementation(() => {
    throw new Error("ENOSPC");
  });

  await expect(store.writeBytes("content/file", NEW_BYTES)).rejects.toThrow("ENOSPC");

  expect(await store.readBytes("content/file")).toEqual(OLD_BYTES);
});

it("finishes a replacement that a killed process left halfway", async () => {
  const replacement = new File(Paths.document, "content/file.replacement");
  replacement.create({ intermediates: true });
  replacement.write(NEW_BYTES);

  expect(await store.readBytes("content/file")).toEqual(NEW_BYTES);
});

it("moves a file over another", async () => {
  await store.writeBytes("content/source", NEW_BYTES);
  await store.writeBytes("content/destination", OLD_BYTES);

  await store.move("content/source", "content/destination");

  expect(await store.readBytes("content/destination")).toEqual(NEW_BYTES);
  expect(await store.exists("content/source")).toBe(false);
});

it("deletes a directory with its contents", async () => {
  await store.writeBytes("content/manual/image.png", NEW_BYTES);

  await store.delete("content/manual");

  expect(await store.exists("content/manual/image.png")).toBe(false);
});

it.each(["", "../outside", "content/../../outside", "/absolute"])("refuses the path '%s'", async (path) => {
  await expect(store.delete(path)).rejects.toThrow("must be relative");
});
