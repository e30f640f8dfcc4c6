import { fromEpochDay, type CalendarDate } from "../calendarDate";
import { getDateInZone, getTimeInZone } from "../timeZone";

export type DateOrder = "dayFirst" | "monthFirst";

/** `time` is the wall-clock time as `HH:mm:ss`, or `null` where the cell has none. */
export type DateTime = { date: CalendarDate; time: string | null };

type DateCellOptions = {
  dateOrder: DateOrder;
  uses1904Dates: boolean;
  /** The zone whose wall clock a UTC time stamp is converted to. */
  timeZone: string;
};

const MONTH_PATTERNS = [
  /^jan/,
  /^feb/,
  /^m[aä]r/,
  /^apr/,
  /^ma[yi]/,
  /^jun/,
  /^jul/,
  /^aug/,
  /^sep/,
  /^o[ck]t/,
  /^nov/,
  /^de[cz]/,
];

const LEADING_WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,?\s+/;
const YEAR_FIRST = /^(\d{4})[-/. ]+(\d{1,2})[-/. ]+(\d{1,2})(?!\d)(.*)$/;
const COMPACT = /^(\d{4})(\d{2})(\d{2})$/;
const YEAR_LAST = /^(\d{1,2})[-/.] ?(\d{1,2})[-/.] ?(\d{4}|\d{2})(?!\d)(.*)$/;
const DAY_THEN_MONTH_NAME =
  /^(\d{1,2})(?:st|nd|rd|th)?[-/. ]+([a-zä]{3,})[-/., ]+(\d{4}|\d{2})(?![\d:])(.*)$/;
const MONTH_NAME_THEN_DAY =
  /^([a-zä]{3,})[-/. ]+(\d{1,2})(?:st|nd|rd|th)?[-/, ]+(\d{4}|\d{2})(?![\d:])(.*)$/;
const SERIAL_DATE = /^\d{5}([.,]\d+)?$/;
const CLOCK_TIME = /(\d{1,2}):(\d{2})(?::(\d{2}))?\s*(?:([ap])\.? ?m)?/;
const DAY_FRACTION = /^(0|0[.,]\d+|\d[.,]\d+e-\d+)$/;
const UTC_SUFFIX = /\d ?(z|utc)$/;

const SECONDS_PER_DAY = 86_400;
/** The serial number of 1970-01-01 in each of the two date systems of spreadsheets. */
const EPOCH_SERIAL = { from1900: 25_569, from1904: 24_107 };

function padNumber(value: number | string): string {
  return String(value).padStart(2, "0");
}

function formatDayFraction(fraction: number): string {
  const seconds = Math.min(SECONDS_PER_DAY - 1, Math.round(fraction * SECONDS_PER_DAY));
  return new Date(seconds * 1000).toISOString().slice(11, 19);
}

/** Reads "7:40 am", "19:05:10" or a spreadsheet's fraction of a day. `text` is in lower case. */
export function parseTimeCell(text: string): string | null {
  if (DAY_FRACTION.test(text)) return formatDayFraction(Number(text.replace(",", ".")));
  const [, hourText, minutes, seconds = "00", meridiem] = CLOCK_TIME.exec(text) ?? [];
  if (!hourText) return null;
  const hour = meridiem ? (Number(hourText) % 12) + (meridiem === "p" ? 12 : 0) : hourText;
  return `${padNumber(hour)}:${minutes}:${seconds}`;
}

function findMonthNumber(monthName = ""): string {
  return String(MONTH_PATTERNS.findIndex((pattern) => pattern.test(monthName)) + 1);
}

/** The year, month, day and remaining text; empty where `text` has no known form. */
function splitDate(text: string, dateOrder: DateOrder): (string | undefined)[] {
  let match = YEAR_FIRST.exec(text) ?? COMPACT.exec(text);
  if (match) return match.slice(1);
  if ((match = YEAR_LAST.exec(text))) {
    const [, first, second, year, rest] = match;
    return dateOrder === "dayFirst" ? [year, second, first, rest] : [year, first, second, rest];
  }
  if ((match = DAY_THEN_MONTH_NAME.exec(text))) {
    const [, day, monthName, year, rest] = match;
    return [year, findMonthNumber(monthName), day, rest];
  }
  if ((match = MONTH_NAME_THEN_DAY.exec(text))) {
    const [, monthName, day, year, rest] = match;
    return [year, findMonthNumber(monthName), day, rest];
  }
  return [];
}

/** Reads a date, with its time if it has one. `text` is in lower case. `null` if it is no date. */
export function parseDateCell(text: string, options: DateCellOptions): DateTime | null {
  if (SERIAL_DATE.test(text)) {
    const serial = Number(text.replace(",", "."));
    const epochSerial = options.uses1904Dates ? EPOCH_SERIAL.from1904 : EPOCH_SERIAL.from1900;
    const time = Number.isInteger(serial) ? null : formatDayFraction(serial % 1);
    return { date: fromEpochDay(Math.floor(serial) - epochSerial), time };
  }

  const [year, month, day, rest = ""] = splitDate(
    text.replace(LEADING_WEEKDAY, ""),
    options.dateOrder,
  );
  if (!year || !month || !day) return null;
  const fullYear = year.length === 2 ? `20${year}` : year;
  const date = `${fullYear}-${padNumber(month)}-${padNumber(day)}`;
  const utcDate = new Date(Date.UTC(Number(fullYear), Number(month) - 1, Number(day)));
  if (!utcDate.toISOString().startsWith(date)) return null;

  const time = parseTimeCell(rest);
  const instantMs = UTC_SUFFIX.test(rest) ? Date.parse(`${date}T${time}Z`) : NaN;
  if (!time || Number.isNaN(instantMs)) return { date, time };
  return {
    date: getDateInZone(instantMs, options.timeZone),
    time: getTimeInZone(instantMs, options.timeZone) + time.slice("HH:mm".length),
  };
}

/**
 * The order that a column's dates prove: the one with more dates that fit it alone, such as
 * 14/03/2025. `"either"` if the order changes no date, and `"ambiguous"` if both orders fit.
 */
export function detectDateOrder(texts: Iterable<string>): DateOrder | "either" | "ambiguous" {
  let dayFirstScore = 0;
  let hasAmbiguousDate = false;
  for (const text of texts) {
    const match = YEAR_LAST.exec(text.replace(LEADING_WEEKDAY, ""));
    if (!match) continue;
    const [first, second] = [Number(match[1]), Number(match[2])];
    if (first > 12) dayFirstScore += 1;
    if (second > 12) dayFirstScore -= 1;
    hasAmbiguousDate ||= first !== second;
  }
  if (dayFirstScore !== 0) return dayFirstScore > 0 ? "dayFirst" : "monthFirst";
  return hasAmbiguousDate ? "ambiguous" : "either";
}
