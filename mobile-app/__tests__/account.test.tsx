import { screen } from "@testing-library/react-native";
import {
  navigate,
  openTab,
  press,
  renderConnectedApp,
  renderGuestApp,
  renderSignedInApp,
  restartApp,
  typeText,
} from "../../dev/testing/render-app";
import { OWNER_EMAIL } from "../../dev/testing/test-server";

const MESSAGE = "Is a larger battery planned?";

jest.useFakeTimers();

async function openFromProfile(rowTitle: string) {
  await openTab("Profile");
  await press(rowTitle);
}

async function sendRefusedMessage() {
  const { server } = await renderSignedInApp();
  server.mailer.isFailing = true;
  await navigate("ContactManufacturer");
  await typeText("Message", MESSAGE);
  await press("Send message");
}

describe("Contact the manufacturer", () => {
  it("mails the message with its topic and product", async () => {
    const { server, outboard } = await renderConnectedApp();
    await openFromProfile("Contact the manufacturer");
    await press("Product updates");
    await press("Warranty");
    await press("No particular product");
    await press(outboard.serial);
    await typeText("Message", MESSAGE);

    await press("Send message");

    const [mail] = server.mailer.sentMails;
    expect(mail.subject).toMatch(/warranty/i);
    expect(mail.text).toContain(outboard.serial);
    expect(mail.text).toContain(MESSAGE);
  });

  it("confirms a sent message", async () => {
    await renderSignedInApp();
    await navigate("ContactManufacturer");
    await typeText("Message", MESSAGE);

    await press("Send message");

    expect(screen.getByText("Message sent")).toBeOnTheScreen();
  });

  it("asks for a message", async () => {
    await renderSignedInApp();
    await navigate("ContactManufacturer");

    await press("Send message");

    expect(screen.getByText("Enter your message.")).toBeOnTheScreen();
  });

  it("reports a refused mail", async () => {
    await sendRefusedMessage();

    expect(screen.getByText("Not sent. Draft saved.")).toBeOnTheScreen();
  });

  it("keeps the draft of a refused mail", async () => {
    await sendRefusedMessage();

    expect(screen.getByDisplayValue(MESSAGE)).toBeOnTheScreen();
  });

  it("shows the draft after a restart", async () => {
    const phone = await renderSignedInApp();
    await navigate("ContactManufacturer");
    await typeText("Message", MESSAGE);

    await restartApp(phone);
    await openFromProfile("You have an unsent message");

    expect(screen.getByDisplayValue(MESSAGE)).toBeOnTheScreen();
  });

  it("asks a guest to sign in", async () => {
    await renderGuestApp();

    await openFromProfile("Contact the manufacturer");

    expect(screen.getByText("Sign in to send a message")).toBeOnTheScreen();
  });
});

describe("Delete account", () => {
  it("is disabled until the word is typed", async () => {
    await renderSignedInApp();
    await openFromProfile("Delete account");

    await typeText("Type “DELETE” to confirm", "DELET");

    expect(screen.getByRole("button", { name: "Delete my account" })).toBeDisabled();
  });

  it("returns to sign-in and confirms the deletion", async () => {
    await renderConnectedApp();
    await openFromProfile("Delete account");
    await typeText("Type “DELETE” to confirm", "delete");

    await press("Delete my account");

    expect(screen.getByText("Account deleted")).toBeOnTheScreen();
    expect(screen.getByText("Continue as guest")).toBeOnTheScreen();
  });

  it("stays signed in and says so when the server fails", async () => {
    const { server, stores } = await renderSignedInApp();
    await openFromProfile("Delete account");
    await typeText("Type “DELETE” to confirm", "DELETE");
    server.switches.isFailing = true;

    await press("Delete my account");

    expect(screen.getByText("Deletion did not finish")).toBeOnTheScreen();
    expect(stores.session.getState()).toMatchObject({ status: "signedIn", email: OWNER_EMAIL });
  });
});
