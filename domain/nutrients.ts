import { formatNumber, roundHalfUp } from "./numbers";

/**
 * Every nutrient, in display order. The types, schemas, sums and form fields derive from it.
 *
 * - `required`: every food states it.
 * - `nullable`: a food holds `null` when it is unknown, and it then counts as 0.
 * - `optional`: absent when unknown, from totals too. Older records lack it, so a new nutrient
 *   must be optional.
 */
export const NUTRIENTS = {
  proteinG: { per100gKey: "protein100", label: "Protein", unit: "g", presence: "required" },
  kcal: { per100gKey: "kcal100", label: "Calories", unit: "kcal", presence: "required" },
  carbG: { per100gKey: "carb100", label: "Carbs", unit: "g", presence: "nullable" },
  fatG: { per100gKey: "fat100", label: "Fat", unit: "g", presence: "nullable" },
  fibreG: { per100gKey: "fibre100", label: "Fibre", unit: "g", presence: "optional" },
} as const;

type NutrientTable = typeof NUTRIENTS;
export type NutrientKey = keyof NutrientTable;

export const NUTRIENT_KEYS = Object.keys(NUTRIENTS) as NutrientKey[];

type KeyWithPresence<Presence> = {
  [Key in NutrientKey]: NutrientTable[Key]["presence"] extends Presence ? Key : never;
}[NutrientKey];

/** The totals of a portion, an entry or a day. */
export type Nutrients = Record<KeyWithPresence<"required" | "nullable">, number> &
  Partial<Record<KeyWithPresence<"optional">, number>>;

/** A food's values for 100 g or for one serving. `null` or absent means unknown. */
export type FoodNutrients = Record<KeyWithPresence<"required">, number> &
  Record<KeyWithPresence<"nullable">, number | null> &
  Partial<Record<KeyWithPresence<"optional">, number | null>>;

/** `FoodNutrients` under the names that a food with a weight stores them by. */
export type NutrientsPer100g = {
  [Key in keyof FoodNutrients as NutrientTable[Key]["per100gKey"]]: FoodNutrients[Key];
};

/** Values of which any may be unknown, such as those of a half-filled form. */
export type PartialNutrients = Partial<Record<NutrientKey, number | null>>;

export const KCAL_PER_GRAM = { protein: 4, carb: 4, fat: 9 } as const;

const DECIMAL_PLACES = { g: 1, kcal: 0 };

export function mapNutrients<Value>(
  getValue: (key: NutrientKey) => Value,
): Record<NutrientKey, Value> {
  const values = {} as Record<NutrientKey, Value>;
  for (const key of NUTRIENT_KEYS) values[key] = getValue(key);
  return values;
}

export function getNutrientsPer100g(food: NutrientsPer100g): FoodNutrients {
  return mapNutrients((key) => food[NUTRIENTS[key].per100gKey] ?? null) as FoodNutrients;
}

/** The fields of a food whose `grams` hold `values`. Eight decimals convert back unchanged. */
export function convertToPer100g(values: FoodNutrients, grams: number): NutrientsPer100g {
  const fields: Record<string, number | null> = {};
  for (const key of NUTRIENT_KEYS) {
    const { per100gKey, presence } = NUTRIENTS[key];
    const value = values[key] ?? null;
    if (value !== null) fields[per100gKey] = roundHalfUp((value * 100) / grams, 8);
    else if (presence !== "optional") fields[per100gKey] = null;
  }
  return fields as NutrientsPer100g;
}

/** Rounds to 0.1 g or 1 kcal. */
export function roundNutrient(key: NutrientKey, value: number): number {
  return roundHalfUp(value, DECIMAL_PLACES[NUTRIENTS[key].unit]);
}

/** The rounded totals of `quantity`, given the `values` of `basisQuantity`. */
export function scaleNutrients(
  values: PartialNutrients,
  quantity: number,
  basisQuantity = 1,
): Nutrients {
  const totals: PartialNutrients = {};
  for (const key of NUTRIENT_KEYS) {
    const value = values[key] ?? null;
    if (value === null && NUTRIENTS[key].presence === "optional") continue;
    totals[key] = roundNutrient(key, ((value ?? 0) * quantity) / basisQuantity);
  }
  return totals as Nutrients;
}

export function calculateNutrients(food: NutrientsPer100g, grams: number): Nutrients {
  return scaleNutrients(getNutrientsPer100g(food), grams, 100);
}

export function calculateKcalFromMacros({ proteinG, carbG, fatG }: PartialNutrients): number {
  return roundHalfUp(
    (proteinG ?? 0) * KCAL_PER_GRAM.protein +
      (carbG ?? 0) * KCAL_PER_GRAM.carb +
      (fatG ?? 0) * KCAL_PER_GRAM.fat,
  );
}

/** Adds gram values as integer tenths, so that floating-point error cannot miss a goal. */
export function sumGrams(values: number[]): number {
  return values.reduce((tenths, value) => tenths + Math.round(value * 10), 0) / 10;
}

/** An optional nutrient is the sum of the items that state it, and absent if none does. */
export function sumNutrients(items: Nutrients[]): Nutrients {
  const totals: PartialNutrients = {};
  for (const key of NUTRIENT_KEYS) {
    const values = items.flatMap((item) => item[key] ?? []);
    if (values.length > 0 || NUTRIENTS[key].presence !== "optional") totals[key] = sumGrams(values);
  }
  return totals as Nutrients;
}

type ProteinProgress = { loggedG: number; remainingG: number; isGoalMet: boolean };

/** Whole grams for display. Logged rounds down and remaining up: an unmet goal never looks met. */
export function getProteinProgress(proteinG: number, proteinGoalG: number): ProteinProgress {
  const loggedG = Math.floor(proteinG);
  return {
    loggedG,
    remainingG: Math.max(0, proteinGoalG - loggedG),
    isGoalMet: proteinG >= proteinGoalG,
  };
}

export function formatGrams(grams: number): string {
  return `${formatNumber(grams, 1)} g`;
}

export function formatKcal(kcal: number): string {
  return `${formatNumber(kcal)} kcal`;
}
