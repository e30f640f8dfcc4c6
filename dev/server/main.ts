import { parseArgs } from "node:util";
import closeWithGrace from "close-with-grace";
import { describeError } from "@/server/describeError";
import { TEST_LOGINS } from "../testLogins";
import { getDevDatabaseUrl } from "./devDatabase";
import { startDevServer } from "./startDevServer";

async function main(): Promise<void> {
  const { values } = parseArgs({ options: { "in-memory": { type: "boolean" } } });
  const databaseUrl = values["in-memory"] ? null : getDevDatabaseUrl();
  const server = await startDevServer({ port: Number(process.env.API_PORT || 4000), databaseUrl });

  closeWithGrace(async ({ err }) => {
    if (err) console.error(err);
    await server.close();
  });
  console.log(`API: ${server.url} (${databaseUrl ? "PostgreSQL" : "in memory"})`);
  for (const [tier, { email, password }] of Object.entries(TEST_LOGINS)) {
    console.log(`Test login (${tier}): ${email} / ${password}`);
  }
}

main().catch((error: unknown) => {
  console.error(describeError(error));
  process.exit(1);
});
