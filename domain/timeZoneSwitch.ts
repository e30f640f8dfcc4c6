import { formatWeekday, type CalendarDate } from "./calendarDate";
import type { Profile } from "./profile";
import { formatTimeZone, getDateInZone } from "./timeZone";

type ZoneFields = Pick<Profile, "timezone" | "latestStartedDate">;

/** The last day that the user has begun: after `today` for some hours after a westward switch. */
export function getLatestStartedDate(profile: ZoneFields, today: CalendarDate): CalendarDate {
  const { latestStartedDate = today } = profile;
  return latestStartedDate > today ? latestStartedDate : today;
}

/** The profile fields that switch to `timeZone` at `nowMs`. */
export function createZoneSwitch(profile: ZoneFields, timeZone: string, nowMs: number): ZoneFields {
  const today = getDateInZone(nowMs, profile.timezone);
  return { timezone: timeZone, latestStartedDate: getLatestStartedDate(profile, today) };
}

/** Tells the user what a switch from `profileZone` to `deviceZone` does to the current day. */
export function describeZoneSwitch(profileZone: string, deviceZone: string, nowMs: number): string {
  const [oldDate, newDate] = [getDateInZone(nowMs, profileZone), getDateInZone(nowMs, deviceZone)];
  const [oldDay, newDay] = [formatWeekday(oldDate), formatWeekday(newDate)];
  if (newDate < oldDate) {
    return `It’s still ${newDay} here, so switching takes Today back to ${newDay}. ${oldDay} keeps its food and its place in your streak, under Tomorrow.`;
  }
  if (newDate > oldDate) {
    return `It’s already ${newDay} here, so switching ends ${oldDay} now. You can still add to ${oldDay} to meet its goal.`;
  }
  return `Switching ends ${oldDay} at midnight ${formatTimeZone(deviceZone)} time, and moves nothing you’ve logged.`;
}
