import { ApiError } from "../http/api-error";
import type { Mail, Mailer } from "./mailer";

/** Sends `mail`, and reports a failure to the client as 503. */
export async function sendMail(mailer: Mailer, mail: Mail): Promise<void> {
  try {
    await mailer.send(mail);
  } catch (cause) {
    throw new ApiError(503, "mail_unavailable", "The e-mail could not be sent. Try again in a moment.", {
      cause,
    });
  }
}
