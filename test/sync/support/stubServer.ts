import { once } from "node:events";
import { createServer, type ServerResponse } from "node:http";
import type { AddressInfo } from "node:net";
import { onTestFinished } from "vitest";

export type Responder = (response: ServerResponse) => void;

export function respondWithJson(statusCode: number, body: object): Responder {
  return (response) =>
    response
      .writeHead(statusCode, { "content-type": "application/json" })
      .end(JSON.stringify(body));
}

export function respondWithHtml(statusCode: number): Responder {
  return (response) =>
    response.writeHead(statusCode, { "content-type": "text/html" }).end("<h1>Gym Wi-Fi</h1>");
}

/** A loopback server that answers every request with `respond`, until the test ends. */
export async function startStubServer(respond: Responder): Promise<string> {
  const server = createServer((_request, response) => respond(response));
  await once(server.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => server.close().closeAllConnections());
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}
