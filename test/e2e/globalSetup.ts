import { startAppStack } from "../support/appStack";

/** With `E2E_APP_URL`, `E2E_API_URL` and `E2E_DATABASE_URL` set, tests use a running `npm run dev`. */
export default async function setUpAppStack() {
  if (process.env.E2E_APP_URL) return undefined;
  const { appUrl, databaseUrl, close } = await startAppStack();
  Object.assign(process.env, {
    E2E_APP_URL: appUrl,
    E2E_API_URL: appUrl,
    E2E_DATABASE_URL: databaseUrl,
  });
  return close;
}
