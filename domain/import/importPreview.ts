import { getDateSpan, type CalendarDate, type DateRange } from "../calendarDate";
import { formatNumber, roundHalfUp } from "../numbers";
import { sumBy } from "../statistics";
import { findConversionFactor, type BodyUnit } from "../units";
import { bodyWeightSchema, type WeighIn } from "../weighIn";
import type { History } from "./readHistory";
import type { UnreadableRow, WeightRow } from "./readTableRows";

/** A history with its totals, and with its weights in kilograms. */
export type ImportPreview = History & {
  dayTotals: { date: CalendarDate; kcal: number; proteinG: number }[];
  entryCount: number;
  /** The last reading of each date, oldest first. */
  weighIns: WeighIn[];
  /** `null` when there is nothing to import. */
  span: DateRange | null;
};

function convertToKg(value: number, unit: BodyUnit): number {
  return roundHalfUp(value * (findConversionFactor(unit, "kg") ?? NaN), 3);
}

function isBodyWeight(kg: number): boolean {
  return bodyWeightSchema.safeParse(kg).success;
}

/** The latest reading whose unit the files do not give, if there is one. */
export function findWeightWithoutUnit(history: History): WeightRow | undefined {
  return history.mentionedWeightUnit ? undefined : history.weightRows.findLast((row) => !row.unit);
}

/** The unit in which `value` is nearer to `likelyKg`. */
export function guessWeightUnit(value: number, likelyKg: number): "kg" | "lb" {
  const getDistance = (unit: BodyUnit) => Math.abs(Math.log(convertToKg(value, unit) / likelyKg));
  return getDistance("kg") <= getDistance("lb") ? "kg" : "lb";
}

/** `weightUnit` applies to the readings that have none of their own. */
export function createImportPreview(history: History, weightUnit: BodyUnit): ImportPreview {
  const weighInsByDate = new Map<CalendarDate, WeighIn>();
  const impossibleWeights: UnreadableRow[] = [];
  for (const { date, value, unit, tableLabel, line } of history.weightRows) {
    const kg = convertToKg(value, unit ?? weightUnit);
    if (isBodyWeight(kg)) {
      weighInsByDate.set(date, { date, kg });
    } else {
      const reason = `has a weight of ${formatNumber(value, 1)} ${unit ?? weightUnit}`;
      impossibleWeights.push({ tableLabel, line, reason });
    }
  }
  const weighIns = [...weighInsByDate.values()];

  const { days } = history;
  const dayTotals = days.map(({ date, rows }) => ({
    date,
    kcal: sumBy(rows, ({ nutrients }) => nutrients.kcal ?? 0),
    proteinG: sumBy(rows, ({ nutrients }) => nutrients.proteinG ?? 0),
  }));
  return {
    ...history,
    unreadableRows: history.unreadableRows.concat(impossibleWeights),
    dayTotals,
    entryCount: sumBy(days, ({ rows }) => rows.length),
    weighIns,
    span: getDateSpan([...days, ...weighIns].map(({ date }) => date)) ?? null,
  };
}

/** The dates that the user's diary already has. */
export type ExistingDates = { loggedDates: Set<CalendarDate>; weighInDates: Set<CalendarDate> };

/** The days and weigh-ins that importing `preview` would write. */
export function selectImportedData(
  { days, weighIns }: ImportPreview,
  { loggedDates, weighInDates }: ExistingDates,
  replacesExisting: boolean,
) {
  if (replacesExisting) return { days, weighIns };
  return {
    days: days.filter(({ date }) => !loggedDates.has(date)),
    weighIns: weighIns.filter(({ date }) => !weighInDates.has(date)),
  };
}
