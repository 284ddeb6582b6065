import { randomUUID } from "node:crypto";
import { findOrCreateUser } from "@leeway/server/account/users";
import { DEMO_OWNER } from "../../seed/demo-owner";
import type { AppDriver, ScreenshotState } from "../screenshot-state";

const PASSKEYS = [
  { name: "Apple passkey", createdAt: "2026-05-02T09:00:00Z", lastUsedAt: "2026-08-15T07:30:00Z" },
  { name: "Android passkey", createdAt: "2026-07-19T16:00:00Z", lastUsedAt: null },
];

async function openScreen(app: AppDriver, routeName: string): Promise<void> {
  await app.signIn();
  await app.navigate(routeName);
}

async function openPasskeyList(app: AppDriver): Promise<void> {
  const { users, passkeys } = app.backend.repositories;
  const { id: userId } = await findOrCreateUser(users, DEMO_OWNER.email);
  for (const passkey of PASSKEYS) {
    const id = randomUUID();
    await passkeys.insert(
      {
        ...passkey,
        id,
        userId,
        credentialId: id,
        publicKey: new Uint8Array(),
        signatureCount: 0,
      },
      PASSKEYS.length,
    );
  }
  await openScreen(app, "Passkeys");
  await app.waitForText("Apple passkey");
}

async function writeMessage(app: AppDriver): Promise<void> {
  await openScreen(app, "ContactManufacturer");
  await app.press("No particular product");
  await app.press("Leeway 11");
  await app.fill(
    "Message",
    "Is a larger battery planned for my outboard? We often run out on the way to Lindau.",
  );
}

async function confirmDeletion(app: AppDriver): Promise<void> {
  await openScreen(app, "DeleteAccount");
  await app.fill("Type “DELETE” to confirm", "DELETE");
}

export const STATES: ScreenshotState[] = [
  { name: "account-passkeys", prepare: openPasskeyList },
  {
    name: "account-passkeys-empty",
    async prepare(app) {
      await openScreen(app, "Passkeys");
      await app.waitForText("No passkeys yet");
    },
  },
  {
    name: "account-passkeys-loading",
    async prepare(app) {
      await app.signIn();
      app.backend.fakeApi.switches.delayMs = 9_000;
      await app.navigate("Passkeys");
    },
  },
  {
    name: "account-passkeys-offline",
    async prepare(app) {
      await app.signIn();
      await app.setOnline(false);
      await app.navigate("Passkeys");
    },
  },
  {
    name: "account-passkeys-remove",
    async prepare(app) {
      await openPasskeyList(app);
      await app.press("Remove Android passkey");
    },
  },
  { name: "account-contact", prepare: (app) => openScreen(app, "ContactManufacturer") },
  {
    name: "account-contact-guest",
    async prepare(app) {
      await app.continueAsGuest();
      await app.navigate("ContactManufacturer");
    },
  },
  {
    name: "account-contact-topics",
    async prepare(app) {
      await openScreen(app, "ContactManufacturer");
      await app.press("Product updates");
    },
  },
  {
    name: "account-contact-offline",
    async prepare(app) {
      await writeMessage(app);
      await app.setOnline(false);
      await app.press("Send message");
    },
  },
  {
    name: "account-contact-sent",
    async prepare(app) {
      await writeMessage(app);
      await app.press("Send message");
      await app.waitForText("Message sent");
    },
  },
  { name: "account-delete", prepare: (app) => openScreen(app, "DeleteAccount") },
  {
    name: "account-delete-offline",
    async prepare(app) {
      await confirmDeletion(app);
      await app.setOnline(false);
      await app.press("Delete my account");
    },
  },
  {
    name: "account-delete-done",
    async prepare(app) {
      await confirmDeletion(app);
      await app.press("Delete my account");
      await app.waitForText("Account deleted");
    },
  },
];
