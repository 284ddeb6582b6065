import { Linking, Platform } from "react-native";
import { createNativeLinks } from "@/infrastructure/device/native-links";

const openUrl = jest.mocked(Linking.openURL);
const links = createNativeLinks();

beforeEach(() => openUrl.mockReset());

it.each([
  ["+49 (0)7541 12-34", "tel:+4975411234"],
  ["(07541) 1234", "tel:075411234"],
  ["*21*1234#", "tel:211234"],
])("dials %s as %s", async (phoneNumber, expectedUrl) => {
  await links.openDialer(phoneNumber);

  expect(openUrl).toHaveBeenCalledWith(expectedUrl);
});

it("keeps text in an e-mail from becoming another field", async () => {
  await links.openEmail({ address: "a?cc=b@dealer.example", subject: "Q&bcc=c", body: "1\n2" });

  expect(openUrl).toHaveBeenCalledWith("mailto:a%3Fcc%3Db@dealer.example?subject=Q%26bcc%3Dc&body=1%0A2");
});

it("opens directions in the platform's maps app", async () => {
  await links.openDirections({ lat: 47.65, lon: -9.48 });

  expect(openUrl).toHaveBeenCalledWith(
    Platform.OS === "ios"
      ? "https://maps.apple.com/?daddr=47.650000,-9.480000"
      : "geo:47.650000,-9.480000?q=47.650000,-9.480000",
  );
});

it("resolves to true when a link opened", async () => {
  expect(await links.openUrl("https://leeway.example")).toBe(true);
});

it("resolves to false when no app handles a link", async () => {
  openUrl.mockRejectedValue(new Error("No Activity found"));

  expect(await links.openDialer("1234")).toBe(false);
});
