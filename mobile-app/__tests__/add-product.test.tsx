import { screen } from "@testing-library/react-native";
import {
  advanceTimers,
  navigate,
  openTab,
  press,
  renderSignedInApp,
  typeText,
} from "../../dev/testing/render-app";
import { launchPhone } from "../../dev/testing/test-phone";

jest.useFakeTimers();

async function addProduct(serial) {
  await openTab("Profile");
  await press("Add product");
  await typeText("Serial number", serial);
  await press("Leeway 6");
  await press("Add product");
}

it("acceptance check 2: an added product appears in My Products", async () => {
  await renderSignedInApp();

  await addProduct("AB12CD34");

  expect(screen.getByText(/^AB12CD34/)).toBeOnTheScreen();
});

it("acceptance check 2: the same serial again shows Already added", async () => {
  await renderSignedInApp();
  await addProduct("AB12CD34");

  await addProduct("AB12CD34");

  expect(screen.getByText("Already added")).toBeOnTheScreen();
});

it("names the rule for a serial that is too short", async () => {
  await renderSignedInApp();

  await addProduct("AB12");

  expect(screen.getByText("A serial number has 8 to 12 letters and digits.")).toBeOnTheScreen();
});

it("shows the server's refusal of a serial that another phone has added", async () => {
  const { server } = await renderSignedInApp();
  const otherPhone = await launchPhone({ server });
  await otherPhone.signIn();
  otherPhone.stores.products.add("Leeway 6", "AB12CD34");
  await advanceTimers(1);

  await addProduct("AB12CD34");
  await press("A change was not accepted");

  expect(screen.getByText("Already added")).toBeOnTheScreen();
});

it("says when the phone's storage is full", async () => {
  const { storage } = await renderSignedInApp();
  storage.isFull = true;

  await addProduct("AB12CD34");

  expect(screen.getByText("Could not save")).toBeOnTheScreen();
});

it("shows a missing model's error without replacing the serial's hint", async () => {
  await renderSignedInApp();
  await navigate("AddProduct");
  await typeText("Serial number", "AB12CD34");

  await press("Add product");

  expect(screen.getByText("Choose a model from the list.")).toBeOnTheScreen();
  expect(screen.getByText(/on the type plate/)).toBeOnTheScreen();
});

it("asks before discarding a typed serial", async () => {
  await renderSignedInApp();
  await navigate("AddProduct");
  await typeText("Serial number", "AB12");

  await press("Back");

  expect(screen.getByText("This product has not been added yet.")).toBeOnTheScreen();
});
