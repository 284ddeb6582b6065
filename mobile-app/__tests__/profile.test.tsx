import { screen } from "@testing-library/react-native";
import { openTab, press, renderSignedInApp, typeText } from "../../dev/testing/render-app";

jest.useFakeTimers();

async function typeName(name) {
  const phone = await renderSignedInApp();
  await openTab("Profile");
  await press("Add your name");
  await typeText("Name", name);
  return phone;
}

it("saves the name to the account", async () => {
  const { server } = await typeName("Skipper");

  await press("Save");

  expect(await server.readAsUser("/account")).toMatchObject({ displayName: "Skipper" });
});

it("names the limit for a name that is too long", async () => {
  await typeName("x".repeat(61));

  await press("Save");

  expect(screen.getByText("Use at most 60 characters.")).toBeOnTheScreen();
});

it("asks before it discards a typed name", async () => {
  await typeName("Skipper");

  await press("Close");
  await press("Keep editing");

  expect(screen.getByDisplayValue("Skipper")).toBeOnTheScreen();
});
