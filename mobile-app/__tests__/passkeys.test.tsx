import { screen } from "@testing-library/react-native";
import {
  advanceTimers,
  navigate,
  openTab,
  press,
  renderApp,
  renderSignedInApp,
  restartApp,
  typeText,
} from "../../dev/testing/render-app";
import { createSoftwareAuthenticator } from "../../dev/testing/software-authenticator";
import { launchPhone, type TestPhone } from "../../dev/testing/test-phone";
import { OWNER_EMAIL } from "../../dev/testing/test-server";

const OFFER_TITLE = "Skip the code next time";

jest.useFakeTimers();

function createPasskeyPort() {
  const authenticator = createSoftwareAuthenticator();
  return {
    isSupported: () => true,
    create: async (options) => ({ type: "completed", credential: await authenticator.create(options) }),
    get: async (options) => ({ type: "completed", credential: await authenticator.get(options) }),
  };
}

async function launchPhoneWithPasskey() {
  const phone = await launchPhone({ ports: { passkeys: createPasskeyPort() } });
  await phone.signIn();
  await phone.stores.passkeys.create("Test passkey");
  return phone;
}

/** A fresh install that shares the first phone's passkey, as through a password manager. */
async function launchSecondPhone() {
  const { server, ports } = await launchPhoneWithPasskey();
  return launchPhone({ server, ports: { passkeys: ports.passkeys } });
}

/** The server verifies a credential on Node's thread pool, which fake timers do not wait for. */
async function pressAndVerify({ stores }: TestPhone, name: string) {
  await press(name);
  while (stores.queryClient.isMutating() > 0) await advanceTimers();
  await advanceTimers(1);
}

describe("the offer", () => {
  it("appears in Profile after a code sign-in", async () => {
    const { server } = await renderApp();
    await typeText("E-mail address", OWNER_EMAIL);
    await press("Send me a code");
    await typeText("Code from the e-mail", server.getLatestCode());

    await openTab("Profile");

    expect(screen.getByText(OFFER_TITLE)).toBeOnTheScreen();
  });

  it("creates a passkey", async () => {
    const phone = await renderSignedInApp(await launchPhone({ ports: { passkeys: createPasskeyPort() } }));
    await openTab("Profile");

    await pressAndVerify(phone, "Create a passkey");

    expect(await phone.server.readAsUser("/auth/passkeys")).toHaveLength(1);
  });

  it("closes once a passkey is created", async () => {
    const phone = await renderSignedInApp(await launchPhone({ ports: { passkeys: createPasskeyPort() } }));
    await openTab("Profile");

    await pressAndVerify(phone, "Create a passkey");

    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  });

  it("stays open when the phone's prompt is cancelled", async () => {
    await renderSignedInApp();
    await openTab("Profile");

    await press("Create a passkey");

    expect(screen.getByText(OFFER_TITLE)).toBeOnTheScreen();
    expect(screen.queryByText("No passkey was created")).toBeNull();
  });

  it("stays dismissed after a restart", async () => {
    const phone = await renderSignedInApp();
    await openTab("Profile");
    await press("No thanks");

    await restartApp(phone);
    await openTab("Profile");

    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  });

  it("does not appear after a passkey sign-in", async () => {
    const phone = await renderApp(await launchSecondPhone());
    await pressAndVerify(phone, "Use a passkey");

    await openTab("Profile");

    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  });
});

describe("signing in", () => {
  it("opens the passkey's account", async () => {
    const phone = await renderApp(await launchSecondPhone());

    await pressAndVerify(phone, "Use a passkey");

    expect(phone.stores.session.getState()).toMatchObject({ status: "signedIn", email: OWNER_EMAIL });
    expect(screen.getByText("Connect your outboard")).toBeOnTheScreen();
  });

  it("explains a passkey that belongs to no account", async () => {
    await renderApp(await launchPhone({ ports: { passkeys: createPasskeyPort() } }));

    await press("Use a passkey");

    expect(screen.getByText(/This passkey is not linked to an account/)).toBeOnTheScreen();
  });

  it("points to the e-mail code when the phone's prompt fails", async () => {
    const passkeys = { ...createPasskeyPort(), get: () => Promise.reject(new Error("NoCredentials")) };
    await renderApp(await launchPhone({ ports: { passkeys } }));

    await press("Use a passkey");

    expect(screen.getByText(/Sign in with an e-mail code/)).toBeOnTheScreen();
  });

  it("has no passkey button on a phone without passkeys", async () => {
    const phone = await launchPhone();
    phone.device.state.supportsPasskeys = false;

    await renderApp(phone);

    expect(screen.queryByText("Use a passkey")).toBeNull();
  });
});

describe("the list", () => {
  it("shows a passkey once it is created", async () => {
    const phone = await renderSignedInApp(await launchPhone({ ports: { passkeys: createPasskeyPort() } }));
    await navigate("Passkeys");

    await pressAndVerify(phone, "Create a passkey");

    expect(screen.getByText(/^(Apple|Android) passkey$/)).toBeOnTheScreen();
  });

  it("removes a passkey after a confirmation", async () => {
    await renderApp(await launchPhoneWithPasskey());
    await navigate("Passkeys");

    await press(/^Remove Test passkey/);
    await press("Remove passkey");

    expect(screen.getByText("No passkeys yet")).toBeOnTheScreen();
  });

  it("keeps a passkey and says so when the removal fails", async () => {
    const { server } = await renderApp(await launchPhoneWithPasskey());
    await navigate("Passkeys");
    server.switches.isFailing = true;

    await press(/^Remove Test passkey/);
    await press("Remove passkey");

    expect(screen.getByText("The passkey was not removed")).toBeOnTheScreen();
    expect(screen.getByText("Test passkey")).toBeOnTheScreen();
  });

  it("shows Needs connection while offline", async () => {
    const phone = await launchPhoneWithPasskey();
    phone.system.setOnline(false);
    await renderApp(phone);

    await navigate("Passkeys");

    expect(screen.getByText("Needs connection")).toBeOnTheScreen();
  });
});
