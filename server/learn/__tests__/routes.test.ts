import { contentListSchema, getContentImagePath } from "@leeway/contract/content";
import { describe, expect, it } from "vitest";
import { createMemoryDependencies } from "../../../dev/fake-api/memory-dependencies";
import { createTestApi } from "../../../dev/testing/test-api";

const { request, contentLibrary } = createTestApi(createMemoryDependencies());

describe("GET /content", () => {
  it("gives a guest every item with its body and version", async () => {
    const { body } = await request("GET", "/content");

    expect(contentListSchema.parse(body)).toEqual(contentLibrary.items);
  });

  it("answers a current ETag with 304", async () => {
    const { headers } = await request("GET", "/content");

    const response = await request("GET", "/content", {
      headers: { "if-none-match": String(headers.get("etag")) },
    });

    expect(response.status).toBe(304);
  });

  it("answers an ETag of earlier content with 200", async () => {
    const earlierApi = createTestApi({
      ...createMemoryDependencies(),
      contentLibrary: { ...contentLibrary, items: contentLibrary.items.slice(1) },
    });
    const { headers } = await earlierApi.request("GET", "/content");

    const response = await request("GET", "/content", {
      headers: { "if-none-match": String(headers.get("etag")) },
    });

    expect(response.status).toBe(200);
  });
});

describe("GET /content/images/:name", () => {
  it("serves an image as SVG", async () => {
    const { headers, response } = await request("GET", getContentImagePath("docking-cover.svg"));

    expect(headers.get("content-type")).toBe("image/svg+xml");
    expect(await response.text()).toBe(contentLibrary.images.get("docking-cover.svg"));
  });

  it.each(["missing.svg", "..%2Foperation.md", "constructor"])("answers %s with 404", async (name) => {
    const response = await request("GET", getContentImagePath(name));

    expect(response).toMatchObject({ status: 404, body: { code: "not_found" } });
  });
});
