import { expect, type Page, test } from "@playwright/test";
import { signInWithCode } from "./sign-in";

async function addVirtualAuthenticator(page: Page) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send("WebAuthn.enable");
  await devTools.send("WebAuthn.addVirtualAuthenticator", {
    options: {
      protocol: "ctap2",
      transport: "internal",
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
}

/** Creates an account and accepts the offer in Profile. Returns the address. */
async function registerPasskey(page: Page) {
  await addVirtualAuthenticator(page);
  const email = await signInWithCode(page);
  await page.getByRole("tab", { name: "Profile" }).click();
  await page.getByRole("button", { name: "Create a passkey" }).click();
  await page.getByText("Passkey created").waitFor();
  return email;
}

async function signOut(page: Page) {
  await page.getByRole("button", { name: "Sign out" }).click();
  await page.getByRole("dialog").getByRole("button", { name: "Sign out" }).click();
}

test("an owner registers a passkey and signs in with it", async ({ page }) => {
  const email = await registerPasskey(page);
  await signOut(page);

  await page.getByRole("button", { name: "Use a passkey" }).click();

  await page.getByRole("tab", { name: "Profile" }).click();
  await expect(page.getByRole("button", { name: email })).toBeVisible();
});

test("a removed passkey no longer signs in", async ({ page }) => {
  await registerPasskey(page);
  await page.getByRole("button", { name: "Passkeys" }).click();
  await page.getByRole("button", { name: /^Remove Passkey, added/ }).click();
  await page.getByRole("dialog").getByRole("button", { name: "Remove passkey" }).click();
  await page.getByText("No passkeys yet").waitFor();
  await page.getByRole("button", { name: "Back", exact: true }).click();
  await signOut(page);

  await page.getByRole("button", { name: "Use a passkey" }).click();

  await expect(page.getByText("This passkey is not linked to an account.")).toBeVisible();
});
