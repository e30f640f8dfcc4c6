import { afterAll } from "vitest";
import type { Account } from "@/domain/account";
import { startSession } from "@/server/sessions/sessions";
import { generateEmail, startTestApi, type StoreKind } from "../../server/support/testApi";
import { createHttpSyncApi } from "./httpSyncApi";
import { openTestDevice, type TestDevice } from "./testDevice";

/** The real routes on a loopback port. They close after the enclosing suite. */
export async function startSyncServer(storeKind: StoreKind) {
  const testApi = await startTestApi(storeKind);
  afterAll(testApi.close);
  const { server, dependencies, clock, databaseUrl } = testApi;
  const url = await server.listen({ host: "127.0.0.1", port: 0 });

  /** A new session, of a new account unless `existingAccount` is given. */
  async function createSession(existingAccount?: Account) {
    const email = existingAccount?.email ?? generateEmail();
    const account = await dependencies.stores.accounts.findOrCreate(email, null);
    const session = await startSession(dependencies, account);
    return { ...session, api: createHttpSyncApi(url, session.token) };
  }

  /** Two devices of a new account, on the server's clock, that have synced once. */
  async function openDevicePair(): Promise<[TestDevice, TestDevice]> {
    const { api } = await createSession();
    async function openSyncedDevice() {
      const device = await openTestDevice(api, () => clock.nowMs);
      await device.runSync();
      return device;
    }
    return [await openSyncedDevice(), await openSyncedDevice()];
  }

  return { url, clock, databaseUrl, createSession, openDevicePair };
}
