import { once } from "node:events";
import {
  createServer,
  request as sendRequest,
  type IncomingMessage,
  type ServerResponse,
} from "node:http";
import type { AddressInfo } from "node:net";
import sirv from "sirv";
import { startDevServer } from "@/dev/server/startDevServer";
import { spawnExpo } from "@/scripts/spawnExpo";
import { createTestDatabase } from "./postgres";

const API_PATH = /^\/(v1|dev|privacy|terms)(\/|$)/;

export type AppStack = { appUrl: string; databaseUrl: string; close(): Promise<void> };

/** Writes a minified web build of the dev entry to `dev/dist`. */
async function exportWebApp(): Promise<void> {
  const expo = spawnExpo(["export", "-p", "web", "--output-dir", "dist", "dev"], {
    stdio: ["ignore", "ignore", "inherit"],
  });
  const [exitCode] = await once(expo, "exit");
  if (exitCode !== 0) throw new Error(`expo export exited with code ${exitCode}`);
}

function proxyRequest(apiUrl: string, request: IncomingMessage, response: ServerResponse): void {
  const { method, headers } = request;
  const upstream = sendRequest(apiUrl + request.url, { method, headers, agent: false }, (reply) => {
    reply.pipe(response.writeHead(reply.statusCode ?? 502, reply.headers));
  });
  request.pipe(upstream).on("error", () => response.destroy());
}

/**
 * Serves the web build and the dev API from one loopback origin, on a new database.
 * `REUSE_WEB_BUILD=1` skips the export.
 */
export async function startAppStack(): Promise<AppStack> {
  if (!process.env.REUSE_WEB_BUILD) await exportWebApp();
  const database = await createTestDatabase();
  const api = await startDevServer({ port: 0, databaseUrl: database.url, printMail: false });

  const serveFile = sirv("dev/dist", { single: true, etag: true });
  const webServer = createServer((request, response) => {
    if (API_PATH.test(request.url ?? "")) proxyRequest(api.url, request, response);
    else serveFile(request, response);
  });
  await once(webServer.listen(0, "127.0.0.1"), "listening");

  return {
    appUrl: `http://127.0.0.1:${(webServer.address() as AddressInfo).port}`,
    databaseUrl: database.url,
    async close() {
      webServer.close().closeAllConnections();
      await api.close();
      await database.drop();
    },
  };
}
