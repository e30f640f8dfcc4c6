import type { CalendarDate } from "../calendarDate";
import type { DayTotals } from "../daySummary";
import { formatNumber } from "../numbers";
import { KCAL_PER_GRAM, sumGrams } from "../nutrients";
import { sumBy } from "../statistics";

const MACROS = [
  { key: "proteinG", kcalPerGram: KCAL_PER_GRAM.protein },
  { key: "carbG", kcalPerGram: KCAL_PER_GRAM.carb },
  { key: "fatG", kcalPerGram: KCAL_PER_GRAM.fat },
] as const;

type MacroShare = {
  key: (typeof MACROS)[number]["key"];
  dailyG: number;
  /** Of the three macros' energy. The percentages add up to 100. */
  percent: number;
};

/** Empty when `days` have no macros. */
export function calculateMacroSplit(days: DayTotals[]): MacroShare[] {
  const macros = MACROS.map(({ key, kcalPerGram }) => {
    const totalG = sumGrams(days.map((day) => day[key]));
    return { key, totalG, kcal: totalG * kcalPerGram };
  });
  const sumKcal = (macroCount: number) => sumBy(macros.slice(0, macroCount), ({ kcal }) => kcal);
  const totalKcal = sumKcal(macros.length);
  if (totalKcal === 0) return [];

  const getRunningPercent = (macroCount: number) =>
    Math.round((sumKcal(macroCount) * 100) / totalKcal);
  return macros.map(({ key, totalG }, index) => ({
    key,
    // Rounded down like the report's average protein, so that the two agree.
    dailyG: Math.floor(totalG / days.length),
    percent: getRunningPercent(index + 1) - getRunningPercent(index),
  }));
}

/** `fibreG` is `null` when no entry of the day states it. */
export type DayFibre = { date: CalendarDate; fibreG: number | null; unknownEntryCount: number };

type FibreAverage = { dailyG: number; isComplete: boolean };

/** The mean over `days`, or `null` when none of their entries states its fibre. */
export function calculateFibreAverage(
  days: DayTotals[],
  fibreDays: DayFibre[],
): FibreAverage | null {
  const dates = new Set(days.map((day) => day.date));
  const countedDays = fibreDays.filter(({ date }) => dates.has(date));
  const knownG = countedDays.flatMap((day) => day.fibreG ?? []);
  if (knownG.length === 0) return null;
  return {
    dailyG: sumGrams(knownG) / days.length,
    isComplete: countedDays.every((day) => day.unknownEntryCount === 0),
  };
}

export function describeFibre(fibre: FibreAverage | null): string {
  if (!fibre) return "Fibre: none of these entries states it.";
  return fibre.isComplete
    ? `Fibre: ${formatNumber(fibre.dailyG)} g a day.`
    : `Fibre: at least ${Math.floor(fibre.dailyG)} g a day. Some entries don’t state it.`;
}
