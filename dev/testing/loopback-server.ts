import { once } from "node:events";
import { type AddressInfo, connect, createServer, type Socket } from "node:net";
import { onTestFinished } from "vitest";

export const LOOPBACK_ADDRESS = "127.0.0.1";

/** Listens on a free port until the current test ends. */
export async function startTcpServer(onConnection: (socket: Socket) => void) {
  const sockets = new Set<Socket>();
  const server = createServer((socket) => {
    sockets.add(socket);
    socket.on("error", () => socket.destroy());
    onConnection(socket);
  });
  await once(server.listen(0, LOOPBACK_ADDRESS), "listening");

  function dropConnections() {
    for (const socket of sockets) socket.destroy();
    sockets.clear();
  }

  onTestFinished(() => {
    dropConnections();
    server.close();
  });
  return { port: (server.address() as AddressInfo).port, dropConnections };
}

/**
 * Forwards to the service at `targetUrl`, which is reachable through the returned `url`. In mode
 * "down" a connection is closed at its next packet, and in mode "unresponsive" packets are discarded.
 */
export async function startTcpProxy(targetUrl: string, defaultPort?: number) {
  const url = new URL(targetUrl);
  const target = { host: url.hostname, port: Number(url.port || defaultPort) };
  const state: { mode: "up" | "down" | "unresponsive" } = { mode: "up" };

  const { port, dropConnections } = await startTcpServer((client) => {
    if (state.mode === "down") return void client.destroy();
    const upstream = connect(target);
    upstream.on("error", () => client.destroy());
    upstream.pipe(client);
    client.on("close", () => upstream.destroy());
    client.on("data", (packet) => {
      if (state.mode === "up") upstream.write(packet);
      if (state.mode === "down") client.destroy();
    });
  });
  url.host = `${LOOPBACK_ADDRESS}:${port}`;
  return Object.assign(state, { url: url.href, dropConnections });
}

export async function findFreePort() {
  const server = createServer();
  await once(server.listen(0, LOOPBACK_ADDRESS), "listening");
  const { port } = server.address() as AddressInfo;
  await once(server.close(), "close");
  return port;
}
