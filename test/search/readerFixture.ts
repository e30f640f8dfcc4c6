import {
  readSearchText,
  type FoodChoice,
  type ReadOptions,
} from "@/domain/mealText/readSearchText";
import { catalog } from "./searchFixture";

const NEW_USER: ReadOptions = { region: "US", foodUnit: "g", ownItems: [] };

export function readText(text: string, options: Partial<ReadOptions> = {}) {
  return readSearchText(catalog, text, { ...NEW_USER, ...options });
}

/** Each food of a typed meal, or the first result for a single food. */
export async function readTypedFoods(text: string, options?: Partial<ReadOptions>) {
  const reading = await readText(text, options);
  if (reading.kind === "meal") return reading.typedFoods;
  if (reading.kind !== "food") return [];
  const choice: FoodChoice | null = reading.choices[0] ?? null;
  return [{ terms: reading.terms, amount: reading.amount, choice }];
}

export async function readTerms(text: string, options?: Partial<ReadOptions>): Promise<string[]> {
  return (await readTypedFoods(text, options)).map(({ terms }) => terms);
}

export async function readFirstChoice(text: string, options?: Partial<ReadOptions>) {
  return (await readTypedFoods(text, options))[0]!.choice!;
}
