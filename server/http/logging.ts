import type { FastifyReply, FastifyRequest, FastifyServerOptions, LogLevel } from "fastify";

export type LogOptions = { level: LogLevel; stream?: { write(line: string): void } };

type SerializedError = { type: string; message: string; stack: string; cause?: SerializedError };

/** Omits `error.message`: database and SMTP errors quote query parameters and addresses in it. */
function serializeError(error: unknown): SerializedError {
  if (!(error instanceof Error)) return { type: typeof error, message: "", stack: "" };
  const stackLines = (error.stack ?? "").replace(error.message, "").split("\n");
  return {
    type: error.constructor.name,
    message: "code" in error ? `Error code ${String(error.code)}` : "",
    stack: stackLines.filter((line) => line.startsWith("    at ")).join("\n"),
    cause: error.cause ? serializeError(error.cause) : undefined,
  };
}

/** Logs the route pattern, because the URL holds record ids and dates. */
function serializeRequest(request: FastifyRequest) {
  return { method: request.method, route: request.routeOptions.url };
}

export function createLoggerOptions(options: LogOptions): FastifyServerOptions["logger"] {
  return { ...options, serializers: { err: serializeError, req: serializeRequest } };
}

export async function logResponse(request: FastifyRequest, reply: FastifyReply): Promise<void> {
  const { statusCode, elapsedTime } = reply;
  const level = statusCode >= 400 ? "info" : "debug";
  request.log[level]({ req: request, statusCode, durationMs: Math.round(elapsedTime) }, "Response");
}
