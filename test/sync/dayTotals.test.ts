import { randomUUID } from "node:crypto";
import fc from "fast-check";
import { describe, expect, it, vi } from "vitest";
import { clearAccountStore } from "@/db/accountCleanup";
import type { AccountStore } from "@/db/accountStore";
import { listDayTotals } from "@/db/dayTotals";
import { applyBootstrap } from "@/db/pulledRecords";
import { listRecords } from "@/db/recordReads";
import { writeRecords } from "@/db/recordWrites";
import { readStreakEndingOn } from "@/db/streak";
import { addCalendarDays, SUPPORTED_DATES } from "@/domain/calendarDate";
import type { Entry } from "@/domain/entry";
import type { Nutrients } from "@/domain/nutrients";
import type { RecordChange } from "@/domain/sync/record";
import { addFirstVersion } from "../server/support/recordFixtures";
import { buildGoal, buildQuickEntry, createEntryChange } from "../support/records";
import { openTestStore } from "../support/sqlite";
import { DIARY_DATE } from "./support/diaryStore";

describe("the totals that triggers maintain", () => {
  const gramsArbitrary = fc.nat(10_000).map((tenths) => tenths / 10);
  const entryArbitrary = fc
    .record({
      date: fc.constantFrom("2026-12-31", "2027-01-01", "2027-01-02"),
      meal: fc.constantFrom("breakfast", "dinner"),
      kcal: fc.nat(10_000),
      proteinG: gramsArbitrary,
      carbG: gramsArbitrary,
      fatG: gramsArbitrary,
    })
    .map((fields) => buildQuickEntry(fields.date, fields));
  const changeArbitrary = fc.record({
    kind: fc.constant("entry"),
    id: fc.constantFrom(...Array.from({ length: 12 }, () => randomUUID())),
    data: fc.option(entryArbitrary),
  });

  const STORE_OPERATIONS: ((store: AccountStore, changes: RecordChange[]) => Promise<void>)[] = [
    writeRecords,
    (store, changes) =>
      applyBootstrap(store, { records: changes.map(addFirstVersion), cursor: "0" }),
    (store) => clearAccountStore(store, { keepUnsentRows: true }),
  ];

  function recomputeTotals(entries: Entry[]) {
    return [...new Set(entries.map((entry) => entry.date))].map((date) => {
      const dayEntries = entries.filter((entry) => entry.date === date);
      const sumField = (field: keyof Nutrients) =>
        Number(dayEntries.reduce((sum, entry) => sum + entry[field], 0).toFixed(1));
      const fields = ["kcal", "proteinG", "carbG", "fatG"] as const;
      return { date, ...Object.fromEntries(fields.map((field) => [field, sumField(field)])) };
    });
  }

  it("equal a recomputation after any writes, pulls and cleanups", async () => {
    const stepArbitrary = fc.tuple(fc.constantFrom(...STORE_OPERATIONS), fc.array(changeArbitrary));
    const property = fc.asyncProperty(fc.array(stepArbitrary), async (steps) => {
      const store = await openTestStore();
      for (const [applyOperation, changes] of steps) {
        await applyOperation(store, changes);
        const expected = recomputeTotals(await listRecords(store, "entry"));
        expect(await listDayTotals(store, SUPPORTED_DATES)).toEqual(expected);
      }
    });
    await fc.assert(property, { seed: 1, numRuns: 60 });
  });
});

describe("readStreakEndingOn", () => {
  /** `dayCount` logged days, of which only the one before the streak misses its goal. */
  async function openDiary(streakDays: number, dayCount: number) {
    const store = await openTestStore();
    const changes = Array.from({ length: dayCount }, (_, daysAgo) => {
      const proteinG = daysAgo === streakDays ? 149.9 : 150;
      return createEntryChange(
        buildQuickEntry(addCalendarDays(DIARY_DATE, -daysAgo), { proteinG }),
      );
    });
    await writeRecords(store, changes);
    return store;
  }

  const readStreak = (store: AccountStore) =>
    readStreakEndingOn(store, [buildGoal(DIARY_DATE)], DIARY_DATE);

  // Pages end after 64, 320 and 1,344 days.
  it.each([0, 1, 63, 64, 65, 319, 320, 321, 1345])("counts %i days", async (streakDays) => {
    expect(await readStreak(await openDiary(streakDays, streakDays + 5))).toBe(streakDays);
  });

  it("reads one page for a short streak in a long diary", async () => {
    const store = await openDiary(10, 400);
    const runQuery = vi.spyOn(store.database, "runQuery");
    await readStreak(store);
    expect(runQuery.mock.settledResults.map(({ value }) => value.length)).toEqual([64]);
  });
});
