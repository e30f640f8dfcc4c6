import { beforeAll, beforeEach, describe, expect, it } from "vitest";
import { seedRecords } from "@/dev/server/seedAccount";
import { MAX_PUSH_BYTES, MAX_PUSH_RECORDS } from "@/domain/sync/protocol";
import type { SyncRecord } from "@/domain/sync/record";
import { MAX_READ_BYTES } from "@/server/sync/recordStore";
import { expectApiError } from "./support/assertions";
import { fillAccountStorage, queryDatabase } from "./support/databaseInspection";
import { createEntryRecord, createLargeMeal, DEVICE_B } from "./support/recordFixtures";
import { startTestApi, type TestApi, type TestUser } from "./support/testApi";

let api: TestApi;
let user: TestUser;

beforeAll(async () => {
  api = await startTestApi("postgres");
  return api.close;
});

beforeEach(async () => {
  user = await api.signUp();
});

function createDeletion(record: SyncRecord, updatedAt: number) {
  return { ...record, data: null, updatedAt, deviceId: DEVICE_B };
}

function sendPush(payload: string) {
  const headers = { ...user.headers, "content-type": "application/json" };
  return api.server.inject({ method: "POST", url: "/v1/sync/push", headers, payload });
}

describe("a push of 2 MiB of empty objects", () => {
  const payload = `{"records":[{"extra":[${"{},".repeat(MAX_PUSH_BYTES / 3 - 20)}{}]}]}`;

  it("is refused", async () => {
    expectApiError(await sendPush(payload), 413, "too_large");
  });

  it("is refused 32 times at once", async () => {
    const responses = await Promise.all(Array.from({ length: 32 }, () => sendPush(payload)));
    expect(responses.every(({ statusCode }) => [413, 429].includes(statusCode))).toBe(true);
  });
});

it("counts no punctuation inside a string as a value", async () => {
  const payload = JSON.stringify({ records: ['\\"{[,'.repeat(250_000)] });
  expect((await sendPush(payload)).statusCode).toBe(200);
});

it("stops validating a push after thousands of invalid values", async () => {
  const data = { name: "Meal", items: Array.from({ length: 50 }, () => ({ food: {} })) };
  const results = await user.push(
    Array.from({ length: 100 }, () => ({ ...createLargeMeal(), data })),
  );
  expect(results.at(-1)).toMatchObject({ status: "rejected", code: "send_again" });
});

describe("500 stale deletions of one large meal", () => {
  async function pushStaleDeletions() {
    const meal = createLargeMeal();
    await user.push([meal]);
    return user.push(Array.from({ length: MAX_PUSH_RECORDS }, () => createDeletion(meal, 1)));
  }

  it("get a bounded reply", async () => {
    const replyBytes = Buffer.byteLength(JSON.stringify(await pushStaleDeletions()));
    expect(replyBytes).toBeLessThan(1.1 * MAX_PUSH_BYTES);
  });

  it("are answered with the meal first, and then asked to be sent again", async () => {
    const results = await pushStaleDeletions();
    expect([results[0], results[499]]).toMatchObject([
      { status: "superseded" },
      { status: "rejected", code: "send_again" },
    ]);
  });
});

describe("more large meals than one read holds", () => {
  const meals = Array.from({ length: 70 }, createLargeMeal);
  beforeEach(() => seedRecords(api.dependencies.stores, user.account.id, meals));

  it("can be deleted in one push", async () => {
    const results = await user.push(meals.map((meal) => createDeletion(meal, 2000)));
    expect(results).toEqual(meals.map(() => ({ status: "accepted", updatedAt: 2000 })));
  });

  it("are each listed once, on pages within the byte limit", async () => {
    const listedIds: string[] = [];
    for (let query: string | null = ""; query !== null;) {
      const response = await user.request("GET", `/v1/saved-meals${query}`);
      expect(response.rawPayload.length).toBeLessThan(MAX_READ_BYTES + 1000);
      const { records, nextPage } = response.json();
      listedIds.push(...records.map(({ id }: SyncRecord) => id));
      query = nextPage && `?page=${nextPage}`;
    }
    expect(listedIds).toEqual(meals.map(({ id }) => id).sort());
  });
});

describe("an account's storage", () => {
  it("is the size of its records after concurrent writes, retries and deletions", async () => {
    const records = [createLargeMeal(), createEntryRecord(), createEntryRecord()];
    const batches = [records, records, [createDeletion(records[0]!, 2000)], [createEntryRecord()]];
    await Promise.all(batches.map(user.push));
    const [sizes] = await queryDatabase(
      api.databaseUrl!,
      `select stored_bytes as counted,
         (select sum(octet_length(record::text)) from records where account_id = accounts.id) as actual
       from accounts where id = '${user.account.id}'`,
    );
    expect(sizes.counted).toBe(sizes.actual);
  });

  it("takes no new record once it is full, and says why", async () => {
    await fillAccountStorage(api.databaseUrl!, user.account.id);
    expect(await user.push([createEntryRecord()])).toEqual([
      {
        status: "rejected",
        code: "storage_full",
        reason: expect.stringContaining("storage is full"),
      },
    ]);
  });

  it("takes a retry and a deletion, but no longer name, once it is full", async () => {
    const [retried, deleted, renamed] = [
      createEntryRecord(),
      createEntryRecord(),
      createEntryRecord(),
    ];
    await user.push([retried, deleted, renamed]);
    await fillAccountStorage(api.databaseUrl!, user.account.id);
    const results = await user.push([
      retried,
      {
        ...createDeletion(renamed, 2000),
        data: { ...renamed.data, nameSnapshot: "A longer name" },
      },
      createDeletion(deleted, 2000),
    ]);
    expect(results.map(({ status }) => status)).toEqual(["accepted", "rejected", "accepted"]);
  });
});
