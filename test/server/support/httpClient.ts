import type { Method } from "./testApi";

/** Sends `body` as JSON to a listening server. */
export function fetchApi(
  method: Method,
  url: string,
  body?: unknown,
  token?: string,
): Promise<Response> {
  const headers = new Headers({ "content-type": "application/json" });
  if (token) headers.set("authorization", `Bearer ${token}`);
  return fetch(url, { method, headers, body: JSON.stringify(body) });
}
