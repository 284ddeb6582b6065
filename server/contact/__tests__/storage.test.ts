import { expect, it } from "vitest";
import { createPostgresTestApi, setUpTestDatabase } from "../../../dev/testing/test-api";
import { contactMessages } from "../tables";

const context = setUpTestDatabase();

it("stores one row for a message that failed and was retried", async () => {
  const api = createPostgresTestApi(context.database);
  const owner = await api.signIn();
  const message = { topic: "feedback", message: "The range ring is great." };
  api.mailer.isFailing = true;
  await owner.request("POST", "/contact", message);
  api.mailer.isFailing = false;

  await owner.request("POST", "/contact", message);

  expect(await context.database.select().from(contactMessages)).toMatchObject([
    { ...message, userId: owner.user.id },
  ]);
});
