import { fireEvent, screen } from "@testing-library/react-native";
import {
  advanceTimers,
  openTab,
  press,
  renderApp,
  renderConnectedApp,
  renderGuestApp,
  renderSignedInApp,
  restartApp,
  typeText,
} from "../../dev/testing/render-app";
import { OWNER_EMAIL } from "../../dev/testing/test-server";

jest.useFakeTimers();

async function requestCode(email = OWNER_EMAIL) {
  await typeText("E-mail address", email);
  await press("Send me a code");
}

async function expireSession({ server, stores }) {
  server.switches.isUnauthorized = true;
  void stores.sync.synchronize();
  await advanceTimers(1);
  server.switches.isUnauthorized = false;
}

it("opens the Dashboard once the mailed code is entered", async () => {
  const { server } = await renderApp();
  await requestCode();

  await typeText("Code from the e-mail", server.getLatestCode());

  expect(screen.getByText("Connect your outboard")).toBeOnTheScreen();
});

it("accepts a pasted code with a space", async () => {
  const { server, stores } = await renderApp();
  await requestCode();

  await typeText("Code from the e-mail", server.getLatestCode().replace(/^.../, "$& "));

  expect(stores.session.getState().status).toBe("signedIn");
});

it("explains a wrong code", async () => {
  const { server } = await renderApp();
  await requestCode();

  await typeText("Code from the e-mail", server.getLatestCode() === "000000" ? "000001" : "000000");

  expect(screen.getByText(/That code is not right/)).toBeOnTheScreen();
});

it("refuses an invalid address without a request", async () => {
  const { server } = await renderApp();

  await requestCode("owner@example");

  expect(screen.getByText(/Enter an e-mail address/)).toBeOnTheScreen();
  expect(server.requests).toEqual([]);
});

it("disables the request for a new code during the countdown", async () => {
  await renderApp();

  await requestCode();

  expect(screen.getByLabelText("Send a new code in 30 s")).toBeDisabled();
});

it("offers a new code after the countdown", async () => {
  const { server } = await renderApp();
  await requestCode();

  await advanceTimers(30_000);
  await press("Send a new code");

  expect(server.mailer.sentMails).toHaveLength(2);
});

it("says Needs connection while offline", async () => {
  const { system } = await renderApp();
  system.setOnline(false);

  await requestCode();

  expect(screen.getByText(/Needs connection/)).toBeOnTheScreen();
});

it("times out after 10 s", async () => {
  const { server } = await renderApp();
  server.switches.delayMs = 60_000;
  await requestCode();

  await advanceTimers(10_000);

  expect(screen.getByText(/took too long/)).toBeOnTheScreen();
});

it("lets the user try again after a timeout", async () => {
  const { server } = await renderApp();
  server.switches.delayMs = 60_000;
  await requestCode();
  await advanceTimers(10_000);

  server.switches.delayMs = 0;
  await press("Send me a code");

  expect(screen.getByText("Check your e-mail")).toBeOnTheScreen();
});

it("opens the Dashboard when a guest signs in from Profile", async () => {
  const { server } = await renderGuestApp();
  await openTab("Profile");
  await press("Sign in");
  await requestCode();

  await typeText("Code from the e-mail", server.getLatestCode());

  expect(screen.getByRole("tab", { name: "Dashboard" })).toBeSelected();
});

it("launches to the Dashboard while the server does not answer", async () => {
  const phone = await renderSignedInApp();
  phone.server.switches.delayMs = 60_000;

  await restartApp(phone);

  expect(screen.getByText("Connect your outboard")).toBeOnTheScreen();
});

it("returns to sign-in after a 401", async () => {
  await expireSession(await renderSignedInApp());

  expect(screen.getByText("Sign in again")).toBeOnTheScreen();
});

it("keeps the outboard connected after a 401", async () => {
  await expireSession(await renderConnectedApp());

  await press("Not now");
  await advanceTimers(10_000);

  expect(screen.getByText("Connected")).toBeOnTheScreen();
});

it("closes sign-in when the same user signs in again after a 401", async () => {
  const phone = await renderConnectedApp();
  await expireSession(phone);

  await press("Send me a code");
  await typeText("Code from the e-mail", phone.server.getLatestCode());

  expect(screen.getByText("Connected")).toBeOnTheScreen();
  expect(screen.queryByText("Check your e-mail")).toBeNull();
});

it("returns to sign-in after signing out", async () => {
  await renderSignedInApp();
  await openTab("Profile");

  await press("Sign out");
  await press("Sign out");

  expect(screen.getByText("Continue as guest")).toBeOnTheScreen();
});

it("continues as a guest after a 401", async () => {
  await expireSession(await renderConnectedApp());

  await press("Continue as guest");
  await press("Continue as guest");

  expect(screen.getByText("Connect your outboard")).toBeOnTheScreen();
});

it("requests one code when the keyboard's send key is pressed twice", async () => {
  const { server } = await renderApp();
  server.switches.delayMs = 1_000;
  await typeText("E-mail address", OWNER_EMAIL);

  fireEvent(screen.getByLabelText("E-mail address"), "submitEditing");
  await advanceTimers(100);
  fireEvent(screen.getByLabelText("E-mail address"), "submitEditing");
  await advanceTimers(2_000);

  expect(server.mailer.sentMails).toHaveLength(1);
});
