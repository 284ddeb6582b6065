import { searchPlace, setLocationPermission } from "../location-steps";
import type { AppDriver, ScreenshotState } from "../screenshot-state";

const DEALER_NAME = "Seewind Bootstechnik";

const DISTANT_DEALER = {
  id: "distant",
  name: "Whangaparāoa Peninsula Electric Outboard Sales, Service and Winter Storage",
  lat: -36.62,
  lon: 174.79,
  phone: "+64 9 555 0100 extension 2041",
  email: "service.department@whangaparaoa-electric-outboards.example",
  address: "Unit 14, Gulf Harbour Marina, 1299 Laurie Southwick Parkway, Whangaparāoa 0930, New Zealand",
};

async function openDealers(app: AppDriver): Promise<void> {
  await app.continueAsGuest();
  await app.navigate("Dealers");
}

async function preferDealer(app: AppDriver): Promise<void> {
  await openDealers(app);
  await app.press(DEALER_NAME);
  await app.press("Set as preferred");
}

async function openProfile(app: AppDriver): Promise<void> {
  await preferDealer(app);
  await app.press("Back");
  await app.press("Back");
  await app.openTab("Profile");
  await app.page.getByText("Find another dealer").scrollIntoViewIfNeeded();
}

async function openDistantDealers(app: AppDriver): Promise<void> {
  await app.backend.repositories.dealers.importBatches([[DISTANT_DEALER]], "replace");
  await openDealers(app);
  await app.waitForText(DISTANT_DEALER.name);
}

export const STATES: ScreenshotState[] = [
  {
    name: "dealers-list",
    async prepare(app) {
      await preferDealer(app);
      await app.press("Back");
    },
  },
  {
    name: "dealers-detail",
    async prepare(app) {
      await openDealers(app);
      await app.press(DEALER_NAME);
    },
  },
  { name: "dealers-detail-preferred", prepare: preferDealer },
  {
    name: "dealers-detail-typed-place",
    async prepare(app) {
      await openDealers(app);
      await searchPlace(app, "Friedrichshafen");
      await app.press(/^Friedrichshafen/);
      await app.press("Buchhorn E-Marine");
    },
  },
  { name: "dealers-long-name", prepare: openDistantDealers },
  {
    name: "dealers-long-name-detail",
    async prepare(app) {
      await openDistantDealers(app);
      await app.press(/Winter Storage.* km$/);
    },
  },
  { name: "dealers-profile", prepare: openProfile },
  {
    name: "dealers-contact",
    async prepare(app) {
      await openProfile(app);
      await app.press(/^Contact$/);
    },
  },
  {
    name: "dealers-loading",
    async prepare(app) {
      app.backend.fakeApi.switches.delayMs = 9_000;
      await openDealers(app);
    },
  },
  {
    name: "dealers-location-denied",
    async prepare(app) {
      await setLocationPermission(app, "denied");
      await openDealers(app);
    },
  },
  {
    name: "dealers-empty",
    async prepare(app) {
      await app.backend.repositories.dealers.importBatches([], "replace");
      await openDealers(app);
      await app.waitForText("No dealers listed");
    },
  },
  {
    name: "dealers-offline",
    async prepare(app) {
      await app.signIn();
      await app.setOnline(false);
      await app.navigate("Dealers");
      await app.waitForText("Needs connection");
    },
  },
];
