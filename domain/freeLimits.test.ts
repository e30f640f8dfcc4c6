import { expect, it } from "vitest";
import { canCreateRecord, getPaywallHeadline, getVisibleDates } from "./freeLimits";

it.each([
  ["food", 9, "free", true],
  ["food", 10, "free", false],
  ["food", 40, "free", false],
  ["food", 500, "paid", true],
  ["savedMeal", 4, "free", true],
  ["savedMeal", 5, "free", false],
  ["savedMeal", 5, "paid", true],
] as const)("canCreateRecord(%s, %i, %s) is %s", (kind, liveCount, tier, expected) => {
  expect(canCreateRecord(kind, liveCount, tier)).toBe(expected);
});

it("shows the free tier today and the 30 days before", () => {
  expect(getVisibleDates("free", "2028-03-01")).toEqual({ from: "2028-01-31", to: "2028-03-01" });
});

it("shows the paid tier every day up to today", () => {
  expect(getVisibleDates("paid", "2027-01-08")).toEqual({ from: "1970-01-01", to: "2027-01-08" });
});

it("names the limit that opened the Paywall", () => {
  expect(getPaywallHeadline("food")).toBe("Keep more than 10 custom foods");
});

it.each([[undefined], ["constructor"], [["food", "export"]]])(
  "has a general headline for %j",
  (reason) => {
    expect(getPaywallHeadline(reason)).toBe("Get more from every day you log");
  },
);
