import { screen } from "@testing-library/react-native";
import { launchLakePhone, MEERSBURG } from "../../dev/testing/lake-phone";
import {
  advanceTimers,
  navigate,
  openTab,
  press,
  renderGuestApp,
  renderSignedInApp,
  restartApp,
  typeText,
} from "../../dev/testing/render-app";

const DEALER_A = "Seewind Bootstechnik";
const DEALER_B = "Trichter Marine";

jest.useFakeTimers();

async function openDealers() {
  await navigate("Dealers");
  await advanceTimers(1_010);
}

async function preferDealer(name: string) {
  await openDealers();
  await press(name);
  await press("Set as preferred");
  await press("Back");
  await press("Back");
}

async function searchPlaceWithoutLocation(query: string) {
  await renderGuestApp(await launchLakePhone("denied"));
  await openDealers();
  await press("Type a place");
  await typeText("Town or village", query);
  await advanceTimers(1_010);
}

const listDistancesKm = () =>
  screen.getAllByText(/^[\d.]+ km$/).map((text) => Number.parseFloat(text.props.children));

it("acceptance check 10: Profile shows only the dealer that was preferred last", async () => {
  const phone = await renderSignedInApp(await launchLakePhone());

  await preferDealer(DEALER_A);
  await preferDealer(DEALER_B);
  await openTab("Profile");

  expect(screen.getByText(DEALER_B)).toBeOnTheScreen();
  expect(screen.queryByText(DEALER_A)).toBeNull();
  expect((await phone.server.readAsUser("/account")).preferredDealerId).toBe("trichter");
});

it("lists dealers nearest first", async () => {
  await renderGuestApp(await launchLakePhone());

  await openDealers();

  const distancesKm = listDistancesKm();
  expect(distancesKm.slice(0, 2)).toEqual([0.5, 7.1]);
  expect(distancesKm).toEqual([...distancesKm].sort((a, b) => a - b));
});

it("offers a choice between places of the same name while location is denied", async () => {
  await searchPlaceWithoutLocation("LINDAU");

  expect(screen.getByText("Zurich, Switzerland")).toBeOnTheScreen();
  expect(screen.getByText("Bavaria, Germany")).toBeOnTheScreen();
});

it("lists the dealers nearest to the chosen place", async () => {
  await searchPlaceWithoutLocation("LINDAU");

  await press("Bavaria, Germany");
  await advanceTimers(10);

  expect(screen.getAllByRole("button", { name: / km$/ })[0]).toHaveTextContent(/Inselwerft Aeschach/);
});

it("names the typed place that a dealer's distance is measured from", async () => {
  await searchPlaceWithoutLocation("Meersburg");
  await press("Meersburg");
  await advanceTimers(10);

  await press(DEALER_A);

  expect(screen.getByText(/^[\d.]+ km from Meersburg$/)).toBeOnTheScreen();
});

it.each([
  ["Call", /^tel:\+498999998110$/],
  ["E-mail", /^mailto:service@seewind\.example\?/],
  ["Directions", /daddr=47\.690500,9\.277000$/],
])("opens the phone's app for %s", async (label, expectedUrl) => {
  const { device } = await renderGuestApp(await launchLakePhone());
  await openDealers();
  await press(DEALER_A);

  await press(label);

  expect(device.openedUrls).toEqual([expect.stringMatching(expectedUrl)]);
});

it("keeps the preferred dealer after its removal from the directory", async () => {
  const phone = await renderSignedInApp(await launchLakePhone());
  await preferDealer(DEALER_A);
  await phone.server.repositories.dealers.importBatches([], "replace");

  const { device } = await restartApp(phone);
  await device.emitPosition(MEERSBURG);
  await openDealers();

  expect(screen.getByText("No dealers listed")).toBeOnTheScreen();
  expect(screen.getByText(DEALER_A)).toBeOnTheScreen();
});

it("lets a guest call the preferred dealer from Profile offline", async () => {
  const phone = await renderGuestApp(await launchLakePhone());
  await preferDealer(DEALER_A);
  const { device } = await restartApp(phone, { isOnline: false });
  await openTab("Profile");

  await press("Contact");
  await press("Call");

  expect(device.openedUrls).toEqual(["tel:+498999998110"]);
});

it("removes the preferred dealer", async () => {
  await renderGuestApp(await launchLakePhone());
  await preferDealer(DEALER_A);
  await openTab("Profile");
  await press(DEALER_A);

  await press("Remove as preferred");
  await press("Back");

  expect(screen.getByText("Find a dealer")).toBeOnTheScreen();
});

it("says that the search needs a connection", async () => {
  const phone = await launchLakePhone();
  phone.system.setOnline(false);
  await renderGuestApp(phone);

  await openDealers();

  expect(screen.getByText("Needs connection")).toBeOnTheScreen();
});
