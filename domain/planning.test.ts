import { expect, test } from "vitest";
import { buildQuickEntry } from "@/test/support/records";
import { copyEntries, getLoggableDates, listCopyDates } from "./planning";

const TODAY = "2027-01-08";
const FREE_DATES = getLoggableDates("free", TODAY);
const breakfast = buildQuickEntry(TODAY, { meal: "breakfast" });
const lunch = buildQuickEntry(TODAY, { meal: "lunch" });

test("the free tier logs from 30 days back to 7 days ahead", () => {
  expect(FREE_DATES).toEqual({ from: "2026-12-09", to: "2027-01-15" });
});

test("the first page of copy dates is today and the 7 days ahead", () => {
  const dates = listCopyDates(FREE_DATES, 0);

  expect([dates[0], dates.at(-1), dates.length]).toEqual([TODAY, "2027-01-15", 8]);
});

test("copy dates end with the tier's history", () => {
  expect(listCopyDates(FREE_DATES, 4)[0]).toBe("2026-12-09");
  expect(listCopyDates(FREE_DATES, 5)).toEqual([]);
});

test("a meal is copied to the chosen meal of each day", () => {
  expect(copyEntries([lunch], ["2027-01-09", "2027-01-10"], "dinner")).toEqual([
    { ...lunch, date: "2027-01-09", meal: "dinner" },
    { ...lunch, date: "2027-01-10", meal: "dinner" },
  ]);
});

test("a copied day keeps its meals", () => {
  const copies = copyEntries([breakfast, lunch], ["2027-01-09"]);

  expect(copies.map(({ meal }) => meal)).toEqual(["breakfast", "lunch"]);
});

test("a meal is not copied onto itself", () => {
  expect(copyEntries([lunch], [TODAY], "lunch")).toEqual([]);
});
