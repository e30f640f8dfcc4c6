import { expect, test } from "vitest";
import { buildGoalProgress } from "@/test/support/goalProgress";
import { buildWidgetSnapshot } from "./widgetSnapshot";

function buildSnapshot(proteinG: number, kcal?: number, now = "2027-01-08T12:00Z") {
  const diary = buildGoalProgress("2027-01-08", proteinG, kcal);
  return buildWidgetSnapshot(diary, "Europe/Berlin", Date.parse(now));
}

test("formats today's figures", () => {
  expect(buildSnapshot(84).beforeMidnight).toEqual({
    ringValue: "84",
    ringCaption: "/ 150 g",
    proteinText: "84 / 150 g protein",
    kcalText: "816 / 2,400 kcal",
    statusText: "66 g to go",
    compactText: "84 g",
    inlineText: "84/150 g · 816 kcal",
    spokenText: "Protein: 84 of 150 grams. Calories: 816 of 2,400.",
    proteinShare: 0.56,
    kcalShare: 0.34,
    isGoalMet: false,
  });
});

test("an unmet goal never looks met", () => {
  expect(buildSnapshot(149.9).beforeMidnight).toMatchObject({
    ringValue: "149",
    statusText: "1 g to go",
    isGoalMet: false,
  });
});

test("the rings stay full past the goals", () => {
  expect(buildSnapshot(180, 3000).beforeMidnight).toMatchObject({
    statusText: "Protein goal met",
    proteinShare: 1,
    kcalShare: 1,
    isGoalMet: true,
  });
});

test("the figures after midnight are zero, with the goals kept", () => {
  expect(buildSnapshot(180).afterMidnight).toMatchObject({
    proteinText: "0 / 150 g protein",
    kcalText: "0 / 2,400 kcal",
    proteinShare: 0,
    isGoalMet: false,
  });
});

test("totals read before midnight do not count after it", () => {
  expect(buildSnapshot(84, 816, "2027-01-08T23:00Z").beforeMidnight.ringValue).toBe("0");
});

test.each([
  ["a 23-hour day", "Europe/Berlin", "2027-03-27T23:00Z", "2027-03-28T22:00Z"],
  ["a 25-hour day", "Europe/Berlin", "2027-10-30T22:00Z", "2027-10-31T23:00Z"],
  ["a day whose midnight DST skips", "America/Santiago", "2027-09-04T12:00Z", "2027-09-05T04:00Z"],
  ["a day 5:45 ahead of UTC", "Asia/Kathmandu", "2027-01-08T12:00Z", "2027-01-08T18:15Z"],
])("expires at the end of %s", (_title, timeZone, now, expected) => {
  const snapshot = buildWidgetSnapshot(
    buildGoalProgress("2027-01-08", 0),
    timeZone,
    Date.parse(now),
  );
  expect(snapshot.expiresAtMs).toBe(Date.parse(expected));
});

test("fits ActivityKit's limit of 4 KB", () => {
  expect(Buffer.byteLength(JSON.stringify(buildSnapshot(999_999.9, 9_999_999)))).toBeLessThan(4000);
});
