import { expect, test } from "@playwright/test";
import { signInWithCode } from "./sign-in";

test("an owner signs in, adds an outboard, pairs it and sees the live range", async ({ page }) => {
  await signInWithCode(page);

  await page.getByRole("button", { name: "Pair module" }).click();
  await page.getByRole("button", { name: "Add your outboard" }).click();
  await page.getByRole("textbox", { name: "Serial number" }).fill("AB12CD34");
  await page.getByRole("radio", { name: "Leeway 11" }).click();
  await page.getByRole("button", { name: "Add product" }).click();
  await page.getByRole("radio", { name: "Leeway Link 4F2A" }).click();
  await page.getByRole("textbox", { name: "Code on the module" }).fill("482913");
  await page.getByRole("button", { name: "Pair with Leeway 11" }).click();
  await page.getByText("Connected", { exact: true }).waitFor();
  await page.getByRole("button", { name: "Cruise" }).click();

  await expect(page.getByLabel(/^Range, 2\d km$/)).toBeVisible();
});

test("the control panel leads to a live Dashboard that survives a reload", async ({ page }) => {
  await page.goto("/");
  await page.getByRole("button", { name: "Sign in as the demo owner" }).click();
  await expect(page.getByText("Connected", { exact: true })).toBeVisible();

  await page.reload();

  await expect(page.getByText("Connected", { exact: true })).toBeVisible();
});
