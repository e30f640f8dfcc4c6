import { AxiosError } from "axios";
import { clearAccountStore } from "@/db/accountCleanup";
import type { PushResult } from "@/domain/sync/protocol";
import type { SyncRecord } from "@/domain/sync/record";
import type { SyncApi } from "@/services/api/syncApi";
import { createSyncEngine, type SyncStatus } from "@/services/sync/syncEngine";
import { openTestSqlDriver, openTestStore } from "../../support/sqlite";

type DeviceOptions = {
  api: SyncApi;
  createId(): string;
  getTrueTimeMs(): number;
  /** Runs before the engine reads the reply, which is lost if this takes the device offline. */
  onPushCommitted(records: SyncRecord[], results: PushResult[]): Promise<void>;
};

/** The real engine on real SQLite, with a network and a clock that the caller controls. */
export async function startSimulatedDevice(options: DeviceOptions) {
  const { api, createId, getTrueTimeMs, onPushCommitted } = options;
  const conditions = { isOnline: true, clockOffsetMs: 0 };

  async function sendRequest<Reply>(request: () => Promise<Reply>): Promise<Reply> {
    if (!conditions.isOnline) throw new AxiosError("The device is offline");
    const reply = await request();
    if (!conditions.isOnline) throw new AxiosError("The reply was lost");
    return reply;
  }

  const unreliableApi: SyncApi = {
    fetchBootstrap: (signal) => sendRequest(() => api.fetchBootstrap(signal)),
    pullPage: (cursor, signal) => sendRequest(() => api.pullPage(cursor, signal)),
    pushRecords: (records, signal) =>
      sendRequest(async () => {
        const reply = await api.pushRecords(records, signal);
        await onPushCommitted(records, reply.results);
        return reply;
      }),
  };

  async function launchApp(databaseImage?: Buffer) {
    const driver = openTestSqlDriver(databaseImage);
    const getNowMs = () => getTrueTimeMs() + conditions.clockOffsetMs;
    const store = await openTestStore({ driver, accountId: "account", createId, getNowMs });
    const engine = createSyncEngine(store, unreliableApi);
    void engine.requestSync();
    return { driver, store, engine };
  }

  let app = await launchApp();

  /** Returns the contents of the database file. */
  async function stopApp(): Promise<Buffer> {
    await app.engine.stopSync();
    const databaseImage = app.driver.connection.serialize();
    app.driver.connection.close();
    return databaseImage;
  }

  async function restartApp(): Promise<void> {
    app = await launchApp(await stopApp());
  }

  /** What a 401 and the next sign-in do to the store. */
  async function signInAgain(): Promise<void> {
    await app.engine.stopSync();
    await clearAccountStore(app.store, { keepUnsentRows: true });
    conditions.isOnline = true;
    await restartApp();
  }

  /** Requests no sync. While online, it waits through the engine's own retries. */
  function waitUntilIdle(): Promise<void> {
    const { statusStore } = app.engine;
    return new Promise((resolve) => {
      function checkStatus({ isSyncing, failure }: SyncStatus) {
        if (isSyncing || (conditions.isOnline && failure === "outage")) return;
        unsubscribe();
        resolve();
      }
      const unsubscribe = statusStore.subscribe(checkStatus);
      checkStatus(statusStore.getState());
    });
  }

  return {
    conditions,
    getStore: () => app.store,
    requestSync: () => app.engine.requestSync(),
    waitUntilIdle,
    restartApp,
    signInAgain,
    stopApp,
  };
}
