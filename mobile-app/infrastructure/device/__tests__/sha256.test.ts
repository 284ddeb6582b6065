import { webcrypto } from "node:crypto";
import { digest } from "expo-crypto";
import { computeSha256 } from "@/infrastructure/device/sha256";

jest.mock("expo-crypto");

it("gives the FIPS 180 digest of 'abc' with leading zeros kept", async () => {
  jest.mocked(digest).mockImplementation((algorithm, bytes) => webcrypto.subtle.digest(algorithm, bytes));

  expect(await computeSha256(new TextEncoder().encode("abc"))).toBe(
    "ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad",
  );
});
