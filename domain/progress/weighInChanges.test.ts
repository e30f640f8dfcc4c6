import { expect, it } from "vitest";
import { findContradictingWeighIn } from "./weighInChanges";

const TODAY = "2027-01-08";
const LAST_WEEK = { date: "2027-01-01", kg: 84 };

it.each([
  [48.2, LAST_WEEK],
  [79.7, LAST_WEEK],
  [79.8, null],
  [88.2, null],
  [88.3, LAST_WEEK],
])("%d kg a week after 84 kg is contradicted by %j", (kg, expected) => {
  expect(findContradictingWeighIn({ date: TODAY, kg }, [LAST_WEEK], [])).toEqual(expected);
});

it.each([
  ["2026-12-24", false],
  ["2026-12-25", true],
  ["2027-01-22", true],
  ["2027-01-23", false],
])("a weigh-in on %s is close enough to compare with: %s", (date, expected) => {
  const weighIn = findContradictingWeighIn({ date: TODAY, kg: 95 }, [{ date, kg: 82 }], []);
  expect(weighIn !== null).toBe(expected);
});

it("does not query the correction of a typo", () => {
  const typo = { date: TODAY, kg: 48.2 };
  expect(findContradictingWeighIn({ date: TODAY, kg: 84.2 }, [LAST_WEEK, typo], [typo])).toBeNull();
});

it("compares with the replaced weigh-in when there is no other", () => {
  const replaced = { date: TODAY, kg: 84.2 };
  expect(findContradictingWeighIn({ date: TODAY, kg: 48.2 }, [replaced], [replaced])).toBe(
    replaced,
  );
});
