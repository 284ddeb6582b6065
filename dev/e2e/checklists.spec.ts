import { expect, type Page, test } from "@playwright/test";

const ITEM_TEXT = /^(Rope|Fenders|Hat)$/;

/** Longer than the handle's long-press delay. */
const HOLD_DURATION_MS = 500;

async function dragFirstItemToEnd(page: Page) {
  const handles = page.getByTestId("drag-handle");
  const target = await handles.last().boundingBox();
  await handles.first().hover();
  await page.mouse.down();
  await page.waitForTimeout(HOLD_DURATION_MS);
  await page.mouse.move(target.x + target.width / 2, target.y + target.height, { steps: 20 });
  await page.mouse.up();
}

test.beforeEach(async ({ page }) => {
  await page.goto("/");
  await page.getByRole("button", { name: "Continue as guest" }).click();
  await page.getByRole("tab", { name: "Checklists" }).click();
  await page.getByRole("button", { name: "New checklist" }).click();
  await page.getByRole("textbox", { name: "Name" }).fill("Day trip");
  await page.getByRole("button", { name: "Create", exact: true }).click();
  for (const text of ["Rope", "Fenders", "Hat"]) {
    await page.getByRole("textbox", { name: "New item" }).fill(text);
    await page.getByRole("button", { name: "Add item" }).click();
  }
});

test("a dragged item keeps its new position after a reload", async ({ page }) => {
  await dragFirstItemToEnd(page);
  await expect(page.getByText(ITEM_TEXT)).toHaveText(["Fenders", "Hat", "Rope"]);

  await page.reload();
  await page.getByRole("tab", { name: "Checklists" }).click();
  await page.getByRole("button", { name: "Edit Day trip" }).click();

  await expect(page.getByText(ITEM_TEXT)).toHaveText(["Fenders", "Hat", "Rope"]);
});

test("a tap on a handle does not disturb the next drag", async ({ page }) => {
  await page.getByTestId("drag-handle").nth(1).click();

  await dragFirstItemToEnd(page);

  await expect(page.getByText(ITEM_TEXT)).toHaveText(["Fenders", "Hat", "Rope"]);
});
