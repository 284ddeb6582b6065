import { expect, type Page, test } from "@playwright/test";
import { signInWithCode } from "./sign-in";

const LONG_PRESS_MS = 1_000;

async function addWaypoint(page: Page, number: number, position: { x: number; y: number }) {
  await page.getByTestId("map-view").click({ position, delay: LONG_PRESS_MS });
  await page.getByRole("button", { name: `Waypoint ${number}`, exact: true }).waitFor();
}

test("a trip that is planned and saved loads from the server again", async ({ page }) => {
  await signInWithCode(page);
  await page.getByRole("tab", { name: "Map" }).click();
  await addWaypoint(page, 1, { x: 200, y: 170 });
  await addWaypoint(page, 2, { x: 280, y: 190 });
  await page.getByRole("button", { name: "Save trip" }).click();
  await page.getByRole("textbox", { name: "Trip name" }).fill("Lunch in the bay");
  const upload = page.waitForResponse(
    (response) => response.request().method() === "PUT" && response.url().includes("/trips/"),
  );
  await page.getByRole("button", { name: "Save", exact: true }).click();
  expect((await upload).ok()).toBe(true);

  // Without the phone's copy, the trip can only come from the server.
  await page.evaluate(async () => {
    await preview.stores.writeQueue.flush();
    for (const key of Object.keys(localStorage)) if (key.includes("/trips")) localStorage.removeItem(key);
  });
  await page.reload();
  await page.getByRole("tab", { name: "Map" }).click();
  await page.getByRole("button", { name: "Trips", exact: true }).click();

  await expect(page.getByRole("button", { name: /^Lunch in the bay.* kWh/ }).last()).toBeVisible();
});
