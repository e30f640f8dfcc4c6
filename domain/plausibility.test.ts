import { expect, test } from "vitest";
import { hasTooFewKcal } from "./plausibility";

test.each([
  [{ proteinG: 300, kcal: 30 }, true],
  [{ fatG: 20, kcal: 0 }, true],
  [{ proteinG: 30, kcal: 110 }, false],
  [{ proteinG: 30, kcal: 900 }, false],
  [{ proteinG: 5, carbG: 40, fibreG: 35, kcal: 60 }, false],
])("%j has too few calories: %s", (values, expected) => {
  expect(hasTooFewKcal(values)).toBe(expected);
});
