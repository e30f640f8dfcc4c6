import { expect, it } from "vitest";
import { calculateMealAverages } from "./proteinByMeal";

it("averages each meal over all logged days", () => {
  const averages = calculateMealAverages([
    { date: "2027-01-06", proteinByMeal: { breakfast: 40, dinner: 70 } },
    { date: "2027-01-07", proteinByMeal: { dinner: 90 } },
  ]);
  expect(averages).toEqual([
    { meal: "breakfast", proteinG: 20, share: 0.2 },
    { meal: "lunch", proteinG: 0, share: 0 },
    { meal: "dinner", proteinG: 80, share: 0.8 },
    { meal: "snack", proteinG: 0, share: 0 },
  ]);
});

it("gives shares of 0 when no protein is logged", () => {
  const averages = calculateMealAverages([{ date: "2027-01-07", proteinByMeal: { snack: 0 } }]);
  expect(averages.map(({ share }) => share)).toEqual([0, 0, 0, 0]);
});
