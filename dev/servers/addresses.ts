export interface PortNumbers {
  app: number;
  api: number;
  control: number;
  smtp: number;
  inbox: number;
}

export const DEVELOPMENT_PORTS: PortNumbers = {
  app: 8081,
  api: 3000,
  control: 3001,
  smtp: 1025,
  inbox: 1080,
};

/** Apart from the development ports, so that tests can run beside `npm run dev`. */
export const TEST_PORTS: PortNumbers = { app: 18081, api: 13000, control: 13001, smtp: 11025, inbox: 11080 };

/** Set LEEWAY_DEV_HOST to this computer's LAN address to reach the servers from a phone. */
export const HOST = process.env.LEEWAY_DEV_HOST ?? "localhost";

export const BIND_ADDRESS = process.env.LEEWAY_DEV_HOST ? "0.0.0.0" : "127.0.0.1";

export function getOrigin(port: number): string {
  return `http://${HOST}:${port}`;
}
