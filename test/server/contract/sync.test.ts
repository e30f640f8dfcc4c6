import { randomUUID } from "node:crypto";
import { setImmediate } from "node:timers/promises";
import { beforeEach, expect, it } from "vitest";
import { generateDemoDiary } from "@/dev/demoDiary";
import { seedRecords } from "@/dev/server/seedAccount";
import {
  DATABASE_EPOCH_HEADER,
  MAX_PULL_RECORDS,
  MAX_PUSH_BYTES,
  MAX_PUSH_RECORDS,
  type BootstrapResponse,
} from "@/domain/sync/protocol";
import { getRecordDate, type RecordKind } from "@/domain/sync/record";
import { MAX_PULL_BYTES } from "@/server/sync/pull";
import { pushRecords } from "@/server/sync/push";
import { expectApiError } from "../support/assertions";
import { describeOnBothStores } from "../support/contractSuite";
import {
  addFirstVersion,
  createEntryRecord,
  createSampleRecords,
  DEVICE_B,
  SAMPLE_FOOD,
} from "../support/recordFixtures";
import type { TestUser } from "../support/testApi";

describeOnBothStores("sync", (api) => {
  let user: TestUser;
  beforeEach(async () => {
    user = await api.signUp();
  });

  it("returns pushed records of every kind in commit order", async () => {
    const records = createSampleRecords();
    expect(await user.push(records)).toEqual(
      records.map(() => ({ status: "accepted", updatedAt: 1000 })),
    );
    expect(await user.pull()).toEqual({
      records,
      cursor: expect.any(String),
      hasMore: false,
      progress: 1,
      wasReset: false,
    });
  });

  it("keeps the cursor of an empty account", async () => {
    const { cursor } = await user.pull();
    expect(await user.pull(cursor)).toEqual({
      records: [],
      cursor,
      hasMore: false,
      progress: 1,
      wasReset: false,
    });
  });

  it("delivers an old record that is uploaded late", async () => {
    await user.push([createEntryRecord()]);
    const { cursor } = await user.pull();
    const oldRecord = { ...createEntryRecord(), updatedAt: 1 };
    await user.push([oldRecord]);
    expect((await user.pull(cursor)).records).toEqual([oldRecord]);
  });

  it("delivers a deletion marker", async () => {
    const record = createEntryRecord();
    await user.push([record]);
    const { cursor } = await user.pull();
    const marker = { ...record, data: null, updatedAt: 2000, deviceSequence: 2 };
    await user.push([marker]);
    expect((await user.pull(cursor)).records).toEqual([marker]);
  });

  it("answers an older write with the stored record", async () => {
    const record = createEntryRecord();
    await user.push([record]);
    const olderWrite = { ...record, data: null, deviceId: DEVICE_B, updatedAt: 999 };
    expect(await user.push([olderWrite])).toEqual([{ status: "superseded", record }]);
  });

  it("accepts a retry under its corrected time stamp, without a new commit", async () => {
    const record = { ...createEntryRecord(), updatedAt: Date.parse("2099-01-01") };
    const expected = [{ status: "accepted", updatedAt: api.clock.nowMs }];
    expect(await user.push([record])).toEqual(expected);
    const { cursor } = await user.pull();

    api.clock.nowMs += 5000;
    expect(await user.push([record])).toEqual(expected);
    expect(await user.pull(cursor)).toMatchObject({ records: [], cursor, hasMore: false });
  });

  it("keeps a newer edit over a retry from a fast clock", async () => {
    const record = { ...createEntryRecord(), updatedAt: Date.parse("2099-01-01") };
    await user.push([record]);
    api.clock.nowMs += 5000;
    const edit = { ...record, data: null, deviceId: DEVICE_B, updatedAt: api.clock.nowMs };
    await user.push([edit]);
    api.clock.nowMs += 5000;
    expect(await user.push([record])).toEqual([{ status: "superseded", record: edit }]);
  });

  it("rejects invalid records and stores the rest of the batch", async () => {
    const valid = createEntryRecord();
    const results = await user.push([
      createEntryRecord({ date: "2027-02-30" }),
      valid,
      createEntryRecord({ nameSnapshot: "a\0b" }),
      null,
    ]);
    expect(results.map((result) => result.status)).toEqual([
      "rejected",
      "accepted",
      "rejected",
      "rejected",
    ]);
    expect((await user.pull()).records).toEqual([valid]);
  });

  it("resolves two writes to one record in one batch", async () => {
    const first = createEntryRecord();
    const second = { ...first, data: null, updatedAt: 2000, deviceSequence: 2 };
    expect(await user.push([first, second])).toEqual([
      { status: "superseded", record: second },
      { status: "accepted", updatedAt: 2000 },
    ]);
  });

  it("keeps the newest of concurrent writes to one record", async () => {
    const record = createEntryRecord();
    const writes = [5, 3, 8, 12, 1, 9, 11, 2, 7, 4].map((updatedAt) => ({
      ...record,
      updatedAt,
      deviceId: randomUUID(),
    }));
    await Promise.all(writes.map((write) => user.push([write])));
    expect((await user.pull()).records).toEqual([writes[3]]);
  });

  it("skips no record when pulls interleave with concurrent pushes", async () => {
    const batches = Array.from({ length: 40 }, (_, index) =>
      Array.from({ length: index % 2 === 0 ? 50 : 1 }, () => createEntryRecord()),
    );
    let isPushing = true;
    const pushes = Promise.all(batches.map(user.push)).finally(() => (isPushing = false));

    const pulledIds: string[] = [];
    let cursor = "";
    for (let isDone = false; !isDone;) {
      // An in-memory pull never yields to the event loop, which would starve the pushes.
      await setImmediate();
      const wasPushing = isPushing;
      const page = await user.pull(cursor);
      pulledIds.push(...page.records.map((record) => record.id));
      cursor = page.cursor;
      isDone = !wasPushing && !page.hasMore;
    }
    await pushes;
    expect(pulledIds.sort()).toEqual(
      batches
        .flat()
        .map((record) => record.id)
        .sort(),
    );
  });

  it("bounds a page by its number of records", async () => {
    const markers = Array.from({ length: 2500 }, () => ({ ...createEntryRecord(), data: null }));
    await seedRecords(api.dependencies.stores, user.account.id, markers);
    const firstPage = await user.pull();
    expect([firstPage.records.length, firstPage.hasMore, firstPage.progress]).toEqual([
      MAX_PULL_RECORDS,
      true,
      0.8,
    ]);
    const lastPage = await user.pull(firstPage.cursor);
    expect([lastPage.records.length, lastPage.hasMore, lastPage.progress]).toEqual([500, false, 1]);
  });

  it("bounds a page by its bytes", async () => {
    const item = { food: { ...SAMPLE_FOOD, id: randomUUID(), name: "é".repeat(200) }, grams: 10 };
    const data = { name: "Feast", items: Array.from({ length: 50 }, () => item) };
    const meals = Array.from({ length: 50 }, () =>
      addFirstVersion({ kind: "savedMeal", id: randomUUID(), data }),
    );
    await user.push(meals);

    const firstPage = await user.pull();
    const bytesPerMeal = Buffer.byteLength(JSON.stringify(meals[0]));
    expect(firstPage.records).toHaveLength(Math.ceil(MAX_PULL_BYTES / bytesPerMeal));
    expect((await user.pull(firstPage.cursor)).records[0]).toEqual(meals[firstPage.records.length]);
  });

  it("resets every device once a cursor is ahead of the store", async () => {
    const record = createEntryRecord();
    await user.push([record]);
    const { cursor } = await user.pull();
    const resetPage = await user.pull(cursor.replace(/\d+$/, "9"));
    expect(resetPage).toMatchObject({ wasReset: true, records: [record] });
    expect((await user.pull(cursor)).wasReset).toBe(true);
    expect((await user.pull(resetPage.cursor)).wasReset).toBe(false);
  });

  it("bootstraps with the profile, goals, the latest weigh-in and the 500 latest entries", async () => {
    const diary = generateDemoDiary({
      endDate: "2027-01-31",
      dayCount: 31,
      entriesPerDay: 20,
      timeZone: "UTC",
    });
    await seedRecords(api.dependencies.stores, user.account.id, diary);
    const { records } = (await user.request("GET", "/v1/sync/bootstrap")).json<BootstrapResponse>();
    const listDates = (kind: RecordKind) =>
      records.filter((record) => record.kind === kind).map(getRecordDate);

    expect(listDates("profile")).toHaveLength(1);
    expect(listDates("goal")).toEqual(["2027-01-01"]);
    expect(listDates("weight")).toEqual(["2027-01-31"]);
    expect([listDates("entry").length, listDates("entry").at(-1)]).toEqual([500, "2027-01-07"]);
  });

  it("bootstraps with a cursor that pulls from the beginning", async () => {
    const records = createSampleRecords();
    await user.push(records);
    const { cursor } = (await user.request("GET", "/v1/sync/bootstrap")).json<BootstrapResponse>();
    expect(await user.pull(cursor)).toMatchObject({ records, wasReset: false });
  });

  it("tells an ended session the database epoch, which starts every cursor", async () => {
    const { cursor } = await user.pull();
    await user.request("POST", "/v1/auth/sign-out");
    const { headers } = await user.request("GET", "/v1/account");
    expect(headers[DATABASE_EPOCH_HEADER]).toBe(cursor.slice(0, 16));
  });

  it("refuses a batch over the record limit", async () => {
    const records = Array.from({ length: MAX_PUSH_RECORDS + 1 }, () => createEntryRecord());
    expectApiError(
      await user.request("POST", "/v1/sync/push", { records }),
      400,
      "invalid_request",
    );
  });

  it("refuses a batch over the byte limit", async () => {
    const records = ["x".repeat(MAX_PUSH_BYTES)];
    expectApiError(await user.request("POST", "/v1/sync/push", { records }), 413, "too_large");
  });

  it("refuses a push that was authenticated before the account's deletion", async () => {
    await user.request("DELETE", "/v1/account");
    await expect(
      pushRecords(api.dependencies, user.account.id, [createEntryRecord()]),
    ).rejects.toMatchObject({ code: "unauthorized" });
  });
});
