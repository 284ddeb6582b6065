import { idParamsSchema } from "@leeway/contract/fields";
import {
  type FirmwareRelease,
  firmwareReleaseSchema,
  firmwareTargetSchema,
  isNewerVersion,
} from "@leeway/contract/firmware";
import { newProductSchema } from "@leeway/contract/products";
import { describeOwnerAccess } from "../auth/owner-access";
import type { ApiDependencies } from "../dependencies";
import { createNotFoundError } from "../http/api-error";
import { createRouter, describeJsonResponse, ERROR_RESPONSES, type Router } from "../http/router";

function selectLatestReleases(releases: FirmwareRelease[], model: string): FirmwareRelease[] {
  return firmwareTargetSchema.options.flatMap((target) => {
    const candidates = releases.filter(
      (release) => release.target === target && release.models.includes(model),
    );
    if (candidates.length === 0) return [];
    return candidates.reduce((latest, release) =>
      isNewerVersion(release.version, latest.version) ? release : latest,
    );
  });
}

export function createFirmwareRoutes({ repositories: { firmware, sessions } }: ApiDependencies): Router {
  const router = createRouter();
  const ownerAccess = describeOwnerAccess(sessions);

  router.openapi(
    {
      ...ownerAccess,
      method: "get",
      path: "/firmware/latest",
      summary: "List the latest release of each target for a model",
      request: { query: newProductSchema.pick({ model: true }) },
      responses: {
        200: describeJsonResponse(firmwareReleaseSchema.array(), "At most one release per target"),
        ...ERROR_RESPONSES,
      },
    },
    async (context) =>
      context.json(selectLatestReleases(await firmware.list(), context.req.valid("query").model), 200),
  );

  router.openapi(
    {
      ...ownerAccess,
      method: "get",
      path: "/firmware/images/{id}",
      summary: "Download a release's image",
      request: { params: idParamsSchema },
      responses: { 200: { description: "The image, as application/octet-stream" }, ...ERROR_RESPONSES },
    },
    async (context) => {
      const image = await firmware.findImage(context.req.valid("param").id);
      if (!image) throw createNotFoundError();
      return context.body(image, 200, {
        "content-type": "application/octet-stream",
        "content-length": String(image.length),
      });
    },
  );

  return router;
}
