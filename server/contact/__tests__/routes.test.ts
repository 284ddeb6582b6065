import { randomUUID } from "node:crypto";
import { beforeEach, expect, it } from "vitest";
import { describeApi, type TestOwner } from "../../../dev/testing/test-api";

const MESSAGE = { topic: "warranty", message: "Is the propeller covered?" };

describeApi("contact", (api) => {
  let owner: TestOwner;
  const postMessage = (overrides = {}) => owner.request("POST", "/contact", { ...MESSAGE, ...overrides });
  const getSupportMails = () => api.mailer.sentMails.filter(({ to }) => to === api.config.SUPPORT_EMAIL);

  beforeEach(async () => {
    owner = await api.signIn();
  });

  it("mails support with the owner as Reply-To", async () => {
    await postMessage();

    expect(getSupportMails()).toMatchObject([
      { replyTo: owner.user.email, subject: "Warranty", text: expect.stringContaining(MESSAGE.message) },
    ]);
  });

  it("names the chosen product", async () => {
    const { body } = await owner.request("POST", "/products", { model: "Leeway 6", serial: "AB12CD34" });

    await postMessage({ productId: body.id });

    expect(getSupportMails()[0].subject).toBe("Warranty: Leeway 6 AB12CD34");
  });

  it("answers 503 when the mail is not accepted", async () => {
    api.mailer.isFailing = true;

    expect(await postMessage()).toMatchObject({ status: 503, body: { code: "mail_unavailable" } });
  });

  it("mails a draft after more failed attempts than the limit allows", async () => {
    const id = randomUUID();
    api.mailer.isFailing = true;
    for (let index = 0; index < 6; index++) await postMessage({ id });
    api.mailer.isFailing = false;

    await postMessage({ id });

    expect(getSupportMails()).toHaveLength(1);
  });

  it("accepts a repeated request without mailing it again", async () => {
    const id = randomUUID();
    await postMessage({ id });

    const { status } = await postMessage({ id });

    expect(status).toBe(204);
    expect(getSupportMails()).toHaveLength(1);
  });

  it("mails a draft again once it was edited", async () => {
    const id = randomUUID();
    await postMessage({ id });

    await postMessage({ id, message: "And the battery?" });

    expect(getSupportMails()).toHaveLength(2);
  });

  it("refuses the sixth message within an hour", async () => {
    for (let index = 0; index < 5; index++) await postMessage();

    expect((await postMessage()).status).toBe(429);
  });

  it("names the length limit", async () => {
    expect((await postMessage({ message: "a".repeat(5_001) })).body.message).toBe(
      "Use at most 5000 characters.",
    );
  });
});
