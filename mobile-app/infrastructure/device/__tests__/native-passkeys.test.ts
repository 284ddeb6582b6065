import { create, get } from "react-native-passkeys";
import { createNativePasskeys } from "@/infrastructure/device/native-passkeys";

jest.mock("react-native-passkeys", () => ({ create: jest.fn(), get: jest.fn(), isSupported: jest.fn() }));

const OPTIONS = { challenge: "Y2hhbGxlbmdl" };
const passkeys = createNativePasskeys();

it("returns the credential as plain JSON", async () => {
  const response = { clientDataJSON: "e30", transports: null, getPublicKey: () => "key" };
  jest.mocked(create).mockResolvedValue({ id: "aWQ", response } as never);

  expect(await passkeys.create(OPTIONS)).toStrictEqual({
    type: "completed",
    credential: { id: "aWQ", response: { clientDataJSON: "e30" } },
  });
});

it("treats a null result as a cancellation", async () => {
  jest.mocked(get).mockResolvedValue(null);

  expect(await passkeys.get(OPTIONS)).toEqual({ type: "cancelled" });
});

it.each([{ message: "UserCancelled" }, { code: "ERR_USER_CANCELLED" }, { name: "NotAllowedError" }])(
  "treats an error with %j as a cancellation",
  async (fields) => {
    jest.mocked(get).mockRejectedValue(Object.assign(new Error("The operation failed."), fields));

    expect(await passkeys.get(OPTIONS)).toEqual({ type: "cancelled" });
  },
);

it("rejects on any other error", async () => {
  jest.mocked(create).mockRejectedValue(new Error("NotConfigured"));

  await expect(passkeys.create(OPTIONS)).rejects.toThrow("NotConfigured");
});
