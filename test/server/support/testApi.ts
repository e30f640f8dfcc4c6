import { randomUUID } from "node:crypto";
import type { InjectOptions } from "fastify";
import { createDevDependencies } from "@/dev/server/devDependencies";
import type { TokenRequest } from "@/dev/server/identityServer";
import { sessionSchema } from "@/domain/account";
import type { PullResponse, PushResponse } from "@/domain/sync/protocol";
import { registerApi } from "@/server/api";
import type { Dependencies } from "@/server/dependencies";
import { createHttpServer, type HttpServer } from "@/server/http/httpServer";
import { createTestDatabase } from "../../support/postgres";

export const STORE_KINDS = ["memory", "postgres"] as const;
export const TEST_PASSWORD = "correct horse staple";

export type StoreKind = (typeof STORE_KINDS)[number];
export type Method = "GET" | "POST" | "PUT" | "DELETE";
export type Route = { method: Method; url: string; isPublic: boolean };

export function generateEmail(domain = "example.test"): string {
  return `${randomUUID()}@${domain}`;
}

function createClient(server: HttpServer, token?: string) {
  const headers = token ? { authorization: `Bearer ${token}` } : {};
  const request = (method: Method, url: string, payload?: InjectOptions["payload"]) =>
    server.inject({ method, url, headers, payload });
  return {
    headers,
    request,
    async push(records: unknown[]) {
      return (await request("POST", "/v1/sync/push", { records })).json<PushResponse>().results;
    },
    async pull(cursor = "") {
      return (await request("GET", `/v1/sync/pull?cursor=${cursor}`)).json<PullResponse>();
    },
  };
}

function recordRoutes(server: HttpServer): Route[] {
  const routes: Route[] = [];
  server.addHook("onRoute", ({ method, url, config }) => {
    if (method === "HEAD") return;
    routes.push({ method: method as Method, url, isPublic: config?.isPublic ?? false });
  });
  return routes;
}

/** The real routes, in process, on a new store. Time passes only when a test moves `clock`. */
export async function startTestApi(storeKind: StoreKind, overrides: Partial<Dependencies> = {}) {
  const database = storeKind === "postgres" ? await createTestDatabase() : null;
  const api = await openTestApi(database?.url ?? null, overrides);
  async function close() {
    await api.close();
    await database?.drop();
  }
  return { ...api, close };
}

/** Like `startTestApi`, on a database that the caller owns. */
export async function openTestApi(
  databaseUrl: string | null,
  overrides: Partial<Dependencies> = {},
) {
  const clock = { nowMs: Date.parse("2027-01-08T12:00:00Z") };
  const logLines: string[] = [];
  const server = createHttpServer({
    log: { level: "trace", stream: { write: (line) => logLines.push(line) } },
  });
  const routes = recordRoutes(server);
  const standIns = await createDevDependencies(server, {
    databaseUrl,
    printMail: false,
    getNowMs: () => clock.nowMs,
  });
  const { mailbox, identityServer } = standIns;
  const dependencies = { ...standIns.dependencies, ...overrides };
  await registerApi(server, dependencies);
  const { request } = createClient(server);

  /** A client for the session in `response`. Throws if the sign-in failed. */
  function createUser(response: { json(): unknown }) {
    const session = sessionSchema.parse(response.json());
    return { ...session, ...createClient(server, session.token) };
  }

  async function requestCode(
    route: "sign-up" | "code" | "password-reset",
    email: string,
    password = TEST_PASSWORD,
  ) {
    const response = await request("POST", `/v1/auth/${route}`, { email, password });
    const { challengeId } = response.json<{ challengeId: string }>();
    return { challengeId, code: mailbox.listMail(email)[0]?.code };
  }

  async function signUp(email = generateEmail(), password = TEST_PASSWORD) {
    const challenge = await requestCode("sign-up", email, password);
    return { ...createUser(await request("POST", "/v1/auth/confirm", challenge)), email };
  }

  /** The body of a platform sign-in, with a new nonce. */
  async function preparePlatformSignIn(options: Omit<TokenRequest, "nonce">) {
    const { nonce } = (await request("POST", "/v1/auth/nonce")).json<{ nonce: string }>();
    return {
      provider: options.provider,
      nonce,
      ...(await identityServer.issueToken({ ...options, nonce })),
    };
  }

  return {
    server,
    routes,
    dependencies,
    databaseUrl,
    clock,
    logLines,
    mailbox,
    identityServer,
    request,
    requestCode,
    createUser,
    signUp,
    preparePlatformSignIn,
    signIn: (email: string, password = TEST_PASSWORD) =>
      request("POST", "/v1/auth/sign-in", { email, password }),
    signInWithPlatform: async (options: Omit<TokenRequest, "nonce">) =>
      request("POST", "/v1/auth/platform", await preparePlatformSignIn(options)),
    close: async (): Promise<void> => server.close(),
  };
}

export type TestApi = Awaited<ReturnType<typeof openTestApi>>;
export type TestUser = ReturnType<TestApi["createUser"]>;
