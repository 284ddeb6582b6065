export interface Mail {
  to: string;
  replyTo?: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Resolves once the SMTP server has accepted the mail. */
  send(mail: Mail): Promise<void>;
}

/** The SMTP server permanently refuses the recipient, so a retry cannot succeed. */
export class RecipientRejectedError extends Error {}
