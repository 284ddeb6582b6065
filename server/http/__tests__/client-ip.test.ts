import { expect, it } from "vitest";
import { createMemoryDependencies } from "../../../dev/fake-api/memory-dependencies";
import { createApi } from "../../api";

const REQUESTS_PER_IP = 600;
const SOCKET_IP = "192.0.2.1";

/** Uses up the limit of the client with X-Forwarded-For `forwardedFor`, and returns a function that posts once more. */
async function exhaustLimit(path, trustedProxyCount, forwardedFor) {
  const api = createApi(createMemoryDependencies({ TRUSTED_PROXY_COUNT: String(trustedProxyCount) }));
  let requestCount = 0;

  async function postRequest(header, remoteAddress = SOCKET_IP) {
    const headers = { "content-type": "application/json", "x-forwarded-for": header };
    const body = JSON.stringify({ email: `owner${requestCount++}@example.com`, code: "000000" });
    const bindings = { incoming: { socket: { remoteAddress } } };
    return (await api.request(path, { method: "POST", headers, body }, bindings)).status;
  }

  for (let index = 0; index < REQUESTS_PER_IP; index++) expect(await postRequest(forwardedFor)).not.toBe(429);
  return postRequest;
}

it.each(["/auth/code", "/auth/verify", "/auth/passkeys/sign-in-options"])(
  "refuses request 601 to %s from one IP",
  async (path) => {
    const postRequest = await exhaustLimit(path, 0, "203.0.113.1");

    expect(await postRequest("203.0.113.1")).toBe(429);
  },
);

it("counts each socket address separately", async () => {
  const postRequest = await exhaustLimit("/auth/code", 0, "203.0.113.1");

  expect(await postRequest("203.0.113.1", "192.0.2.2")).toBe(204);
});

it("ignores X-Forwarded-For without a trusted proxy", async () => {
  const postRequest = await exhaustLimit("/auth/code", 0, "203.0.113.1");

  expect(await postRequest("203.0.113.2")).toBe(429);
});

it("counts each client behind a trusted proxy separately", async () => {
  const postRequest = await exhaustLimit("/auth/code", 1, "203.0.113.1");

  expect(await postRequest("203.0.113.2")).toBe(204);
});

it("ignores the entries that precede those of the trusted proxies", async () => {
  const postRequest = await exhaustLimit("/auth/code", 2, "203.0.113.1, 198.51.100.1");

  expect(await postRequest("203.0.113.2, 203.0.113.1, 198.51.100.2")).toBe(429);
});
