import { execFile } from "node:child_process";
import { randomUUID } from "node:crypto";
import { rename } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";
import packageJson from "@/package.json";
import { openDatabase } from "@/server/database/connection";
import { createPostgresStores } from "@/server/database/postgresStores";
import type { Stores } from "@/server/dependencies";
import { startSession } from "@/server/sessions/sessions";
import { spawnNodeServer, type NodeProcess } from "./nodeProcess";
import { generateEmail } from "./testApi";

const SERVER_DIRECTORY = path.join(__dirname, "../../../server");
const BUNDLE_PATH = path.join(SERVER_DIRECTORY, "dist/main.mjs");
const NODE_FLAGS = packageJson.scripts["server:start"].match(/--\S+/g) ?? [];

/** Every required setting except `DATABASE_URL`. Override `SMTP_URL` before sending mail. */
export const REQUIRED_SETTINGS = {
  SERVER_SECRET: "a-test-secret-of-at-least-32-characters",
  SMTP_URL: "smtp://127.0.0.1:4199",
  MAIL_FROM: "codes@wheypoint.test",
  OPERATOR_NAME: "Test Operator",
  OPERATOR_ADDRESS: "1 Test Street, Frankfurt",
  OPERATOR_EMAIL: "operator@wheypoint.test",
};

let bundleBuild: Promise<void> | undefined;

/** Replaces the bundle atomically, because test files build and run it in parallel. */
async function buildBundle(): Promise<void> {
  const temporaryPath = `${BUNDLE_PATH}.${randomUUID()}`;
  const args = ["run", "build", "--", `--outfile=${temporaryPath}`];
  await promisify(execFile)("npm", args, { cwd: SERVER_DIRECTORY });
  await rename(temporaryPath, BUNDLE_PATH);
}

/** Builds the production bundle, and runs it on a free port unless `settings` has `API_PORT`. */
export async function startProductionServer(
  databaseUrl: string,
  settings: Record<string, string> = {},
  { command, args } = { command: process.execPath, args: [...NODE_FLAGS, BUNDLE_PATH] },
): Promise<NodeProcess> {
  await (bundleBuild ??= buildBundle());
  const allSettings = {
    ...REQUIRED_SETTINGS,
    DATABASE_URL: databaseUrl,
    REVOCATION_LOG_DIRECTORY: path.join(tmpdir(), "wheypoint-test-revocations"),
    API_HOST: "127.0.0.1",
    API_PORT: "0",
    ...settings,
  };
  return spawnNodeServer(args, allSettings, command);
}

/** Gives `operation` direct access to a migrated database, to prepare or inspect its state. */
export async function withStores<Result>(
  databaseUrl: string,
  operation: (stores: Stores) => Promise<Result>,
): Promise<Result> {
  const database = openDatabase(databaseUrl, console.error);
  try {
    return await operation(createPostgresStores(database));
  } finally {
    await database.$client.end();
  }
}

/** Creates an account and a session without mail. */
export async function createSignedInAccount(stores: Stores) {
  const account = await stores.accounts.findOrCreate(generateEmail(), null);
  const session = await startSession({ stores, getNowMs: Date.now }, account);
  return { ...session, headers: { authorization: `Bearer ${session.token}` } };
}
