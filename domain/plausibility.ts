import { isInRange } from "./numbers";
import {
  calculateKcalFromMacros,
  NUTRIENT_KEYS,
  type NutrientKey,
  type PartialNutrients,
} from "./nutrients";
import { PER_100G_RANGES, sumMacros } from "./nutrientSchemas";

/** Sources of energy that 4/4/9 miscounts, per 100 g. Alcohol is a percentage by volume. */
export type OtherEnergySources = { polyolsG: number; alcoholPercent: number };

const KCAL_PER_FIBRE_GRAM = 2;
const KCAL_PER_POLYOL_GRAM = 2.4;
/** 7 kcal/g at 0.789 g/ml. */
const KCAL_PER_ALCOHOL_PERCENT = 5.5;

const MIN_TOLERANCE_KCAL = 30;
const RELATIVE_TOLERANCE = 0.25;

function getToleranceKcal(kcal: number): number {
  return Math.max(MIN_TOLERANCE_KCAL, kcal * RELATIVE_TOLERANCE);
}

// Labels differ in whether carbohydrates include fibre and polyols, so each bound allows both.

/** Whether `values.kcal` is far below what the macros give. */
export function hasTooFewKcal(values: PartialNutrients, polyolsG = 0): boolean {
  const netCarbG = Math.max(0, (values.carbG ?? 0) - (values.fibreG ?? 0) - polyolsG);
  const minKcal = calculateKcalFromMacros({ ...values, carbG: netCarbG });
  return (values.kcal ?? minKcal) < minKcal - getToleranceKcal(minKcal);
}

function hasTooManyKcal(
  values: PartialNutrients,
  { polyolsG, alcoholPercent }: OtherEnergySources,
): boolean {
  if ([values.proteinG, values.carbG, values.fatG].includes(null)) return false;
  const maxKcal =
    calculateKcalFromMacros(values) +
    (values.fibreG ?? 0) * KCAL_PER_FIBRE_GRAM +
    polyolsG * KCAL_PER_POLYOL_GRAM +
    alcoholPercent * KCAL_PER_ALCOHOL_PERCENT;
  return (values.kcal ?? 0) > maxKcal + getToleranceKcal(maxKcal);
}

/** The nutrients in `per100g` that are out of range or contradict the others. */
export function listDoubtfulNutrients(
  per100g: PartialNutrients,
  otherSources: OtherEnergySources,
): NutrientKey[] {
  const outOfRange = NUTRIENT_KEYS.filter(
    (key) => !isInRange(per100g[key] ?? 0, PER_100G_RANGES[key]),
  );
  if (outOfRange.length > 0) return outOfRange;
  if (sumMacros(per100g) > 100) return ["proteinG", "carbG", "fatG"];
  const isEnergyDoubtful =
    hasTooFewKcal(per100g, otherSources.polyolsG) || hasTooManyKcal(per100g, otherSources);
  return isEnergyDoubtful ? ["kcal"] : [];
}
