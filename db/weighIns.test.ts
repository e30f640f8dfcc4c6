import { describe, expect, it } from "vitest";
import { listDates } from "@/domain/calendarDate";
import { calculateTrendPoints, selectPoints } from "@/domain/progress/weightTrend";
import { createWeighInChange } from "@/domain/sync/recordChanges";
import type { WeighIn } from "@/domain/weighIn";
import { openTestStore } from "@/test/support/sqlite";
import { writeRecords } from "./recordWrites";
import { listTrendWeighIns, revertWeighIns } from "./weighIns";

const DATES = { from: "2027-01-01", to: "2027-01-08" };

async function storeAndList(weighIns: WeighIn[]): Promise<WeighIn[]> {
  const store = await openTestStore();
  await writeRecords(store, weighIns.map(createWeighInChange).reverse());
  return listTrendWeighIns(store, DATES);
}

it("gives the trend of ten years from the range and its warm-up alone", async () => {
  const weighIns = listDates({ from: "2017-01-01", to: DATES.to }).map((date, index) => ({
    date,
    kg: 30 + ((index * 37) % 270),
  }));
  const listedWeighIns = await storeAndList(weighIns);
  const [actual, expected] = [listedWeighIns, weighIns].map(
    (source) => selectPoints(calculateTrendPoints(source, DATES.to), DATES)[0]!.kg,
  );
  expect(listedWeighIns).toHaveLength(208);
  expect(actual).toBeCloseTo(expected!, 6);
});

it("includes the last weigh-in before a gap longer than the warm-up", async () => {
  const weighIns = [
    { date: "2019-01-01", kg: 100 },
    { date: "2020-01-01", kg: 95 },
    { date: "2027-01-05", kg: 80 },
    { date: "2027-01-09", kg: 79 },
  ];
  expect(await storeAndList(weighIns)).toEqual(weighIns.slice(1, 3));
});

describe("undoing a deletion", () => {
  const deleted = { date: DATES.to, kg: 84 };

  async function openStoreAfterDeletion() {
    const store = await openTestStore();
    await writeRecords(store, [createWeighInChange(deleted)]);
    await writeRecords(store, [{ ...createWeighInChange(deleted), data: null }]);
    return store;
  }

  it("restores the weigh-in", async () => {
    const store = await openStoreAfterDeletion();
    await revertWeighIns(store, [deleted], []);
    expect(await listTrendWeighIns(store, DATES)).toEqual([deleted]);
  });

  it("keeps a newer weigh-in of the same day", async () => {
    const store = await openStoreAfterDeletion();
    const newer = { ...deleted, kg: 83.5 };
    await writeRecords(store, [createWeighInChange(newer)]);
    await revertWeighIns(store, [deleted], []);
    expect(await listTrendWeighIns(store, DATES)).toEqual([newer]);
  });
});
