import { DEMO_OUTBOARD } from "../../seed/demo-owner";
import type { AppDriver, ScreenshotState } from "../screenshot-state";

async function openDemoOutboard(app: AppDriver): Promise<void> {
  await app.navigate("ProductDetail", { productId: DEMO_OUTBOARD.id });
  await app.waitForText("Serial number");
}

async function openConnectedOutboard(app: AppDriver): Promise<void> {
  await app.connect();
  await openDemoOutboard(app);
}

function createAddedProductState(name: string, model: string, serial: string): ScreenshotState {
  return {
    name,
    async prepare(app) {
      await app.signIn();
      const productId = await app.page.evaluate(
        (product) => preview.stores.products.add(product.model, product.serial).id,
        { model, serial },
      );
      await app.navigate("ProductDetail", { productId });
    },
  };
}

function createConfirmationState(name: string, rowTitle: string): ScreenshotState {
  return {
    name,
    async prepare(app) {
      await openConnectedOutboard(app);
      await app.press(rowTitle);
    },
  };
}

export const STATES: ScreenshotState[] = [
  { name: "product-connected", prepare: openConnectedOutboard },
  {
    name: "product-connected-end",
    async prepare(app) {
      await openConnectedOutboard(app);
      await app.scrollToEnd();
    },
  },
  {
    name: "product-service-due",
    async prepare(app) {
      await app.signIn();
      await app.page.evaluate(() => {
        preview.simulator.overrideFrame({ hrs: 12_345.6 });
        return preview.pairDemoOutboard();
      });
      await openDemoOutboard(app);
      await app.page
        .getByText("NEXT SERVICE IN")
        .evaluate((label) => label.scrollIntoView({ block: "center" }));
    },
  },
  {
    name: "product-bluetooth-off",
    usesClock: true,
    async prepare(app) {
      await openConnectedOutboard(app);
      await app.page.evaluate(() => preview.simulator.setBluetoothState("poweredOff"));
      await app.page.clock.runFor(10_000);
    },
  },
  {
    name: "product-unpaired",
    async prepare(app) {
      await app.signIn();
      await openDemoOutboard(app);
    },
  },
  {
    name: "product-paired-elsewhere",
    async prepare(app) {
      await openConnectedOutboard(app);
      await app.page.evaluate(() => preview.stores.pairings.removeAll());
    },
  },
  {
    name: "product-deleted-elsewhere",
    async prepare(app) {
      await openConnectedOutboard(app);
      await app.page.evaluate((id) => preview.stores.products.remove(id), DEMO_OUTBOARD.id);
    },
  },
  createAddedProductState("product-without-module", "Leeway 1", "LW01C7731B"),
  createAddedProductState("product-battery", "Leeway Pack", "PK27000412AB"),
  createAddedProductState("product-module", "Leeway Link", "LK0091C7AA"),
  createConfirmationState("product-remove-other-phones", "Remove other phones"),
  createConfirmationState("product-unpair", "Unpair module"),
  createConfirmationState("product-delete", "Delete product"),
];
