import { PER_100G_RANGES, sumMacros } from "../nutrientSchemas";
import { calculateKcalFromMacros } from "../nutrients";
import { LABEL_NUTRIENTS, type LabelNutrient, type LabelValues } from "./foodDraft";

/** Sources of energy that 4/4/9 miscounts, per 100 g. Alcohol is a percentage by volume. */
export type OtherEnergySources = { fibreG: number; polyolsG: number; alcoholPercent: number };

const KCAL_PER_FIBRE_GRAM = 2;
const KCAL_PER_POLYOL_GRAM = 2.4;
/** 7 kcal/g at 0.789 g/ml. */
const KCAL_PER_ALCOHOL_PERCENT = 5.5;

const MIN_TOLERANCE_KCAL = 30;
const RELATIVE_TOLERANCE = 0.25;

function getToleranceKcal(kcal: number): number {
  return Math.max(MIN_TOLERANCE_KCAL, kcal * RELATIVE_TOLERANCE);
}

function isEnergyPlausible(
  { kcal, protein, carb, fat }: LabelValues,
  { fibreG, polyolsG, alcoholPercent }: OtherEnergySources,
): boolean {
  if (kcal === null) return true;
  const macros = { proteinG: protein ?? 0, carbG: carb ?? 0, fatG: fat ?? 0 };

  // Labels differ in whether carbohydrates include fibre and polyols, so each bound allows both.
  const netCarbG = Math.max(0, macros.carbG - fibreG - polyolsG);
  const minKcal = calculateKcalFromMacros({ ...macros, carbG: netCarbG });
  if (kcal < minKcal - getToleranceKcal(minKcal)) return false;
  if (protein === null || carb === null || fat === null) return true;

  const maxKcal =
    calculateKcalFromMacros(macros) +
    fibreG * KCAL_PER_FIBRE_GRAM +
    polyolsG * KCAL_PER_POLYOL_GRAM +
    alcoholPercent * KCAL_PER_ALCOHOL_PERCENT;
  return kcal <= maxKcal + getToleranceKcal(maxKcal);
}

/** The nutrients in `per100g` that are out of range or contradict the others. */
export function listDoubtfulNutrients(
  per100g: LabelValues,
  otherSources: OtherEnergySources,
): LabelNutrient[] {
  const outOfRange = LABEL_NUTRIENTS.filter((nutrient) => {
    const { min, max } = nutrient === "kcal" ? PER_100G_RANGES.kcal : PER_100G_RANGES.proteinG;
    const value = per100g[nutrient];
    return value !== null && (value < min || value > max);
  });
  if (outOfRange.length > 0) return outOfRange;

  const { protein, carb, fat } = per100g;
  if (sumMacros({ proteinG: protein, carbG: carb, fatG: fat }) > 100) {
    return ["protein", "carb", "fat"];
  }
  return isEnergyPlausible(per100g, otherSources) ? [] : ["kcal"];
}
