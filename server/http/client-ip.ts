import type { Context } from "hono";
import type { ApiEnvironment } from "./router";

/** Each trusted proxy appends one entry to X-Forwarded-For; the client can forge all earlier entries. */
export function getClientIp(context: Context<ApiEnvironment>, trustedProxyCount: number): string {
  const forwardedIps = context.req.header("x-forwarded-for")?.split(",") ?? [];
  const socketIp = context.env?.incoming?.socket.remoteAddress ?? "unknown";
  return [...forwardedIps, socketIp].at(-1 - trustedProxyCount)?.trim() ?? socketIp;
}
