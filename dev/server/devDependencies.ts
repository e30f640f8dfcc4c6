import { openDatabase } from "@/server/database/connection";
import { migrateDatabase } from "@/server/database/migrate";
import { createPostgresStores } from "@/server/database/postgresStores";
import type { Dependencies, Stores } from "@/server/dependencies";
import type { HttpServer } from "@/server/http/httpServer";
import {
  ACTIVE_REQUEST_LIMIT,
  CONCURRENT_REQUEST_LIMIT,
  DEFAULT_RATE_LIMIT_RULES,
  type RateLimitRules,
} from "@/server/rateLimits/rateLimitRules";
import type { Revocation, RevocationLog } from "@/server/revocations/revocationLog";
import { createDevAppStore } from "./devAppStore";
import { createDatabaseIfMissing } from "./devDatabase";
import { startIdentityServer } from "./identityServer";
import { createMailbox } from "./mailbox";
import { createMemoryStores } from "./memory/memoryStores";

/** In-memory stores if `databaseUrl` is `null`. PostgreSQL connections close with `server`. */
async function openDevStores(server: HttpServer, databaseUrl: string | null): Promise<Stores> {
  if (databaseUrl === null) return createMemoryStores();

  await createDatabaseIfMissing(databaseUrl);
  await migrateDatabase(databaseUrl);
  const database = openDatabase(databaseUrl, (error) =>
    server.log.warn({ err: error }, "A database connection was lost"),
  );
  server.addHook("onClose", () => database.$client.end());
  return createPostgresStores(database);
}

const RATE_LIMIT_MULTIPLIER = 1000;

type DevDependencyOptions = {
  databaseUrl: string | null;
  printMail: boolean;
  getNowMs: () => number;
};

function createRelaxedRateLimitRules(): RateLimitRules {
  const rules = structuredClone(DEFAULT_RATE_LIMIT_RULES);
  for (const rule of Object.values(rules)) rule.limit *= RATE_LIMIT_MULTIPLIER;
  return rules;
}

function createMemoryRevocationLog(): RevocationLog {
  const revocations: Revocation[] = [];
  return {
    async appendRevocations(newRevocations) {
      revocations.push(...newRevocations);
    },
    listRevocations: async () => revocations,
  };
}

/** The stores and stand-ins behind the dev server and the API tests. They close with `server`. */
export async function createDevDependencies(
  server: HttpServer,
  { databaseUrl, printMail, getNowMs }: DevDependencyOptions,
) {
  const stores = await openDevStores(server, databaseUrl);
  const mailbox = createMailbox({ printMail });
  const appStore = createDevAppStore(stores.purchases, getNowMs);
  const identityServer = await startIdentityServer(getNowMs);
  server.addHook("onClose", () => identityServer.close());

  const dependencies: Dependencies = {
    stores,
    revocationLog: createMemoryRevocationLog(),
    mailer: mailbox,
    identityProviders: identityServer.identityProviders,
    appleTokenClient: identityServer.appleTokenClient,
    billingClients: new Map([["dev", appStore.client]]),
    rateLimitRules: createRelaxedRateLimitRules(),
    concurrentRequestLimit: CONCURRENT_REQUEST_LIMIT * RATE_LIMIT_MULTIPLIER,
    activeRequestLimit: ACTIVE_REQUEST_LIMIT * RATE_LIMIT_MULTIPLIER,
    operator: {
      name: "Wheypoint development server",
      postalAddress: "this computer",
      email: "operator@wheypoint.test",
    },
    secret: "wheypoint-development-secret",
    getNowMs,
  };
  return { dependencies, mailbox, identityServer, appStore };
}
