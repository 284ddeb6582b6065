import { idParamsSchema, timestampSchema } from "@leeway/contract/fields";
import {
  createListChangesSchema,
  LIST_CHANGES,
  type SyncedCollectionDefinition,
  type SyncedRecord,
} from "@leeway/contract/sync";
import * as z from "zod";
import { describeOwnerAccess } from "../auth/owner-access";
import type { ApiDependencies } from "../dependencies";
import { ApiError } from "../http/api-error";
import {
  createRouter,
  describeJsonBody,
  describeJsonResponse,
  ERROR_RESPONSES,
  type Router,
} from "../http/router";
import { createListResponse } from "./list-response";
import { decideWrite } from "./write-rules";

const WRITE_RESPONSES = {
  204: { description: "Stored, or superseded by a later write" },
  ...ERROR_RESPONSES,
};

export function createSyncedRecordRoutes(
  { repositories: { syncedRecords, sessions } }: ApiDependencies,
  definition: SyncedCollectionDefinition<SyncedRecord>,
): Router {
  const router = createRouter();
  const ownerAccess = describeOwnerAccess(sessions);
  const { name: collection, schema } = definition;

  router.openapi(
    {
      ...ownerAccess,
      method: "get",
      path: `/${collection}`,
      summary: `List the ${collection}`,
      responses: {
        200: describeJsonResponse(schema.array(), "All records, in no particular order, with an ETag"),
        [LIST_CHANGES.status]: describeJsonResponse(
          createListChangesSchema(schema),
          `With "A-IM: ${LIST_CHANGES.manipulation}", the changes since the ETag in If-None-Match`,
        ),
        304: { description: "Unchanged since the ETag in If-None-Match" },
        ...ERROR_RESPONSES,
      },
    },
    (context) =>
      createListResponse(
        syncedRecords,
        { userId: context.get("userId"), collection },
        {
          etag: context.req.header("if-none-match"),
          acceptsChanges: context.req.header("a-im") === LIST_CHANGES.manipulation,
        },
      ),
  );

  router.openapi(
    {
      ...ownerAccess,
      method: "put",
      path: `/${collection}/{id}`,
      summary: "Create or replace a record; the later updatedAt wins",
      request: { params: idParamsSchema, body: describeJsonBody(schema) },
      responses: WRITE_RESPONSES,
    },
    async (context) => {
      const userId = context.get("userId");
      const record = context.req.valid("json");
      if (record.id !== context.req.valid("param").id) {
        throw new ApiError(400, "invalid_input", "The id in the body differs from the id in the path.");
      }
      await syncedRecords.write({ userId, collection }, record.id, (writeContext) =>
        decideWrite(definition, writeContext, {
          userId,
          json: JSON.stringify(record),
          updatedAt: record.updatedAt,
        }),
      );
      return context.body(null, 204);
    },
  );

  router.openapi(
    {
      ...ownerAccess,
      method: "delete",
      path: `/${collection}/{id}`,
      summary: "Delete a record, unless it changed after updatedAt",
      request: { params: idParamsSchema, query: z.object({ updatedAt: timestampSchema.optional() }) },
      responses: WRITE_RESPONSES,
    },
    async (context) => {
      const userId = context.get("userId");
      const { updatedAt } = context.req.valid("query");
      await syncedRecords.write({ userId, collection }, context.req.valid("param").id, (writeContext) =>
        decideWrite(definition, writeContext, { userId, json: null, updatedAt }),
      );
      return context.body(null, 204);
    },
  );

  return router;
}
