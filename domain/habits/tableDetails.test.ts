import { expect, test } from "vitest";
import { openFoodCatalog } from "@/test/support/foodCatalog";
import { buildWeighedEntry, getTableFood } from "@/test/support/records";
import type { WeighedFood } from "../food";
import { addTableDetails, listFoodsWithoutDetails } from "./tableDetails";

const almonds = getTableFood("Almonds");
const { category, measures, fibre100, ...firstReleaseAlmonds } = { ...almonds, protein100: 19 };

function buildEntry(food: WeighedFood) {
  return buildWeighedEntry({ date: "2027-01-08", meal: "snack" }, { food, grams: 30 });
}

test("a food logged by release 1.0.0 gains the table's details and keeps its figures", async () => {
  const [food] = listFoodsWithoutDetails([buildEntry(firstReleaseAlmonds)]);

  expect(await addTableDetails(food, openFoodCatalog(), "EU")).toMatchObject({
    category,
    measures,
    fibre100,
    protein100: 19,
  });
});

test("a food whose latest entry has details needs no look-up", () => {
  expect(listFoodsWithoutDetails([almonds, firstReleaseAlmonds].map(buildEntry))).toEqual([]);
});
