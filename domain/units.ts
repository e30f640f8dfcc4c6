import { z } from "zod";
import { formatNumber, roundHalfUp, type NumberRange } from "./numbers";

export const unitSystemSchema = z.enum(["metric", "imperial"]);
export const bodyUnitSchema = z.enum(["kg", "lb", "st"]);
export const foodUnitSchema = z.enum(["g", "oz"]);

type UnitSystem = z.infer<typeof unitSystemSchema>;
export type BodyUnit = z.infer<typeof bodyUnitSchema>;
export type FoodUnit = z.infer<typeof foodUnitSchema>;
export type Units = { bodyUnit: BodyUnit; foodUnit: FoodUnit };

const SYSTEM_UNITS: Record<UnitSystem, Units> = {
  metric: { bodyUnit: "kg", foodUnit: "g" },
  imperial: { bodyUnit: "lb", foodUnit: "oz" },
};

/** A unit that the user has not chosen follows the profile's unit system. */
export function getUnits(profile: { units: UnitSystem } & Partial<Units>): Units {
  const defaults = SYSTEM_UNITS[profile.units];
  return {
    bodyUnit: profile.bodyUnit ?? defaults.bodyUnit,
    foodUnit: profile.foodUnit ?? defaults.foodUnit,
  };
}

/** The system that heights use beside body weights in `bodyUnit`. */
export function getUnitSystem(bodyUnit: BodyUnit): UnitSystem {
  return bodyUnit === "kg" ? "metric" : "imperial";
}

export const KJ_PER_KCAL = 4.184;
const KG_PER_POUND = 0.45359237;
const GRAMS_PER_OUNCE = 28.349523125;
const POUNDS_PER_STONE = 14;
const CM_PER_INCH = 2.54;
const INCHES_PER_FOOT = 12;

export const GRAMS_PER_UNIT = new Map([
  ["mg", 0.001],
  ["g", 1],
  ["kg", 1000],
  ["oz", GRAMS_PER_OUNCE],
  ["lb", KG_PER_POUND * 1000],
  ["st", KG_PER_POUND * 1000 * POUNDS_PER_STONE],
]);

/**
 * Household volumes have the rounded sizes that nutrition labels use. A food's density comes from
 * the first of these that it has a measure for, so the most reliable are first.
 */
export const MILLILITRES_PER_UNIT = new Map([
  ["ml", 1],
  ["cl", 10],
  ["dl", 100],
  ["l", 1000],
  ["cup", 240],
  ["fl oz", 30],
  ["tbsp", 15],
  ["tsp", 5],
]);

/** The volumes that only liquids are measured in. */
export const LIQUID_UNITS = new Set(["ml", "cl", "dl", "l", "fl oz"]);

const KJ_PER_UNIT = new Map([
  ["kj", 1],
  ["kcal", KJ_PER_KCAL],
]);

const CM_PER_UNIT = new Map([
  ["cm", 1],
  ["m", 100],
  ["in", CM_PER_INCH],
]);

/** How many `toUnit` make one `fromUnit`; `undefined` unless both measure the same quantity. */
export function findConversionFactor(fromUnit: string, toUnit: string): number | undefined {
  if (fromUnit === toUnit) return 1;
  for (const sizes of [GRAMS_PER_UNIT, MILLILITRES_PER_UNIT, KJ_PER_UNIT, CM_PER_UNIT]) {
    const [fromSize, toSize] = [sizes.get(fromUnit), sizes.get(toUnit)];
    if (fromSize && toSize) return fromSize / toSize;
  }
  return undefined;
}

/** A unit that users read and type. Storage is always the metric unit of the same quantity. */
type DisplayUnit = { label: string; metricPerUnit: number };

const POUND: DisplayUnit = { label: "lb", metricPerUnit: KG_PER_POUND };

/** The unit of a body weight or its change as one number, which beside stone is the pound. */
export const BODY_WEIGHT_UNITS: Record<BodyUnit, DisplayUnit> = {
  kg: { label: "kg", metricPerUnit: 1 },
  lb: POUND,
  st: POUND,
};

export const FOOD_WEIGHT_UNITS: Record<FoodUnit, DisplayUnit> = {
  g: { label: "g", metricPerUnit: 1 },
  oz: { label: "oz", metricPerUnit: GRAMS_PER_OUNCE },
};

/** Keeps three decimals, enough for a value typed with two to convert back unchanged. */
export function convertToMetric(value: number, unit: DisplayUnit): number {
  return roundHalfUp(value * unit.metricPerUnit, 3);
}

export function convertFromMetric(metricValue: number, unit: DisplayUnit): number {
  return metricValue / unit.metricPerUnit;
}

/** `metricRange` in `unit`, rounded inwards so that every value in it is valid in storage. */
export function convertRange(metricRange: NumberRange, unit: DisplayUnit): NumberRange {
  return {
    min: Math.ceil(convertFromMetric(metricRange.min, unit) * 100) / 100,
    max: Math.floor(convertFromMetric(metricRange.max, unit) * 100) / 100,
    unit: unit.label,
  };
}

function formatInUnit(metricValue: number, unit: DisplayUnit): string {
  const value = convertFromMetric(metricValue, unit);
  return `${formatNumber(value, value > 0 && value < 0.1 ? 2 : 1)} ${unit.label}`;
}

function convertToStone(kg: number): { stone: number; pounds: number } {
  const totalPounds = roundHalfUp(convertFromMetric(kg, POUND), 1);
  const stone = Math.floor(totalPounds / POUNDS_PER_STONE);
  return { stone, pounds: roundHalfUp(totalPounds - stone * POUNDS_PER_STONE, 1) };
}

/** "82.5 kg", "181.9 lb" or "12 st 13.9 lb". */
export function formatBodyWeight(kg: number, bodyUnit: BodyUnit): string {
  if (bodyUnit !== "st") return formatInUnit(kg, BODY_WEIGHT_UNITS[bodyUnit]);
  const { stone, pounds } = convertToStone(kg);
  return pounds === 0 ? `${stone} st` : `${stone} st ${pounds} lb`;
}

export function formatFoodWeight(grams: number, foodUnit: FoodUnit): string {
  return formatInUnit(grams, FOOD_WEIGHT_UNITS[foodUnit]);
}

export function convertHeightToCm(feet: number, inches: number): number {
  return roundHalfUp((feet * INCHES_PER_FOOT + inches) * CM_PER_INCH, 2);
}

export function convertHeightToImperial(heightCm: number): { feet: number; inches: number } {
  const totalInches = roundHalfUp(heightCm / CM_PER_INCH, 1);
  const feet = Math.floor(totalInches / INCHES_PER_FOOT);
  return { feet, inches: roundHalfUp(totalInches - feet * INCHES_PER_FOOT, 1) };
}
