import type { ContentItem } from "@leeway/contract/content";
import { createTestServer } from "./test-server";

/** A test server whose content can change, and whose responses can be replaced, while it runs. */
export function createContentServer() {
  const server = createTestServer();
  const forwardRequest = server.fetch;
  const responders = new Map<string, () => Promise<Response>>();
  let articles = server.contentLibrary.items;
  server.fetch = (url, init) => responders.get(new URL(url).pathname)?.() ?? forwardRequest(url, init);

  return Object.assign(server, {
    /** By path. A responder answers in place of the route. */
    responders,
    publishUpdate(id: string, fields: Partial<ContentItem>) {
      articles = articles.map((item) =>
        item.id === id ? { ...item, ...fields, version: item.version + 1 } : item,
      );
      responders.set("/content", async () => Response.json(articles));
    },
  });
}
