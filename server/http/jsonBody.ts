import { ApiError } from "./apiError";
import type { HttpServer } from "./httpServer";

declare module "fastify" {
  interface FastifyRequest {
    bodyByteCount: number;
  }
}

/** Parsed, an empty object takes twenty times its text, so a limit on bytes alone is not enough. */
const MAX_CONTAINERS = 50_000;
const MAX_VALUES = 200_000;

const [QUOTE, BACKSLASH, COMMA, OPENING_BRACE, OPENING_BRACKET] = Buffer.from('"\\,{[');

/** Counts the objects, arrays and commas outside strings, and stops at the first limit. */
function hasTooManyValues(json: Buffer): boolean {
  let [containerCount, commaCount, isInString] = [0, 0, false];
  for (let index = 0; index < json.length; index += 1) {
    const byte = json[index];
    if (byte === QUOTE) isInString = !isInString;
    else if (isInString) index += byte === BACKSLASH ? 1 : 0;
    else if (byte === COMMA) commaCount += 1;
    else if (byte === OPENING_BRACE || byte === OPENING_BRACKET) containerCount += 1;
    if (containerCount > MAX_CONTAINERS || commaCount >= MAX_VALUES) return true;
  }
  return false;
}

/** Fastify's JSON parser, behind a limit on the number of values. */
export function limitJsonBodies(server: HttpServer): void {
  const parseJson = server.getDefaultJsonParser("error", "error");
  server.decorateRequest("bodyByteCount", 0);
  server.addContentTypeParser<Buffer>(
    "application/json",
    { parseAs: "buffer" },
    (request, body, done) => {
      request.bodyByteCount = body.length;
      if (body.length > MAX_CONTAINERS && hasTooManyValues(body)) done(new ApiError("too_large"));
      else void parseJson(request, body.toString(), done);
    },
  );
}
