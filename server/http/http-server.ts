import { once } from "node:events";
import { createServer, type Server } from "node:http";
import type { AddressInfo } from "node:net";
import { getRequestListener, type HttpBindings } from "@hono/node-server";
import type { Config } from "../config";
import type { Router } from "./router";

/** Resolves once the server listens. `port` is the assigned one if PORT is 0. */
export async function startHttpServer(
  api: Router,
  { PORT, BIND_ADDRESS }: Config,
): Promise<{ server: Server; port: number }> {
  const server = createServer(
    getRequestListener(async (request, bindings) => {
      const response = await api.fetch(request, bindings as HttpBindings);
      // `server.close` keeps busy connections, so a proxy could otherwise reuse one indefinitely.
      if (!server.listening) bindings.outgoing.setHeader("connection", "close");
      return response;
    }),
  );
  await once(server.listen(PORT, BIND_ADDRESS), "listening");
  return { server, port: (server.address() as AddressInfo).port };
}
