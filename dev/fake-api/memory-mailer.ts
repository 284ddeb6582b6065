import type { Mail, Mailer } from "@leeway/server/mail/mailer";

export interface MemoryMailer extends Mailer {
  sentMails: Mail[];
  isFailing: boolean;
}

export function createMemoryMailer(): MemoryMailer {
  const mailer: MemoryMailer = {
    sentMails: [],
    isFailing: false,
    async send(mail) {
      if (mailer.isFailing) throw new Error("mailer.isFailing is true");
      mailer.sentMails.push(mail);
    },
  };
  return mailer;
}

/** The sign-in code in the newest mail that has one. */
export function findLatestCode(mails: readonly { subject: string }[]): string | undefined {
  return mails.flatMap((mail) => mail.subject.match(/^\d{6}\b/) ?? []).at(-1);
}
