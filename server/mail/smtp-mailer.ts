import { createTransport } from "nodemailer";
import type { Config } from "../config";
import type { Mailer } from "./mailer";

/** Shorter than the app's 10 s timeout, so that the app receives the 503. */
const SMTP_TIMEOUT_MS = 7_000;

export function createSmtpMailer({ SMTP_URL, MAIL_FROM }: Config): Mailer {
  const transport = createTransport({
    url: SMTP_URL,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async send(mail) {
      await transport.sendMail({ from: MAIL_FROM, ...mail });
    },
  };
}
