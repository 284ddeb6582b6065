import { screen } from "@testing-library/react-native";
import { navigate, press, renderGuestApp } from "../../dev/testing/render-app";

jest.useFakeTimers();

async function openFailingScreen() {
  await renderGuestApp();
  jest.spyOn(console, "error").mockImplementation(() => {});
  await navigate("AlarmDetail", undefined);
}

it("shows the crash page for a screen that fails to render", async () => {
  await openFailingScreen();

  expect(screen.getByText("Something went wrong")).toBeOnTheScreen();
});

it("returns to the Dashboard from the crash page", async () => {
  await openFailingScreen();

  await press("Start again");

  expect(screen.getByText("Connect your outboard")).toBeOnTheScreen();
});
