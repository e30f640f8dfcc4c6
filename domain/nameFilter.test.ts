import { expect, test } from "vitest";
import { filterByName, sortByName } from "./nameFilter";

const FOODS = [{ name: "Crème bar", brand: "Ironleaf" }, { name: "Shake 10" }, { name: "shake 2" }];

test.each(["CREME", " iron  bar", "bars", "rème"])("%j finds one food", (filterText) => {
  expect(filterByName(FOODS, filterText)).toEqual([FOODS[0]]);
});

test("names sort by number and regardless of case", () => {
  expect(sortByName(FOODS).map(({ name }) => name)).toEqual(["Crème bar", "shake 2", "Shake 10"]);
});
