import { readFileSync } from "node:fs";
import Papa from "papaparse";
import { expect, test } from "vitest";
import { sumPortions } from "@/domain/portion";
import { readTypedFoods } from "./readerFixture";

/** A model-written sentence about randomly drawn FNDDS foods, with their total carbohydrate. */
type DescribedMeal = { text: string; proteinG: number; carbG: number };

const { data: meals } = Papa.parse<DescribedMeal>(
  readFileSync("test/search/describedMeals.tsv", "utf8"),
  { header: true, delimiter: "\t", dynamicTyping: true, skipEmptyLines: true },
);

test("described meals come within 3 g of protein and 7.5 g of carbohydrate", async () => {
  const hitCounts = { protein: 0, carb: 0 };
  for (const { text, proteinG, carbG } of meals) {
    const totals = sumPortions(
      (await readTypedFoods(text)).flatMap(({ choice }) => choice?.portion ?? []),
    );
    if (Math.abs(totals.proteinG - proteinG) <= 3) hitCounts.protein += 1;
    if (Math.abs(totals.carbG + (totals.fibreG ?? 0) - carbG) <= 7.5) hitCounts.carb += 1;
  }

  expect(hitCounts.protein / meals.length).toBeGreaterThan(0.91);
  expect(hitCounts.carb / meals.length).toBeGreaterThan(0.88);
});
