import { listDates, type CalendarDate, type DateRange } from "../calendarDate";
import type { DaySummary } from "../daySummary";
import type { GoalHistory } from "../goal";
import type { Profile } from "../profile";
import { getDateInZone } from "../timeZone";

/** The logged days of a diary that spans `diaryDates`: from its start to today. */
export type DiaryDays = { days: DaySummary[]; diaryDates: DateRange; goalHistory: GoalHistory };

/** The days that a hit rate judges. */
export type CountedDays = {
  /** Logged or not, oldest first. */
  dates: CalendarDate[];
  loggedDays: DaySummary[];
  hitDates: Set<CalendarDate>;
};

/** The earlier of the account's first day and its first entry. */
export function getDiaryStart(profile: Profile, firstEntryDate: CalendarDate | null): CalendarDate {
  const accountDate = getDateInZone(profile.createdAt, profile.timezone);
  return firstEntryDate && firstEntryDate < accountDate ? firstEntryDate : accountDate;
}

/** The days of `range` from the diary's start to yesterday, and today once its goal is met. */
export function selectCountedDays({ days, diaryDates }: DiaryDays, range: DateRange): CountedDays {
  const { from: startDate, to: today } = diaryDates;
  const isTodayMet = days.some(({ date, goalHit }) => date === today && goalHit);
  const dates = listDates(range).filter(
    (date) => date >= startDate && (date < today || (date === today && isTodayMet)),
  );
  const loggedDays = days.filter(({ date }) => dates.includes(date));
  const hitDates = new Set(loggedDays.filter((day) => day.goalHit).map((day) => day.date));
  return { dates, loggedDays, hitDates };
}

/** Rounds down, so that a rate never appears to reach a grade that it misses. */
export function calculateHitPercent(hitDayCount: number, dayCount: number): number {
  return Math.floor((hitDayCount * 100) / dayCount);
}
