import type { Portion } from "../portion";
import { getHead } from "../search/terms";
import { MAX_NAME_LENGTH } from "../text";
import type { FoodChoice, TypedFood } from "./readSearchText";
import { resolveTypedPortion, type AmountSettings } from "./typedPortion";

/** What the user made of one typed food: another amount, other foods, or none. */
type RowEdit = { terms: string; amountKey: string; portions: Portion[] };

/** Edits by `MealRow.key`, which does not change when other foods are typed or deleted. */
export type RowEdits = Record<string, RowEdit>;

/** A typed food as it is shown. One that was swapped for several foods has a row for each. */
export type MealRow = TypedFood & { key: string; portionIndex: number };

const MAX_NAMED_FOOD_COUNT = 3;

function getAmountKey({ amount }: TypedFood): string {
  return amount ? [amount.quantity, amount.size, amount.unit, amount.error].join(" ") : "";
}

function listEditedChoices(
  typedFood: TypedFood,
  edit: RowEdit,
  settings: AmountSettings,
): FoodChoice[] {
  // An amount typed after the edit is newer than the edit's.
  const isRetyped = edit.portions.length === 1 && edit.amountKey !== getAmountKey(typedFood);
  return edit.portions.map((portion) => ({
    ownItem:
      portion.food.id === typedFood.choice?.portion.food.id ? typedFood.choice.ownItem : null,
    isExact: true,
    unmatchedWords: [],
    ...resolveTypedPortion(
      portion.food,
      { ...typedFood, amount: isRetyped ? typedFood.amount : null },
      settings,
      portion,
    ),
  }));
}

/** The rows of a typed meal after `edits`, and the foods that the user removed. */
export function applyRowEdits(typedFoods: TypedFood[], edits: RowEdits, settings: AmountSettings) {
  const rows: MealRow[] = [];
  const removedRows: MealRow[] = [];
  const countsByTerms = new Map<string, number>();
  for (const typedFood of typedFoods) {
    const terms = typedFood.terms.toLowerCase();
    countsByTerms.set(terms, (countsByTerms.get(terms) ?? 0) + 1);
    const row = { ...typedFood, key: `${countsByTerms.get(terms)} ${terms}`, portionIndex: 0 };
    const edit = edits[row.key];
    const choices = edit ? listEditedChoices(typedFood, edit, settings) : [typedFood.choice];
    if (choices.length === 0) removedRows.push(row);
    rows.push(...choices.map((choice, portionIndex) => ({ ...row, choice, portionIndex })));
  }
  return { rows, removedRows };
}

/** `edits` with `row` replaced by `portions`. An empty list removes the row. */
export function replaceRow(edits: RowEdits, row: MealRow, portions: Portion[]): RowEdits {
  const editedPortions = [...(edits[row.key]?.portions ?? [])];
  editedPortions.splice(row.portionIndex, 1, ...portions);
  const edit = {
    terms: row.terms.toLowerCase(),
    amountKey: getAmountKey(row),
    portions: editedPortions,
  };
  return { ...edits, [row.key]: edit };
}

/** `edits` without the removals. */
export function restoreRows(edits: RowEdits): RowEdits {
  return Object.fromEntries(Object.entries(edits).filter(([, edit]) => edit.portions.length > 0));
}

/** The portions of the rows that have a food and a usable amount. */
export function listReadyPortions(rows: MealRow[]): Portion[] {
  return rows.flatMap(({ choice }) => (choice && !choice.amountError ? choice.portion : []));
}

/** The name under which a typed meal is saved: "Egg + Toast + 2 more". */
export function suggestMealName(portions: Portion[]): string {
  const heads = [...new Set(portions.map(({ food }) => getHead(food.name)))];
  const otherCount = heads.length - MAX_NAMED_FOOD_COUNT + 1;
  const parts = otherCount > 1 ? [...heads.slice(0, -otherCount), `${otherCount} more`] : heads;
  return parts.join(" + ").slice(0, MAX_NAME_LENGTH).trim();
}
