import Fastify, {
  LogController,
  type FastifyBaseLogger,
  type FastifyInstance,
  type FastifyRequest,
  type RawReplyDefaultExpression,
  type RawRequestDefaultExpression,
  type RawServerDefault,
} from "fastify";
import { validatorCompiler, type ZodTypeProvider } from "fastify-type-provider-zod";
import { ApiError } from "./apiError";
import { sendError } from "./errorHandler";
import { limitJsonBodies } from "./jsonBody";
import { createLoggerOptions, logResponse, type LogOptions } from "./logging";

const MAX_BODY_BYTES = 16 * 1024;
const REQUEST_TIMEOUT_MS = 120_000;
const DRAIN_INTERVAL_MS = 250;
const RESPONSE_HEADERS = { "cache-control": "no-store", "x-content-type-options": "nosniff" };

export type HttpServer = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

type HttpServerOptions = {
  log: LogOptions;
  /** Comma-separated addresses or CIDR ranges whose `X-Forwarded-For` header is trusted. */
  trustedProxies?: string;
};

/** HTTP clients set a default content type on a bodiless POST, which Fastify would refuse. */
async function ignoreContentTypeOfEmptyBody({ raw: { headers } }: FastifyRequest): Promise<void> {
  const hasBody = "transfer-encoding" in headers || Number(headers["content-length"]) > 0;
  if (!hasBody) headers["content-type"] = undefined;
}

/** Otherwise a keep-alive connection that is busy when `close` is called delays the shutdown. */
function endKeepAliveOnClose(server: HttpServer): void {
  let timer: ReturnType<typeof setInterval> | undefined;
  server.addHook("preClose", async () => {
    timer = setInterval(() => server.server.closeIdleConnections(), DRAIN_INTERVAL_MS);
  });
  server.addHook("onClose", async () => clearInterval(timer));
}

/** A Fastify instance with validation, error replies and logging, and no routes. */
export function createHttpServer({ log, trustedProxies }: HttpServerOptions): HttpServer {
  const server = Fastify({
    logger: createLoggerOptions(log),
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: trustedProxies,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    return503OnClosing: false,
    frameworkErrors: sendError,
  }).withTypeProvider<ZodTypeProvider>();

  server.setValidatorCompiler(validatorCompiler);
  limitJsonBodies(server);
  server.setErrorHandler(sendError);
  server.setNotFoundHandler((request, reply) =>
    sendError(new ApiError("not_found"), request, reply),
  );
  server.addHook("onRequest", ignoreContentTypeOfEmptyBody);
  server.addHook("onRequest", async (_request, reply) => {
    reply.headers(RESPONSE_HEADERS);
  });
  server.addHook("onResponse", logResponse);
  endKeepAliveOnClose(server);
  return server;
}
