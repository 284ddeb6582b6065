import { screen } from "@testing-library/react-native";
import { navigate, press, renderGuestApp } from "../../dev/testing/render-app";

jest.useFakeTimers();

it("recovers from a screen that fails to render", async () => {
  await renderGuestApp();
  jest.spyOn(console, "error").mockImplementation(() => {});
  await navigate("AlarmDetail", undefined);
  expect(screen.getByText("Something went wrong")).toBeOnTheScreen();

  await press("Start again");

  expect(screen.getByText("Connect your outboard")).toBeOnTheScreen();
});
