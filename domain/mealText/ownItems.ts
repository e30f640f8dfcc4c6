import { createEntryContent, type EntryContent } from "../entry";
import type { Food } from "../food";
import { scaleNutrients, type Nutrients } from "../nutrients";
import {
  calculatePortionNutrients,
  findPortionError,
  getDefaultPortion,
  scalePortion,
  sumPortions,
  type Portion,
} from "../portion";

/**
 * Something of the user's that search can find. The `food` of a saved meal or a quick add is one
 * serving with their totals, so that it takes an amount like any other result.
 */
export type OwnItem = {
  kind: "food" | "savedMeal" | "quickAdd";
  name: string;
  compactName: string;
  brand: string | null;
  logCount: number;
  food: Food;
  usualPortion: Portion;
  /** The items of a saved meal. */
  portions?: Portion[];
};

/** `text` in a form that is quick to compare, whatever its case and spacing. */
export function compactText(text: string): string {
  return text.toLowerCase().replace(/[\s'’]/g, "");
}

export function createFoodItem(
  food: Food,
  logCount = 0,
  lastPortion: Portion | null = null,
): OwnItem {
  const { name, brand } = food;
  const usualPortion = lastPortion ?? getDefaultPortion(food);
  return {
    kind: "food",
    name,
    compactName: compactText(name),
    brand,
    logCount,
    food,
    usualPortion,
  };
}

function createTotalsFood(id: string, name: string, perServing: Nutrients): Food {
  return { id, name, brand: null, barcode: null, source: "custom", externalId: null, perServing };
}

export function createSavedMealItem(meal: {
  id: string;
  name: string;
  portions: Portion[];
}): OwnItem {
  const food = createTotalsFood(meal.id, meal.name, sumPortions(meal.portions));
  return { ...createFoodItem(food), kind: "savedMeal", portions: meal.portions };
}

/** One item for each name among `entries`, with the values of the first entry that has it. */
export function createQuickAddItems(entries: (EntryContent & { id: string })[]): OwnItem[] {
  const itemsByName = new Map<string, OwnItem>();
  for (const entry of entries) {
    const key = compactText(entry.nameSnapshot);
    const item = itemsByName.get(key) ?? {
      ...createFoodItem(createTotalsFood(entry.id, entry.nameSnapshot, scaleNutrients(entry, 1))),
      kind: "quickAdd",
    };
    itemsByName.set(key, { ...item, logCount: item.logCount + 1 });
  }
  return [...itemsByName.values()];
}

export function findOwnItem({ food }: Portion, ownItems: OwnItem[]): OwnItem | undefined {
  return ownItems.find((item) => item.food.id === food.id);
}

function listMealPortions(portion: Portion, item: OwnItem | null | undefined): Portion[] {
  return item?.portions?.map((part) => scalePortion(part, portion.quantity)) ?? [portion];
}

/** Why `portion` of a saved meal cannot be logged, in the user's words, or `null`. */
export function findItemError(portion: Portion, item: OwnItem | null | undefined): string | null {
  const invalidPart = listMealPortions(portion, item).find(findPortionError);
  return invalidPart ? `That is too much or too little of “${invalidPart.food.name}” to log` : null;
}

/** What logging `portion` writes: an entry for each item of a saved meal, or else one entry. */
export function listEntryContents(portion: Portion, item: OwnItem | undefined): EntryContent[] {
  return item?.kind === "quickAdd"
    ? [{ type: "quick", nameSnapshot: item.name, ...calculatePortionNutrients(portion) }]
    : listMealPortions(portion, item).map(createEntryContent);
}
