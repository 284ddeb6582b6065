import { createTransport } from "nodemailer";
import * as z from "zod";
import type { Config } from "../config";
import { type Mailer, RecipientRejectedError } from "./mailer";

/** Shorter than the app's 10 s timeout, so that the app receives the 503. */
const SMTP_TIMEOUT_MS = 7_000;

/** A permanent refusal of the mailbox or its domain. Status 5.7.x is a policy, such as "relay denied". */
const ADDRESS_REJECTION_REPLY = /^(501|55[0136])[ -](?!5\.7\.)/;

const recipientRejectionSchema = z.object({
  command: z.literal("RCPT TO"),
  response: z.string().regex(ADDRESS_REJECTION_REPLY),
});

export function createSmtpMailer({ SMTP_URL, MAIL_FROM }: Config): Mailer {
  const transport = createTransport({
    url: SMTP_URL,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async send(mail) {
      try {
        await transport.sendMail({ from: MAIL_FROM, ...mail });
      } catch (cause) {
        if (!recipientRejectionSchema.safeParse(cause).success) throw cause;
        throw new RecipientRejectedError("the SMTP server rejected mail.to", { cause });
      }
    },
  };
}
