import { z } from "zod";
import { formatNumber, roundHalfUp, type NumberRange } from "./numbers";

export const unitSystemSchema = z.enum(["metric", "imperial"]);
export type UnitSystem = z.infer<typeof unitSystemSchema>;

/** A unit that users read and type. Storage is always the metric unit of the same quantity. */
export type DisplayUnit = { label: string; metricPerUnit: number };

export const BODY_WEIGHT_UNITS: Record<UnitSystem, DisplayUnit> = {
  metric: { label: "kg", metricPerUnit: 1 },
  imperial: { label: "lb", metricPerUnit: 0.45359237 },
};

export const FOOD_WEIGHT_UNITS: Record<UnitSystem, DisplayUnit> = {
  metric: { label: "g", metricPerUnit: 1 },
  imperial: { label: "oz", metricPerUnit: 28.349523125 },
};

const CM_PER_INCH = 2.54;
const INCHES_PER_FOOT = 12;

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

export function formatBodyWeight(kg: number, units: UnitSystem): string {
  return formatInUnit(kg, BODY_WEIGHT_UNITS[units]);
}

export function formatFoodWeight(grams: number, units: UnitSystem): string {
  return formatInUnit(grams, FOOD_WEIGHT_UNITS[units]);
}

export function convertHeightToCm(feet: number, inches: number): number {
  return roundHalfUp((feet * INCHES_PER_FOOT + inches) * CM_PER_INCH, 2);
}

export function convertHeightToImperial(heightCm: number): { feet: number; inches: number } {
  const totalInches = roundHalfUp(heightCm / CM_PER_INCH, 1);
  const feet = Math.floor(totalInches / INCHES_PER_FOOT);
  return { feet, inches: roundHalfUp(totalInches - feet * INCHES_PER_FOOT, 1) };
}
