import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from "@playwright/test";
import { openDatabase } from "@/server/database/connection";
import { createPostgresStores } from "@/server/database/postgresStores";
import type { Stores } from "@/server/dependencies";
import { signIn } from "../support/appActions";
import { seedAccount, type AccountOptions, type SeededAccount } from "../support/seededAccount";

const LOOPBACK_HOSTS = ["127.0.0.1", "localhost"];

/** What Chromium itself logs for a failed request or a 4xx reply. */
const NETWORK_ERROR_LOG = /^Failed to load resource/;

type TestFixtures = {
  /** Set with `test.use` where a test makes requests fail on purpose. */
  allowsNetworkErrors: boolean;
  watchContext(context: BrowserContext): void;
  /** Seeds an onboarded account and signs `page` in to it. */
  signInToNewAccount(options?: AccountOptions): Promise<SeededAccount>;
  /** A page in a browser context of its own, with an empty local store. */
  openOtherDevice(options?: BrowserContextOptions): Promise<Page>;
  /** The code in the newest mail to `email`. */
  readMailedCode(email: string): Promise<string>;
};

export const test = base.extend<TestFixtures, { stores: Stores }>({
  allowsNetworkErrors: [false, { option: true }],

  baseURL: ({}, provide) => provide(process.env.E2E_APP_URL),

  stores: [
    async ({}, provide) => {
      const database = openDatabase(process.env.E2E_DATABASE_URL!, console.error);
      await provide(createPostgresStores(database));
      await database.$client.end();
    },
    { scope: "worker" },
  ],

  // Fails the test on any console error, uncaught exception or request to an outside host.
  watchContext: async ({ allowsNetworkErrors }, provide) => {
    const faults: string[] = [];
    await provide((context) => {
      context.on("weberror", (webError) => faults.push(`Uncaught: ${webError.error().stack}`));
      context.on("console", (message) => {
        const isAllowed = allowsNetworkErrors && NETWORK_ERROR_LOG.test(message.text());
        if (message.type() === "error" && !isAllowed)
          faults.push(`Console: ${message.text()} ${message.location().url}`);
      });
      context.on("request", (request) => {
        const { protocol, hostname } = new URL(request.url());
        if (protocol.startsWith("http") && !LOOPBACK_HOSTS.includes(hostname))
          faults.push(`Outside request: ${request.url()}`);
      });
    });
    expect(faults).toEqual([]);
  },

  context: async ({ context, watchContext }, provide) => {
    watchContext(context);
    await provide(context);
  },

  signInToNewAccount: ({ page, stores }, provide) =>
    provide(async (options) => {
      const account = await seedAccount(stores, options);
      await signIn(page, account);
      return account;
    }),

  openOtherDevice: async ({ browser, watchContext }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async (options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      watchContext(context);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  readMailedCode: ({ request }, provide) =>
    provide(async (email) => {
      const response = await request.get(`${process.env.E2E_API_URL}/dev/mail`, {
        params: { to: email },
      });
      const [newestMail] = await response.json();
      return newestMail.code;
    }),
});

export { expect };
