import { addProduct } from "@leeway/server/products/add-product";
import { seedDemoOwner } from "../../seed/seed-demo-owner";
import type { AppDriver, ScreenshotState } from "../screenshot-state";

const PRODUCT = { model: "Leeway 6", serial: "AB12CD34" };

async function addProductOnTwoPhones(app: AppDriver): Promise<void> {
  const { repositories } = app.backend;
  await app.signIn();
  await addProduct(repositories.products, (await seedDemoOwner(repositories)).id, PRODUCT);
  await app.page.evaluate(({ model, serial }) => preview.stores.products.add(model, serial), PRODUCT);
  await app.waitForText("A change was not accepted");
}

async function openReview(app: AppDriver): Promise<void> {
  await addProductOnTwoPhones(app);
  await app.press("A change was not accepted");
}

export const STATES: ScreenshotState[] = [
  { name: "sync-refused-notice", prepare: addProductOnTwoPhones },
  { name: "sync-review", prepare: openReview },
  {
    name: "sync-review-discard",
    async prepare(app) {
      await openReview(app);
      await app.press("Discard");
    },
  },
  {
    name: "sync-review-empty",
    async prepare(app) {
      await openReview(app);
      await app.press("Discard");
      await app.press("Discard");
      await app.waitForText("Nothing to review");
    },
  },
  {
    name: "sync-storage-full",
    async prepare(app) {
      await app.continueAsGuest();
      await app.page.evaluate(() => {
        preview.services.storage.writeEntries = () => Promise.reject(new Error("storage is full"));
        preview.stores.account.update({ units: "nautical" });
      });
      await app.waitForText("Could not save");
    },
  },
  {
    name: "crash",
    logsErrors: true,
    async prepare(app) {
      await app.continueAsGuest();
      await app.navigate("AlarmDetail");
      await app.waitForText("Something went wrong");
    },
  },
];
