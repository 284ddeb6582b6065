import { afterEach, beforeEach, describe, expect, it, vi } from "vitest";
import { createContentServer } from "../../../../dev/testing/content-server";
import { launchPhone, type TestPhone } from "../../../../dev/testing/test-phone";

const MANUAL_IDS = ["operation", "maintenance", "installation"];
const IMAGE_PATH = "/content/images/mooring-lines.svg";

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const waitForDownloads = () => vi.advanceTimersByTimeAsync(1_000);

function listSavedIds({ stores }: TestPhone) {
  return stores.content.saved.getState().articles.map(({ id }) => id);
}

function listImagePaths({ device }: TestPhone) {
  return [...device.fileContents.keys()].filter((path) => path.endsWith(".svg"));
}

/** A phone that saved "docking" before the server published a new version of it. */
async function launchOutdatedPhone() {
  const server = createContentServer();
  const firstPhone = await launchPhone({ server });
  await firstPhone.stores.content.download(["docking"]);
  const [earlierCopy] = firstPhone.stores.content.saved.getState().articles;
  server.publishUpdate("docking", { bodyMarkdown: "New advice." });
  return { server, earlierCopy, phone: await firstPhone.restart() };
}

async function expectReadableOffline(phone: TestPhone, article) {
  const { content } = (await phone.restart({ isOnline: false })).stores;
  expect(content.saved.getState().articles).toEqual([article]);
  for (const imageName of article.images) {
    expect(await content.getImageQuery(article, imageName).queryFn()).toContain("<svg");
  }
}

describe("an update", () => {
  it("replaces the text", async () => {
    const { phone } = await launchOutdatedPhone();

    await phone.stores.content.download(["docking"]);

    expect(phone.stores.content.saved.getState().articles).toMatchObject([{ bodyMarkdown: "New advice." }]);
  });

  it("deletes the images of the earlier version", async () => {
    const { phone, earlierCopy } = await launchOutdatedPhone();

    await phone.stores.content.download(["docking"]);

    expect(listImagePaths(phone).filter((path) => path.includes(`/${earlierCopy.version}/`))).toEqual([]);
  });

  it("leaves the earlier copy readable when the connection drops", async () => {
    const { server, phone, earlierCopy } = await launchOutdatedPhone();
    server.responders.set(IMAGE_PATH, () => Promise.reject(new TypeError("connection reset")));

    await expect(phone.stores.content.download(["docking"])).rejects.toMatchObject({
      failure: { kind: "offline" },
    });

    await expectReadableOffline(phone, earlierCopy);
  });

  it("leaves the earlier copy readable when the app is killed", async () => {
    const { server, phone, earlierCopy } = await launchOutdatedPhone();
    server.responders.set(IMAGE_PATH, () => new Promise(() => {}));

    void phone.stores.content.download(["docking"]);
    await waitForDownloads();

    await expectReadableOffline(phone, earlierCopy);
  });

  it("leaves the earlier copy readable when the disk is full", async () => {
    const { phone, earlierCopy } = await launchOutdatedPhone();
    phone.device.setDiskFull(true);

    await expect(phone.stores.content.download(["docking"])).rejects.toThrow("No space left");

    await expectReadableOffline(phone, earlierCopy);
  });
});

describe("a download", () => {
  it("does not take a Wi-Fi login page for an image", async () => {
    const server = createContentServer();
    server.responders.set(IMAGE_PATH, async () => new Response("<html>Log in</html>"));
    const phone = await launchPhone({ server });

    await expect(phone.stores.content.download(["docking"])).rejects.toThrow("invalidResponse");

    expect(listSavedIds(phone)).toEqual([]);
  });

  it("ends for every requested article after a failure", async () => {
    const phone = await launchPhone();
    phone.device.setDiskFull(true);

    await phone.stores.content.download(MANUAL_IDS).catch(() => {});

    expect(phone.stores.content.saved.getState().downloadingIds).toEqual([]);
  });

  it("keeps an article that is downloaded at the same time", async () => {
    const phone = await launchPhone();

    await Promise.all([
      phone.stores.content.download(["docking"]),
      phone.stores.content.download(["pairing"]),
    ]);

    expect(listSavedIds(await phone.restart())).toEqual(["docking", "pairing"]);
  });

  it("leaves no image behind after its removal", async () => {
    const phone = await launchPhone();
    await phone.stores.content.download(["docking"]);

    await phone.stores.content.remove(["docking"]);

    expect(listImagePaths(phone)).toEqual([]);
  });

  it("outlasts a sign-out", async () => {
    const phone = await launchPhone();
    await phone.signIn();
    await phone.stores.content.download(["docking"]);

    await phone.stores.session.signOut();

    expect(listSavedIds(await phone.restart())).toEqual(["docking"]);
  });

  it("replaces a corrupt file of saved articles", async () => {
    const fileContents = new Map([["content/articles.json", new TextEncoder().encode("{")]]);
    const phone = await launchPhone({ fileContents });

    await phone.stores.content.download(["docking"]);

    expect(listSavedIds(phone)).toEqual(["docking"]);
  });
});

describe("the manual", () => {
  async function launchOwnersPhone({ isOnline = true, model = "Leeway 6" } = {}) {
    const phone = await launchPhone();
    await phone.signIn();
    phone.system.setOnline(isOnline);
    phone.stores.products.add(model, "AB12CD34");
    await waitForDownloads();
    return phone;
  }

  it("downloads when an outboard is added", async () => {
    expect(listSavedIds(await launchOwnersPhone())).toEqual(MANUAL_IDS);
  });

  it("does not download for a product that is no outboard", async () => {
    expect(listSavedIds(await launchOwnersPhone({ model: "Leeway Link" }))).toEqual([]);
  });

  it("downloads once the phone is online again", async () => {
    const phone = await launchOwnersPhone({ isOnline: false });

    phone.system.setOnline(true);
    await waitForDownloads();

    expect(listSavedIds(phone)).toEqual(MANUAL_IDS);
  });

  it("downloads at the next launch with a connection", async () => {
    const offlinePhone = await launchOwnersPhone({ isOnline: false });

    const phone = await offlinePhone.restart({ isOnline: true });
    await waitForDownloads();

    expect(listSavedIds(phone)).toEqual(MANUAL_IDS);
  });

  it("downloads on the owner's new phone", async () => {
    const { server } = await launchOwnersPhone();
    const newPhone = await launchPhone({ server });

    await newPhone.signIn();
    await waitForDownloads();

    expect(listSavedIds(newPhone)).toEqual(MANUAL_IDS);
  });

  it("stays removed after a restart and a second outboard", async () => {
    const firstPhone = await launchOwnersPhone();
    await firstPhone.stores.content.remove(["installation"]);

    const phone = await firstPhone.restart();
    phone.stores.products.add("Leeway 3", "EF56GH78");
    await waitForDownloads();

    expect(listSavedIds(phone)).toEqual(["operation", "maintenance"]);
  });

  it("causes no request at launch once it is saved", async () => {
    const phone = await launchOwnersPhone();
    phone.server.requests.length = 0;

    await phone.restart();
    await waitForDownloads();

    expect(phone.server.requests).not.toContain("GET /content");
  });
});
