import { readFileSync } from "node:fs";
import { z } from "zod";
import {
  readSearchText,
  type FoodChoice,
  type TextReading,
} from "@/domain/mealText/readSearchText";
import { calculateKnownNutrients } from "@/domain/portion";
import { resolveRegion } from "@/domain/search/region";
import { openFoodCatalog } from "@/test/support/foodCatalog";

const searchesSchema = z.array(z.object({ text: z.string(), region: z.string().nullish() }));

/** The first row, or each row of a typed meal. A part that was not found is `null`. */
function listShownChoices(reading: TextReading): (FoodChoice | null)[] {
  if (reading.kind === "meal") return reading.typedFoods.map(({ choice }) => choice);
  return reading.kind === "food" ? reading.choices.slice(0, 1) : [];
}

function describeChoice({ portion }: FoodChoice) {
  const { name, brand } = portion.food;
  const { kcal, proteinG, carbG = null, fibreG = null } = calculateKnownNutrients(portion);
  return { name, brand, grams: portion.grams, kcal, proteinG, carbG, fibreG };
}

async function main(path: string | undefined) {
  if (!path) throw new Error("Usage: npm run check:search -- FILE");
  const searches = searchesSchema.parse(JSON.parse(readFileSync(path, "utf8")));
  const catalog = openFoodCatalog();
  const newUser = { ownItems: [], foodUnit: "g" as const };
  for (const { text, region } of searches) {
    const options = { ...newUser, region: resolveRegion(region ?? "US") };
    const choices = listShownChoices(await readSearchText(catalog, text, options));
    const isExact =
      choices.length > 0 && choices.every((choice) => choice?.isExact && !choice.amountError);
    const foods = choices.flatMap((choice) => (choice ? describeChoice(choice) : []));
    console.log(JSON.stringify({ text, isExact, foods }));
  }
}

main(process.argv[2]).catch((error: unknown) => {
  console.error(error instanceof z.ZodError ? z.prettifyError(error) : String(error));
  process.exitCode = 1;
});
