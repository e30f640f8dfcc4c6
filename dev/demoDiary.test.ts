import { expect, it } from "vitest";
import type { RecordKind } from "@/domain/sync/record";
import { parseSyncRecord } from "@/domain/sync/recordValidation";
import { getWeekdayIndex } from "@/domain/week";
import { addFirstVersion } from "@/test/server/support/recordFixtures";
import { generateDemoDiary } from "./demoDiary";

const OPTIONS = {
  endDate: "2027-01-08",
  dayCount: 122,
  timeZone: "Europe/Berlin",
  customFoodCount: 20,
};

it("generates only valid records", () => {
  const errors = generateDemoDiary(OPTIONS).flatMap(
    (change) => parseSyncRecord(addFirstVersion(change)).error ?? [],
  );
  expect(errors).toEqual([]);
});

it("extends a diary without changing its earlier records", () => {
  const diary = generateDemoDiary(OPTIONS);
  const extendedDiary = generateDemoDiary({ ...OPTIONS, endDate: "2027-01-11", dayCount: 125 });
  expect(extendedDiary.slice(0, diary.length)).toEqual(diary);
});

it("meets the protein goal on most weekdays and less often at weekends", () => {
  const proteinByDate = new Map<string, number>();
  for (const { kind, data } of generateDemoDiary(OPTIONS)) {
    if (kind !== "entry" || !data) continue;
    proteinByDate.set(data.date, (proteinByDate.get(data.date) ?? 0) + data.proteinG);
  }
  function getHitRate(weekdayIndexes: number[]) {
    const days = [...proteinByDate].filter(([date]) =>
      weekdayIndexes.includes(getWeekdayIndex(date)),
    );
    return days.filter(([, proteinG]) => proteinG >= 160).length / days.length;
  }
  expect(getHitRate([0, 1, 2, 3, 4])).toBeGreaterThan(0.8);
  expect(getHitRate([5, 6])).toBeLessThan(0.65);
});

it("generates ten years with exact counts and distinct ids", () => {
  const diary = generateDemoDiary({
    ...OPTIONS,
    dayCount: 3650,
    entriesPerDay: 50_000 / 3650,
    customFoodCount: 500,
  });
  const countIds = (kind: RecordKind) =>
    new Set(diary.filter((change) => change.kind === kind).map((change) => change.id)).size;
  expect([countIds("entry"), countIds("weight"), countIds("food")]).toEqual([50_000, 3650, 500]);
});
