import { once } from "node:events";
import { createServer } from "node:net";
import { parseArgs } from "node:util";
import { spawnExpo } from "@/scripts/spawnExpo";
import { describeError } from "@/server/describeError";
import { getDevDatabaseUrl } from "./server/devDatabase";
import { startDevServer } from "./server/startDevServer";
import { TEST_LOGINS } from "./testLogins";

async function readFreePort(variableName: string, defaultPort: number): Promise<number> {
  const port = Number(process.env[variableName] || defaultPort);
  const probe = createServer().listen(port);
  await once(probe, "listening").catch(() => {
    throw new Error(`Port ${port} is in use: stop what uses it, or set ${variableName}.`);
  });
  await once(probe.close(), "close");
  return port;
}

async function main(): Promise<void> {
  const { values } = parseArgs({ options: { "in-memory": { type: "boolean" } } });
  const appPort = await readFreePort("APP_PORT", 8081);
  const api = await startDevServer({
    port: await readFreePort("API_PORT", 4000),
    databaseUrl: values["in-memory"] ? null : getDevDatabaseUrl(),
  });

  console.log(`\nWheypoint  http://localhost:${appPort}  (the first load takes about a minute)`);
  console.log(`API        ${api.url}`);
  for (const [tier, { email, password }] of Object.entries(TEST_LOGINS)) {
    console.log(`Test login (${tier})  ${email}  ${password}`);
  }
  console.log("Press Ctrl-C to stop.\n");

  const expo = spawnExpo(["start", "dev", "--web", "--localhost", "--port", String(appPort)], {
    stdio: ["ignore", "inherit", "inherit"],
    env: {
      BROWSER: "none",
      EXPO_NO_TYPESCRIPT_SETUP: "1",
      // Stops Expo from downloading the React Native DevTools shell.
      EXPO_UNSTABLE_HEADLESS: "1",
      EXPO_PUBLIC_DEV_API_URL: api.url,
      EXPO_PUBLIC_PRODUCTS_URL: process.env.PRODUCTS_URL ?? "",
    },
  });
  process.on("SIGINT", () => expo.kill("SIGINT"));
  process.on("SIGTERM", () => expo.kill("SIGTERM"));

  const [exitCode] = await once(expo, "exit");
  await api.close();
  process.exitCode = exitCode ?? 0;
}

main().catch((error: unknown) => {
  console.error(describeError(error));
  process.exit(1);
});
