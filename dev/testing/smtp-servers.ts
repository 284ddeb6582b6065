import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createInterface } from "node:readline";
import MailDev from "maildev";
import { afterAll, beforeAll, vi } from "vitest";
import { findFreePort, LOOPBACK_ADDRESS, startTcpServer } from "./loopback-server";

interface ReceivedMail {
  subject: string;
  text: string;
  headers: Record<string, string>;
  envelope: { to: { address: string }[] };
}

/** Registers hooks that run MailDev on a free port. MailDev is a singleton, so call this once per file. */
export function setUpMailDev() {
  const receivedMails: ReceivedMail[] = [];
  const context = {
    url: "",
    /** MailDev parses a mail after accepting it, so the mail can appear after the API's response. */
    waitForMail: (recipient: string) =>
      vi.waitUntil(() => receivedMails.find((mail) => mail.envelope.to[0]?.address === recipient), 30_000),
  };
  let stopMailDev: () => Promise<void>;

  beforeAll(async () => {
    const port = await findFreePort();
    const mailDirectory = await mkdtemp(join(tmpdir(), "leeway-mail-"));
    const mailDev = new MailDev({
      smtp: port,
      ip: LOOPBACK_ADDRESS,
      mailDirectory,
      disableWeb: true,
      silent: true,
    });
    mailDev.on("new", (mail: ReceivedMail) => receivedMails.push(mail));
    await mailDev.listen();
    context.url = `smtp://${LOOPBACK_ADDRESS}:${port}`;
    stopMailDev = async () => {
      await new Promise((resolve) => mailDev.close(resolve));
      await rm(mailDirectory, { recursive: true });
    };
  });
  afterAll(() => stopMailDev());
  return context;
}

/** Returns the URL of an SMTP server that answers every recipient with `status` and quotes the address. */
export async function startRejectingSmtpServer(status: string) {
  const { port } = await startTcpServer((socket) => {
    socket.write("220 localhost\r\n");
    createInterface(socket)
      .on("line", (line) =>
        socket.write(line.startsWith("RCPT") ? `${status} ${line} refused\r\n` : "250 OK\r\n"),
      )
      .on("error", () => socket.destroy());
  });
  return `smtp://${LOOPBACK_ADDRESS}:${port}`;
}
