import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { createExpoDocumentPicker } from "@/infrastructure/files/expo-document-picker";

jest.unmock("expo-file-system");
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

it("gives the original name, and the size and bytes of the cached copy", async () => {
  const copy = new File(Paths.cache, "copy");
  copy.write(Uint8Array.of(1, 2, 3));
  const asset = { name: "Mainau.gpx", uri: copy.uri, lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });

  const file = await createExpoDocumentPicker().pickFile();

  expect(file).toMatchObject({ name: "Mainau.gpx", byteCount: 3 });
  expect(await file?.readBytes()).toEqual(Uint8Array.of(1, 2, 3));
});

it("is null when the user cancels", async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await createExpoDocumentPicker().pickFile()).toBeNull();
});
