import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { ScrollView } from "react-native";
import { Path } from "react-native-svg";
import { createContentServer } from "../../dev/testing/content-server";
import {
  advanceTimers,
  navigate,
  openTab,
  press,
  renderGuestApp,
  restartApp,
  typeText,
} from "../../dev/testing/render-app";
import { launchPhone, type TestPhone } from "../../dev/testing/test-phone";

const SEARCH_LABEL = "Search tutorials and the manual";

jest.useFakeTimers();

const waitForRequests = () => advanceTimers(100);

async function openLearn(server = createContentServer()) {
  const phone = await renderGuestApp(await launchPhone({ server }));
  await openTab("Learn");
  await waitForRequests();
  return phone;
}

async function pressAndWaitForRequests(name: string) {
  await press(name);
  await waitForRequests();
}

async function reopenLearn(phone: TestPhone, { isOnline }: { isOnline: boolean }) {
  await restartApp(phone, { isOnline });
  await openTab("Learn");
  await waitForRequests();
}

/** Opens the Operation section with `bodyMarkdown` as its text. */
async function openArticle(bodyMarkdown: string, anchor?: string) {
  const server = createContentServer();
  server.publishUpdate("operation", { bodyMarkdown });
  const phone = await renderGuestApp(await launchPhone({ server }));
  await navigate("Article", { articleId: "operation", anchor });
  await waitForRequests();
  return phone;
}

describe("downloads", () => {
  async function openDownloadOffline() {
    const phone = await openLearn();
    await pressAndWaitForRequests("Download Get more range from every charge");
    await reopenLearn(phone, { isOnline: false });
    await pressAndWaitForRequests("Get more range from every charge");
  }

  it("shows a downloaded article's text after an offline restart", async () => {
    await openDownloadOffline();

    expect(screen.getByText(/Nothing changes your range as much as the throttle/)).toBeOnTheScreen();
  });

  it("shows a downloaded article's images after an offline restart", async () => {
    await openDownloadOffline();

    const pathCounts = screen
      .getAllByRole("img")
      .map((image) => within(image).UNSAFE_queryAllByType(Path).length);
    expect(pathCounts).toHaveLength(2);
    expect(pathCounts).not.toContain(0);
  });

  it("marks what is not downloaded as Needs connection after an offline restart", async () => {
    const phone = await openLearn();

    await reopenLearn(phone, { isOnline: false });

    expect(screen.getByRole("button", { name: "Operation" })).toHaveTextContent(/Needs connection/);
  });

  it("loads the list by itself once a new install is online", async () => {
    const phone = await renderGuestApp(await launchPhone({ isOnline: false }));
    await openTab("Learn");
    await waitForRequests();

    act(() => phone.system.setOnline(true));
    await waitForRequests();

    expect(screen.getByText("Operation")).toBeOnTheScreen();
  });

  it("saves every article with Download all", async () => {
    await openLearn();

    await pressAndWaitForRequests("Download all");

    expect(screen.getByText("You can read everything without a signal.")).toBeOnTheScreen();
  });

  it("removes a download after a confirmation", async () => {
    await openLearn();
    await pressAndWaitForRequests("Download Operation");

    await press("Remove download of Operation");
    await pressAndWaitForRequests("Remove");

    expect(screen.getByRole("button", { name: "Operation" })).toHaveTextContent(/Not downloaded/);
  });

  it("shows the new text after an update in the reader", async () => {
    const server = createContentServer();
    const phone = await openLearn(server);
    await pressAndWaitForRequests("Download Operation");
    server.publishUpdate("operation", { bodyMarkdown: "New advice." });
    await reopenLearn(phone, { isOnline: true });
    await pressAndWaitForRequests("Operation");

    await pressAndWaitForRequests("Update");

    expect(screen.getByText("New advice.")).toBeOnTheScreen();
  });

  it("explains a download that does not fit on the phone", async () => {
    const { device } = await openLearn();
    device.setDiskFull(true);

    await pressAndWaitForRequests("Download Operation");

    expect(screen.getByText(/Free some space on your phone/)).toBeOnTheScreen();
  });
});

describe("search", () => {
  it("finds the text of a downloaded article offline", async () => {
    const phone = await openLearn();
    await pressAndWaitForRequests("Download Operation");
    await reopenLearn(phone, { isOnline: false });

    await typeText(SEARCH_LABEL, "b12");

    expect(screen.getByText("Battery alarms")).toBeOnTheScreen();
  });

  it("says when nothing matches", async () => {
    await openLearn();

    await typeText(SEARCH_LABEL, "carburettor");

    expect(screen.getByText("Nothing found")).toBeOnTheScreen();
  });
});

describe("the reader", () => {
  const TWO_SECTIONS = "## Start\n\nSee [stopping](article:operation#stop).\n\n## Stop\n\nGo to neutral.";
  const scrollTo = jest.mocked(ScrollView.prototype.scrollTo);

  beforeEach(() => scrollTo.mockClear());

  function layOutSection(title: string, y: number) {
    fireEvent(screen.getByRole("heading", { name: title }), "layout", { nativeEvent: { layout: { y } } });
  }

  it("scrolls to the route's anchor", async () => {
    await openArticle(TWO_SECTIONS, "stop");

    layOutSection("Start", 400);
    layOutSection("Stop", 900);

    expect(scrollTo.mock.calls).toEqual([[{ y: 900, animated: false }]]);
  });

  it("scrolls to a heading from the table of contents", async () => {
    await openArticle(TWO_SECTIONS);
    layOutSection("Stop", 900);

    await press("Contents");
    await press("Stop");

    expect(scrollTo).toHaveBeenCalledWith(expect.objectContaining({ y: 900 }));
  });

  it("scrolls for a link within the article", async () => {
    await openArticle(TWO_SECTIONS);
    layOutSection("Stop", 900);

    await press("stopping");

    expect(scrollTo).toHaveBeenCalledWith(expect.objectContaining({ y: 900 }));
  });

  it("opens a link to another article", async () => {
    await openArticle("Read about [range](article:more-range).");

    await pressAndWaitForRequests("range");

    expect(screen.getByRole("heading", { name: "Get more range from every charge" })).toBeOnTheScreen();
  });

  it("hands a web link to the browser", async () => {
    const { device } = await openArticle("See the [rules](https://example.com/rules).");

    await press("rules");

    expect(device.openedUrls).toEqual(["https://example.com/rules"]);
  });

  it("opens nothing for a link of another scheme", async () => {
    const { device } = await openArticle("Send a [message](sms:123).");

    await press("message");

    expect(device.openedUrls).toEqual([]);
  });

  it("shows a safety notice's signal word as its title", async () => {
    await openArticle("> **Warning** Remove the key.");

    expect(screen.getByRole("heading", { name: "Warning" })).toBeOnTheScreen();
  });

  it("says Needs connection for an article that is not downloaded", async () => {
    await renderGuestApp(await launchPhone({ isOnline: false }));

    await navigate("Article", { articleId: "operation" });
    await waitForRequests();

    expect(screen.getByText("Needs connection")).toBeOnTheScreen();
  });

  it("leads to Learn from an article that does not exist", async () => {
    await renderGuestApp();
    await navigate("Article", { articleId: "rowing" });
    await waitForRequests();

    await pressAndWaitForRequests("Open Learn");

    expect(screen.getByLabelText(SEARCH_LABEL)).toBeOnTheScreen();
  });
});
