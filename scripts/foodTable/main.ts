import { writeFileSync } from "node:fs";
import path from "node:path";
import type { FoodTableData } from "@/domain/search/foodTable";
import { buildTable } from "./buildTable";
import { readCiqualFoods } from "./ciqual";
import { readCommonFoods } from "./commonFoods";
import { readPortionRules } from "./portionRules";
import { readUsdaFoods } from "./usda";

const OUTPUT_PATH = path.join(__dirname, "../../data/foods.json");

/** Writes one food or word a line, which keeps diffs readable. */
function serializeTable(table: FoodTableData): string {
  const members = Object.entries(table).map(
    ([key, elements]) =>
      `"${key}":[\n${elements.map((element) => JSON.stringify(element)).join(",\n")}\n]`,
  );
  return `{${members.join(",")}}\n`;
}

const [sourceDirectory] = process.argv.slice(2);
if (!sourceDirectory) {
  console.error("Usage: npm run build:foods -- <directory with ciqual.csv and usda-foods.csv>");
  process.exit(2);
}

const sourceFoods = [
  ...readCiqualFoods(path.join(sourceDirectory, "ciqual.csv")),
  ...readUsdaFoods(path.join(sourceDirectory, "usda-foods.csv")),
];
const table = buildTable(sourceFoods, readCommonFoods(), readPortionRules());
writeFileSync(OUTPUT_PATH, serializeTable(table));
console.log(`Wrote ${table.rows.length} foods to ${path.relative(process.cwd(), OUTPUT_PATH)}`);
