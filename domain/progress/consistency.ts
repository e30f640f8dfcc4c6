import { addCalendarDays, formatWeekday, type CalendarDate, type DateRange } from "../calendarDate";
import { formatNumber } from "../numbers";
import { getProteinProgress } from "../nutrients";
import { calculateMean, calculateMedian } from "../statistics";
import { DAYS_PER_WEEK, getWeekdayIndex } from "../week";
import {
  calculateHitPercent,
  selectCountedDays,
  type CountedDays,
  type DiaryDays,
} from "./countedDays";

export const CONSISTENCY_WEEKS = 12;

const CONSISTENCY_DAYS = CONSISTENCY_WEEKS * DAYS_PER_WEEK;
const SATURDAY_INDEX = 5;
const MIN_STREAK_DAYS = 2;
const MIN_WEEKS_FOR_WEEKDAY = 4;
const MIN_WEEKDAY_GAP_PERCENT = 20;
const MIN_DAYS_PER_WEEK_PART = 4;
const MIN_WEEKEND_GAP_G = 5;
const MIN_MISSED_DAYS = 3;

export type InsightKind = "hitRate" | "bestStreak" | "weakestWeekday" | "weekends" | "shortfall";
type Insight = { kind: InsightKind; text: string };

function describeHitRate({ dates, hitDates }: CountedDays): Insight {
  const percent = calculateHitPercent(hitDates.size, dates.length);
  const text = `You hit your protein goal on ${hitDates.size} of the last ${dates.length} days (${percent}%).`;
  return { kind: "hitRate", text };
}

function describeBestStreak({ dates, hitDates }: CountedDays): Insight | null {
  let streakDays = 0;
  let bestStreakDays = 0;
  for (const date of dates) {
    streakDays = hitDates.has(date) ? streakDays + 1 : 0;
    bestStreakDays = Math.max(bestStreakDays, streakDays);
  }
  if (bestStreakDays < MIN_STREAK_DAYS) return null;
  return { kind: "bestStreak", text: `Your best streak in that time is ${bestStreakDays} days.` };
}

function describeWeakestWeekday({ dates, hitDates }: CountedDays): Insight | null {
  if (dates.length < MIN_WEEKS_FOR_WEEKDAY * DAYS_PER_WEEK) return null;
  const [weakest, secondWeakest] = dates
    .slice(0, DAYS_PER_WEEK)
    .map((firstDate, offset) => {
      const weekdayDates = dates.filter((_, index) => index % DAYS_PER_WEEK === offset);
      const hitCount = weekdayDates.filter((date) => hitDates.has(date)).length;
      const dayCount = weekdayDates.length;
      return { firstDate, hitCount, dayCount, percent: calculateHitPercent(hitCount, dayCount) };
    })
    .sort((left, right) => left.percent - right.percent);

  if (!weakest || weakest.percent === secondWeakest?.percent) return null;
  const gapPercent = calculateHitPercent(hitDates.size, dates.length) - weakest.percent;
  if (gapPercent < MIN_WEEKDAY_GAP_PERCENT) return null;

  const weekday = formatWeekday(weakest.firstDate);
  const text = `${weekday} is your weakest day: you hit the goal on ${weakest.hitCount} of ${weakest.dayCount}.`;
  return { kind: "weakestWeekday", text };
}

function describeWeekends({ loggedDays }: CountedDays): Insight | null {
  const weekdays = loggedDays.filter(({ date }) => getWeekdayIndex(date) < SATURDAY_INDEX);
  const weekendDays = loggedDays.filter(({ date }) => getWeekdayIndex(date) >= SATURDAY_INDEX);
  if (Math.min(weekdays.length, weekendDays.length) < MIN_DAYS_PER_WEEK_PART) return null;

  const weekdayG = Math.floor(calculateMean(weekdays.map((day) => day.proteinG)));
  const weekendG = Math.floor(calculateMean(weekendDays.map((day) => day.proteinG)));
  const text =
    Math.abs(weekdayG - weekendG) < MIN_WEEKEND_GAP_G
      ? "You eat about as much protein at weekends as on weekdays."
      : `You average ${formatNumber(weekdayG)} g on weekdays and ${formatNumber(weekendG)} g at weekends.`;
  return { kind: "weekends", text };
}

function describeShortfall({ loggedDays }: CountedDays): Insight | null {
  const shortfallsG = loggedDays
    .filter((day) => !day.goalHit)
    .map((day) => getProteinProgress(day.proteinG, day.proteinGoalG).remainingG);
  if (shortfallsG.length < MIN_MISSED_DAYS) return null;
  const text = `When you miss, you’re usually ${formatNumber(calculateMedian(shortfallsG))} g short.`;
  return { kind: "shortfall", text };
}

/** One day more than is counted, because `today` may or may not count. */
export function getConsistencyDates(today: CalendarDate): DateRange {
  return { from: addCalendarDays(today, -CONSISTENCY_DAYS), to: today };
}

function selectRecentDays(diaryDays: DiaryDays): CountedDays {
  const { from, to } = getConsistencyDates(diaryDays.diaryDates.to);
  const countedDays = selectCountedDays(diaryDays, { from, to });
  if (countedDays.dates.length <= CONSISTENCY_DAYS) return countedDays;
  return selectCountedDays(diaryDays, { from: addCalendarDays(from, 1), to });
}

/** The statements that the recent days support: none before a week of diary, or with no entries. */
export function listConsistencyInsights(diaryDays: DiaryDays): Insight[] {
  const countedDays = selectRecentDays(diaryDays);
  if (countedDays.dates.length < DAYS_PER_WEEK || countedDays.loggedDays.length === 0) return [];
  return [
    describeHitRate(countedDays),
    describeBestStreak(countedDays),
    describeWeakestWeekday(countedDays),
    describeWeekends(countedDays),
    describeShortfall(countedDays),
  ].filter((insight) => insight !== null);
}
