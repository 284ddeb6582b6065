import { expect, test } from "@playwright/test";
import { signInWithCode } from "./sign-in";

test("an item that is dragged keeps its new position after a reload", async ({ page }) => {
  await signInWithCode(page);
  await page.getByRole("tab", { name: "Checklists" }).click();
  await page.getByRole("button", { name: "New checklist" }).click();
  await page.getByRole("textbox", { name: "Name" }).fill("Day trip");
  await page.getByRole("button", { name: "Create" }).click();
  for (const text of ["Rope", "Fenders", "Hat"]) {
    await page.getByRole("textbox", { name: "New item" }).fill(text);
    await page.getByRole("button", { name: "Add item" }).click();
  }
  const itemTexts = page.getByText(/^(Rope|Fenders|Hat)$/);
  const handles = page.getByTestId("drag-handle");
  const target = await handles.last().boundingBox();

  await handles.first().hover();
  await page.mouse.down();
  await page.waitForTimeout(300);
  await page.mouse.move(target.x + target.width / 2, target.y + target.height, { steps: 20 });
  await page.mouse.up();

  await expect(itemTexts).toHaveText(["Fenders", "Hat", "Rope"]);
  await page.reload();
  await page.getByRole("tab", { name: "Checklists" }).click();
  await page.getByRole("button", { name: "Edit Day trip" }).click();
  await expect(itemTexts).toHaveText(["Fenders", "Hat", "Rope"]);
});
