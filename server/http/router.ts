import type { HttpBindings } from "@hono/node-server";
import { OpenAPIHono } from "@hono/zod-openapi";
import { errorBodySchema } from "@leeway/contract/errors";
import type * as z from "zod";
import { ApiError } from "./api-error";

export interface ApiEnvironment {
  /** Absent for an in-process request. */
  Bindings: Partial<HttpBindings>;
  /** Set on routes with `describeOwnerAccess`. */
  Variables: { userId: string; tokenHash: string };
}

export type Router = OpenAPIHono<ApiEnvironment>;

/** A router that answers invalid input with 400 and the first problem. */
export function createRouter(): Router {
  return new OpenAPIHono<ApiEnvironment>({
    defaultHook: (result) => {
      const issue = result.success ? undefined : result.error.issues[0];
      if (!issue) return;
      // The contract's own messages are sentences; zod's default ones need the field name.
      const isSentence = issue.message.endsWith(".");
      const fieldName = issue.path.join(".") || "request";
      throw new ApiError(400, "invalid_input", isSentence ? issue.message : `${fieldName}: ${issue.message}`);
    },
  });
}

interface JsonContent<T> {
  content: { "application/json": { schema: T } };
}

export function describeJsonBody<T extends z.ZodType>(schema: T): JsonContent<T> & { required: true } {
  return { required: true, content: { "application/json": { schema } } };
}

export function describeJsonResponse<T extends z.ZodType>(
  schema: T,
  description: string,
): JsonContent<T> & { description: string } {
  return { description, content: { "application/json": { schema } } };
}

export const ERROR_RESPONSES = { default: describeJsonResponse(errorBodySchema, "A refusal or a failure") };
