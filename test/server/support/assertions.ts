import type { LightMyRequestResponse } from "fastify";
import { expect } from "vitest";
import type { ApiErrorCode } from "@/server/http/apiError";

export function expectApiError(
  response: LightMyRequestResponse,
  statusCode: number,
  code: ApiErrorCode,
): void {
  expect({ statusCode: response.statusCode, body: response.json() }).toEqual({
    statusCode,
    body: { code, message: expect.any(String) },
  });
}
