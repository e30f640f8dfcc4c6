import { expect, test } from "vitest";
import { getMealAtTime } from "./meal";

test.each([
  ["00:30", "snack"],
  ["07:00", "breakfast"],
  ["11:00", "lunch"],
  ["16:00", "snack"],
  ["19:30", "dinner"],
  ["22:00", "snack"],
])("a shortcut at %s logs into %s", (time, expected) => {
  expect(getMealAtTime(time)).toBe(expected);
});
