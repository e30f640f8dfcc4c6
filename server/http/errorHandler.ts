import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { ApiError } from "./apiError";

function toApiError(error: FastifyError | ApiError): ApiError {
  if (error instanceof ApiError) return error;

  const [issue] = error.validation ?? [];
  if (issue) {
    const field = issue.instancePath.slice(1) || error.validationContext;
    return new ApiError("invalid_request", { message: `${issue.message} (${field})` });
  }

  const { statusCode = 500 } = error;
  if (statusCode === 413) return new ApiError("too_large");
  if (statusCode < 500) return new ApiError("invalid_request", { statusCode });
  return new ApiError("internal_error");
}

export function sendError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { code, message, statusCode, retryAfterSeconds } = toApiError(error);
  if (code === "internal_error") request.log.error({ err: error }, "Unhandled error");
  if (retryAfterSeconds) reply.header("retry-after", retryAfterSeconds);
  if (statusCode === 401) reply.header("www-authenticate", "Bearer");
  reply.code(statusCode).type("application/json").send({ code, message });
}
