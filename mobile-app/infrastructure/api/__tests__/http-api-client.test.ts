import { createHttpApiClient } from "@/infrastructure/api/http-api-client";

const REQUEST = { method: "GET", path: "/trips" } as const;

const sendWithResponse = (response) =>
  createHttpApiClient("https://api.example", async () => response).send(REQUEST);

it("sends the token and the ETag", async () => {
  const fetch = jest.fn(async () => Response.json([]));

  await createHttpApiClient("https://api.example/", fetch).send({ ...REQUEST, token: "secret", etag: '"1"' });

  expect(fetch).toHaveBeenCalledWith(
    "https://api.example/trips",
    expect.objectContaining({
      headers: { authorization: "Bearer secret", "if-none-match": '"1"', "a-im": "changes" },
    }),
  );
});

it("passes on the server's refusal", async () => {
  const response = Response.json({ code: "duplicate_serial", message: "Already added" }, { status: 409 });

  await expect(sendWithResponse(response)).rejects.toMatchObject({
    failure: { kind: "refused", status: 409, message: "Already added" },
  });
});

it.each([200, 401])("does not take a Wi-Fi login page with status %d for the API", async (status) => {
  await expect(sendWithResponse(new Response("<html>", { status }))).rejects.toMatchObject({
    failure: { kind: "invalidResponse" },
  });
});

describe("a slow response body", () => {
  /** Like expo/fetch, it does not settle `text()` on abort. */
  function sendWithBodyDelay(delayMs, request = {}) {
    const text = () => new Promise((resolve) => setTimeout(resolve, delayMs, "[]"));
    const fetch = async () => ({ ok: true, status: 200, headers: new Headers(), text });
    const outcome = createHttpApiClient("https://api.example", fetch)
      .send({ ...REQUEST, ...request })
      .catch((error) => error.failure);
    return jest.advanceTimersByTimeAsync(delayMs).then(() => outcome);
  }

  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it("times out after 10 s", async () => {
    expect(await sendWithBodyDelay(10_001)).toEqual({ kind: "timeout" });
  });

  it("may take as long as bodyTimeoutMs", async () => {
    expect(await sendWithBodyDelay(59_000, { bodyTimeoutMs: 60_000 })).toMatchObject({ body: [] });
  });

  it("times out after bodyTimeoutMs", async () => {
    expect(await sendWithBodyDelay(61_000, { bodyTimeoutMs: 60_000 })).toEqual({ kind: "timeout" });
  });
});
