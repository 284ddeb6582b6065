import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { createExpoSharing } from "@/infrastructure/files/expo-sharing";

jest.unmock("expo-file-system");
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

async function shareGpxFile(name: string) {
  await createExpoSharing().shareFile({ name, mimeType: "application/gpx+xml", text: "<gpx/>" });
  return new File(jest.mocked(shareAsync).mock.lastCall?.[0] ?? "");
}

it("shares a file that holds the text", async () => {
  const file = await shareGpxFile("Mainau.gpx");

  expect(await file.text()).toBe("<gpx/>");
});

it("keeps a name with path separators inside the cache directory", async () => {
  const file = await shareGpxFile("../Lindau/Bregenz?.gpx");

  expect(file.uri).toBe(new File(Paths.cache, "shared", "_._Lindau_Bregenz_.gpx").uri);
});
