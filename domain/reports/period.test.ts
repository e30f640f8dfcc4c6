import { expect, it } from "vitest";
import { formatPeriod, getNextPeriod, getPeriod, getPreviousPeriod } from "./period";

it.each([
  ["week", "2027-01-10", "2027-01-04", "2027-01-10", "4 – 10 January"],
  ["week", "2026-12-14", "2026-12-14", "2026-12-20", "14 – 20 December 2026"],
  ["week", "2027-01-01", "2026-12-28", "2027-01-03", "28 Dec – 3 Jan"],
  ["month", "2024-02-10", "2024-02-01", "2024-02-29", "February 2024"],
  ["quarter", "2026-12-31", "2026-10-01", "2026-12-31", "October – December 2026"],
] as const)("the %s containing %s runs from %s to %s", (kind, date, from, to, label) => {
  const period = getPeriod(kind, date);
  expect(period).toEqual({ kind, from, to });
  expect(formatPeriod(period, "2027-01-08")).toBe(label);
});

it("steps between quarters across a new year", () => {
  const [earlier, later] = [getPeriod("quarter", "2026-11-15"), getPeriod("quarter", "2027-03-31")];
  expect([getPreviousPeriod(later), getNextPeriod(earlier)]).toEqual([earlier, later]);
});
