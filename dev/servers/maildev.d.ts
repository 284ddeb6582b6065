declare module "maildev" {
  interface MailDevServer {
    listen(callback: (error?: Error) => void): void;
    close(callback: () => void): void;
    on(event: "new", listener: (mail: { subject: string }) => void): void;
  }

  const MailDev: new (options: { smtp: number; web: number; ip: string; silent: boolean }) => MailDevServer;
  export default MailDev;
}
