import type { ErrorHandler } from "hono";
import { HTTPException } from "hono/http-exception";
import { isDatabaseUnavailable, isTimestampOutOfRange, isUserDeleted } from "../database/errors";
import { describeError, type Logger } from "../logger";
import { ApiError, createSessionEndedError } from "./api-error";

function convertToApiError(error: Error): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof HTTPException) return new ApiError(error.status, "invalid_input", error.message);
  if (isUserDeleted(error)) return createSessionEndedError();
  if (isTimestampOutOfRange(error))
    return new ApiError(400, "invalid_input", "Use a date before the year 10000.");
  if (isDatabaseUnavailable(error)) {
    return new ApiError(503, "database_unavailable", "Leeway is briefly unavailable. Try again in a moment.");
  }
  return new ApiError(500, "internal_error", "Something went wrong on our side. Try again later.");
}

export function createErrorHandler(logger: Logger): ErrorHandler {
  return (error, context) => {
    const { status, code, message } = convertToApiError(error);
    if (status >= 500)
      logger.error({ path: context.req.path, error: describeError(error) }, "request failed");
    return context.json({ code, message }, status);
  };
}
