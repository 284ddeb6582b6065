import { contentListSchema, getContentImagePath } from "@leeway/contract/content";
import { etag } from "hono/etag";
import * as z from "zod";
import type { ApiDependencies } from "../dependencies";
import { createNotFoundError } from "../http/api-error";
import { createRouter, describeJsonResponse, ERROR_RESPONSES, type Router } from "../http/router";
import { computeSha256 } from "../sha256";

const SVG_MEDIA_TYPE = "image/svg+xml";
const NOT_MODIFIED_RESPONSE = { description: "Unchanged since the ETag in If-None-Match" };

/** `no-cache` makes an HTTP cache revalidate, so that a new article never arrives with an old image. */
function createHeaders(contentType: string, body: string): Record<string, string> {
  return { "content-type": contentType, "cache-control": "no-cache", etag: `"${computeSha256(body)}"` };
}

export function createContentRoutes({ contentLibrary: { items, images } }: ApiDependencies): Router {
  const router = createRouter();
  const listJson = JSON.stringify(items);
  const listHeaders = createHeaders("application/json", listJson);

  router.openapi(
    {
      method: "get",
      path: "/content",
      summary: "List the tutorials and the manual's sections",
      middleware: etag(),
      responses: {
        200: describeJsonResponse(contentListSchema, "All items with their bodies, with an ETag"),
        304: NOT_MODIFIED_RESPONSE,
        ...ERROR_RESPONSES,
      },
    },
    () => new Response(listJson, { headers: listHeaders }),
  );

  router.openapi(
    {
      method: "get",
      path: getContentImagePath("{name}"),
      summary: "Download an image that a content item lists",
      middleware: etag(),
      request: { params: z.object({ name: z.string() }) },
      responses: {
        200: {
          description: "The image, with an ETag",
          content: { [SVG_MEDIA_TYPE]: { schema: z.string() } },
        },
        304: NOT_MODIFIED_RESPONSE,
        ...ERROR_RESPONSES,
      },
    },
    (context) => {
      const svg = images.get(context.req.valid("param").name);
      if (svg === undefined) throw createNotFoundError();
      return new Response(svg, { headers: createHeaders(SVG_MEDIA_TYPE, svg) });
    },
  );

  return router;
}
