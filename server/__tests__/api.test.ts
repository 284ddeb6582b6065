import { expect, it } from "vitest";
import { createMemoryDependencies } from "../../dev/fake-api/memory-dependencies";
import { createApi } from "../api";

// Hono falls back to its slower TrieRouter if a parameter and a literal share a segment, as in /a/{id} and /a/b.
it("has only paths that Hono's RegExpRouter supports", async () => {
  const api = createApi(createMemoryDependencies());

  await api.request("/health");

  expect(api.router.name).toBe("SmartRouter + RegExpRouter");
});
