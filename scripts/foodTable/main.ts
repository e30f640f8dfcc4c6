import { writeFileSync } from "node:fs";
import path from "node:path";
import { fitValuesToWeight } from "@/domain/food";
import { readCommonFoods } from "./commonFoods";
import { createEntries } from "./entries";
import { mergeFoods } from "./mergeFoods";
import { composeRecipeFoods } from "./recipes";
import type { SourceFood } from "./sourceFood";
import { readBlsFoods } from "./sources/bls";
import { readBrandedFoods } from "./sources/branded";
import { readCiqualFoods } from "./sources/ciqual";
import { readCofidFoods } from "./sources/cofid";
import { readFnddsFoods } from "./sources/fndds";
import { readMenuStatFoods } from "./sources/menustat";
import { readSrFoods } from "./sources/srLegacy";
import { serializeTable } from "./writeTable";

const OUTPUT_PATH = path.join(__dirname, "../../data/foods.db");

/** In order of preference for the name and figures of a food that several sources have. */
const SOURCE_READERS = [
  readFnddsFoods,
  readCofidFoods,
  readCiqualFoods,
  readSrFoods,
  readBlsFoods,
  readBrandedFoods,
  readMenuStatFoods,
];

/** Trims figures that rounding took just past what 100 g can hold, and drops impossible ones. */
function fitNutrients(food: SourceFood): SourceFood[] {
  const nutrients =
    food.source === "menustat" ? food.nutrients : fitValuesToWeight(food.nutrients, 100);
  return nutrients ? [{ ...food, nutrients }] : [];
}

const [sourceDirectory] = process.argv.slice(2);
if (!sourceDirectory) {
  console.error("Usage: npm run build:foods -- <directory with the sources' CSV files>");
  process.exit(2);
}

const sourceFoods = SOURCE_READERS.flatMap((readFoods) => readFoods(sourceDirectory)).flatMap(
  fitNutrients,
);
const entries = createEntries(
  mergeFoods([...sourceFoods, ...composeRecipeFoods(sourceFoods)], readCommonFoods()),
);
writeFileSync(OUTPUT_PATH, serializeTable(entries));
const foodCount = entries.filter(({ labels }) => labels.length > 0).length;
console.log(`Wrote ${foodCount} foods to ${path.relative(process.cwd(), OUTPUT_PATH)}`);
