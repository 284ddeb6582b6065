import { LIMITS } from "@leeway/contract/limits";
import { afterEach, beforeEach, expect, it, vi } from "vitest";
import { launchPhone } from "../../../../dev/testing/test-phone";

const MESSAGE = "Is a larger battery planned?";

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

async function launchWithDraft() {
  const phone = await launchPhone();
  await phone.signIn();
  phone.stores.contact.edit({ topic: "feedback", message: MESSAGE });
  return phone;
}

it("clears the draft once the server has mailed it", async () => {
  const { stores } = await launchWithDraft();

  await stores.contact.send();

  expect(stores.contact.getState().message).toBe("");
});

it("keeps the draft when the mail server refuses it", async () => {
  const { stores, server } = await launchWithDraft();
  server.mailer.isFailing = true;

  await expect(stores.contact.send()).rejects.toThrow();

  expect(stores.contact.getState().message).toBe(MESSAGE);
});

it("mails a draft once when its first response is lost and the app restarts", async () => {
  const phone = await launchWithDraft();
  phone.server.dropsResponses = true;
  await expect(phone.stores.contact.send()).rejects.toThrow();
  phone.server.dropsResponses = false;
  const { stores, server } = await phone.restart();

  await stores.contact.send();

  expect(server.mailer.sentMails).toHaveLength(1);
});

it("mails the same text again as a new draft", async () => {
  const { stores, server } = await launchWithDraft();
  await stores.contact.send();
  stores.contact.edit({ topic: "feedback", message: MESSAGE });

  await stores.contact.send();

  expect(server.mailer.sentMails).toHaveLength(2);
});

it("synchronizes a product that is still in the outbox before naming it", async () => {
  const { stores, server } = await launchWithDraft();
  server.switches.isFailing = true;
  stores.contact.edit({ productId: stores.products.add("Leeway 3", "AB12CD34").id });
  await stores.sync.synchronize();
  server.switches.isFailing = false;

  await stores.contact.send();

  expect(server.mailer.sentMails[0]?.text).toContain("AB12CD34");
});

it("sends a draft whose product has been deleted", async () => {
  const { stores, server } = await launchWithDraft();
  const { id } = stores.products.add("Leeway 3", "AB12CD34");
  stores.contact.edit({ productId: id });
  stores.products.remove(id);

  await stores.contact.send();

  expect(server.mailer.sentMails).toHaveLength(1);
});

it("keeps an edit that is made while the message is being sent", async () => {
  const { stores } = await launchWithDraft();

  const sending = stores.contact.send();
  stores.contact.edit({ message: "One more question" });
  await sending;

  expect(stores.contact.getState().message).toBe("One more question");
});

it("refuses a message past the limit, and names the limit", async () => {
  const { stores } = await launchWithDraft();
  stores.contact.edit({ message: "a".repeat(LIMITS.messageLength + 1) });

  await expect(stores.contact.send()).rejects.toThrow("Use at most 5000 characters.");
});

it("hides the draft from the next user", async () => {
  const phone = await launchWithDraft();

  await phone.stores.session.signOut();
  await phone.signIn("other@example.com");

  expect(phone.stores.contact.getState().message).toBe("");
});
