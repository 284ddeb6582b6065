import { randomUUID } from "node:crypto";
import type { ContactMessage } from "@leeway/contract/contact";
import { requireUser } from "../account/users";
import type { ApiDependencies } from "../dependencies";
import { ApiError } from "../http/api-error";
import { sendLimitedMail } from "../mail/send-mail";
import { computeSha256 } from "../sha256";
import { buildSupportMail } from "./support-mail";

/** Mails the message to support, then stores it, so that only accepted mails have a row. */
export async function sendContactMessage(
  { repositories, rateLimiters, mailer, config }: ApiDependencies,
  userId: string,
  { id = randomUUID(), topic, productId = null, message }: ContactMessage,
): Promise<void> {
  const requestHash = computeSha256(JSON.stringify([userId, id, topic, productId, message]));
  if (await repositories.contactMessages.has(requestHash)) return;

  const user = await requireUser(repositories.users, userId);
  const product = productId ? await repositories.products.find(productId) : undefined;
  if (productId && product?.userId !== userId) {
    throw new ApiError(404, "not_found", "This product is not in your account. Choose another one, or none.");
  }

  const mail = buildSupportMail(config.SUPPORT_EMAIL, { user, topic, product, message });
  // Keyed by address, so that deleting and recreating the account does not reset the limit.
  await sendLimitedMail(mailer, mail, rateLimiters.messagesPerUser, user.email);
  const sentAt = new Date().toISOString();
  await repositories.contactMessages.insertIfAbsent({
    requestHash,
    userId,
    topic,
    productId,
    message,
    sentAt,
  });
}
