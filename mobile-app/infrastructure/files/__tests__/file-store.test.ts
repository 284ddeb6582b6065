import type { FetchFunction } from "@/infrastructure/files/fetch-bytes";
import { createFileStore } from "@/infrastructure/files/file-store";
import { createFakeDisk } from "../../../../dev/fakes/device/fake-disk";

const URL = "https://api.leeway.example/firmware/1";

function createStore(fetch: FetchFunction = jest.fn()) {
  return createFileStore(createFakeDisk({}).byteStore, fetch);
}

/** Serves one chunk every 6 s, and then does what `readEnd` does. */
function serveChunks(chunks: number[][], readEnd = async () => ({ done: true })) {
  async function readChunk() {
    const chunk = chunks.shift();
    if (!chunk) return readEnd();
    await new Promise((resolve) => setTimeout(resolve, 6_000));
    return { done: false, value: Uint8Array.from(chunk) };
  }
  const response = {
    ok: true,
    headers: new Headers({ "Content-Length": "3" }),
    body: { getReader: () => ({ read: readChunk }) },
  };
  return jest.fn().mockResolvedValue(response);
}

async function runToCompletion<T>(operation: Promise<T>) {
  await jest.runAllTimersAsync();
  return operation;
}

beforeEach(() => jest.useFakeTimers());

it("round-trips text outside ASCII", async () => {
  const store = createStore();

  await store.writeText("note", "Überlingen ⛵");

  expect(await store.readText("note")).toBe("Überlingen ⛵");
});

describe("download", () => {
  it("saves a body that takes longer than the stall timeout but keeps arriving", async () => {
    const store = createStore(serveChunks([[1], [2], [3]]));

    const result = await runToCompletion(store.download("image", { url: URL }));

    expect(result).toEqual({ type: "saved" });
    expect(await store.readBytes("image")).toEqual(Uint8Array.of(1, 2, 3));
  });

  it("sends the headers", async () => {
    const fetch = serveChunks([]);
    const headers = { Authorization: "Bearer token" };

    await createStore(fetch).download("image", { url: URL, headers });

    expect(fetch).toHaveBeenCalledWith(URL, expect.objectContaining({ headers }));
  });

  it("reports progress after each chunk", async () => {
    const onProgress = jest.fn();

    await runToCompletion(
      createStore(serveChunks([[1, 2], [3]])).download("image", { url: URL, onProgress }),
    );

    expect(onProgress.mock.calls).toEqual([
      [2, 3],
      [3, 3],
    ]);
  });

  it("reports the status of a refusal", async () => {
    const store = createStore(async () => new Response("", { status: 401 }));

    expect(await store.download("image", { url: URL })).toEqual({ type: "refused", status: 401 });
  });

  it("times out on a stalled body and leaves no file", async () => {
    const store = createStore(serveChunks([[1]], () => new Promise(() => {})));

    const result = await runToCompletion(store.download("image", { url: URL }));

    expect(result).toEqual({ type: "timedOut" });
    expect(await store.exists("image")).toBe(false);
  });

  it("keeps the earlier file when the connection drops", async () => {
    const store = createStore(serveChunks([[1]], () => Promise.reject(new Error("Connection reset"))));
    await store.writeText("article", "earlier");

    const result = await runToCompletion(store.download("article", { url: URL }));

    expect(result).toEqual({ type: "unreachable" });
    expect(await store.readText("article")).toBe("earlier");
  });

  it("aborts the request when cancelled", async () => {
    const fetch = serveChunks([[1], [2]]);
    const controller = new AbortController();
    const request = { url: URL, signal: controller.signal, onProgress: () => controller.abort() };

    const result = await runToCompletion(createStore(fetch).download("image", request));

    expect(result).toEqual({ type: "cancelled" });
    expect(fetch.mock.calls[0][1].signal.aborted).toBe(true);
  });
});
