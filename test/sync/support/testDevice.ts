import { AxiosError } from "axios";
import type { AccountStore } from "@/db/accountStore";
import type { SyncApi } from "@/services/api/syncApi";
import { openTestStore } from "../../support/sqlite";
import { readDiary, writeEntry } from "./diaryStore";
import { syncOnce } from "./httpSyncApi";

export type TestDevice = ReturnType<typeof createTestDevice>;

function createTestDevice(store: AccountStore, api: SyncApi) {
  const runSync = (overrides: Partial<SyncApi> = {}) =>
    syncOnce({ store, api: { ...api, ...overrides } });

  return {
    store,
    api,
    runSync,
    writeEntry: (name: string, id?: string) => writeEntry(store, name, id),
    readDiary: () => readDiary(store),

    /** Runs `callback` after the server has committed the first push, before its reply arrives. */
    runSyncInterruptedBy(callback: () => Promise<unknown>) {
      let pushCount = 0;
      return runSync({
        async pushRecords(records, signal) {
          const reply = await api.pushRecords(records, signal);
          pushCount += 1;
          if (pushCount === 1) await callback();
          return reply;
        },
      });
    },

    /** Blanks the name of each entry called `invalidName` in transit, so the server rejects it. */
    runSyncRejecting(invalidName: string, onPush?: () => Promise<unknown>) {
      return runSync({
        async pushRecords(records, signal) {
          const json = JSON.stringify(records);
          if (json.includes(invalidName)) await onPush?.();
          return api.pushRecords(JSON.parse(json.replaceAll(invalidName, "")), signal);
        },
      });
    },
  };
}

/** A device that syncs only when the test says so. */
export async function openTestDevice(api: SyncApi, getNowMs: () => number): Promise<TestDevice> {
  return createTestDevice(await openTestStore({ getNowMs }), api);
}

export function dropConnection(): Promise<never> {
  return Promise.reject(new AxiosError("Connection dropped"));
}

export async function syncInOrder(...devices: TestDevice[]): Promise<void> {
  for (const device of devices) await device.runSync();
}
