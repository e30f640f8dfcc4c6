import { formatNumber, roundHalfUp } from "./numbers";

export type Nutrients = { kcal: number; proteinG: number; carbG: number; fatG: number };

/** `null` means that the source does not state the value. */
export type NutrientsPer100g = {
  kcal100: number;
  protein100: number;
  carb100: number | null;
  fat100: number | null;
};

export const KCAL_PER_GRAM = { protein: 4, carb: 4, fat: 9 } as const;

export function calculateNutrients(food: NutrientsPer100g, grams: number): Nutrients {
  return {
    kcal: roundHalfUp((food.kcal100 * grams) / 100),
    proteinG: roundHalfUp((food.protein100 * grams) / 100, 1),
    carbG: roundHalfUp(((food.carb100 ?? 0) * grams) / 100, 1),
    fatG: roundHalfUp(((food.fat100 ?? 0) * grams) / 100, 1),
  };
}

export function calculateKcalFromMacros(macros: Omit<Nutrients, "kcal">): number {
  return roundHalfUp(
    macros.proteinG * KCAL_PER_GRAM.protein +
      macros.carbG * KCAL_PER_GRAM.carb +
      macros.fatG * KCAL_PER_GRAM.fat,
  );
}

/** Adds gram values as integer tenths, so that floating-point error cannot miss a goal. */
export function sumGrams(values: number[]): number {
  return values.reduce((tenths, value) => tenths + Math.round(value * 10), 0) / 10;
}

export function sumNutrients(items: Nutrients[]): Nutrients {
  return {
    kcal: items.reduce((total, item) => total + item.kcal, 0),
    proteinG: sumGrams(items.map((item) => item.proteinG)),
    carbG: sumGrams(items.map((item) => item.carbG)),
    fatG: sumGrams(items.map((item) => item.fatG)),
  };
}

export type ProteinProgress = { loggedG: number; remainingG: number; isGoalMet: boolean };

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
