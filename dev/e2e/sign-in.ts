import { randomUUID } from "node:crypto";
import { expect, type Page } from "@playwright/test";
import { findLatestCode } from "../fake-api/memory-mailer";
import { TEST_PORTS } from "../servers/addresses";

async function readMailedCode(email: string) {
  const mails = await (await fetch(`http://127.0.0.1:${TEST_PORTS.inbox}/email`)).json();
  return findLatestCode(mails.filter((mail) => mail.to[0].address === email));
}

/** Opens the app and creates an account with the code that arrives by SMTP. Returns the address. */
export async function signInWithCode(page: Page) {
  const email = `${randomUUID()}@example.com`;
  await page.goto("/");
  await page.getByRole("textbox", { name: "E-mail address" }).fill(email);
  await page.getByRole("button", { name: "Send me a code" }).click();
  await expect.poll(() => readMailedCode(email)).toBeDefined();
  await page.getByRole("textbox", { name: "Code from the e-mail" }).fill(await readMailedCode(email));
  await expect(page.getByText("Connect your outboard")).toBeVisible();
  return email;
}
