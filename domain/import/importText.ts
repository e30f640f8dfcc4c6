import { formatCalendarDate, type DateRange } from "../calendarDate";
import { formatNumber } from "../numbers";
import { calculateMean } from "../statistics";
import { formatCount } from "../text";
import type { ImportPreview } from "./importPreview";
import type { History } from "./readHistory";
import type { UnreadableRow } from "./readTableRows";
import type { Table } from "./readTables";

/** "421 days and 141 weigh-ins", without a part that is 0. */
export function describeImportCounts(counts: { dayCount: number; weighInCount: number }): string {
  const { dayCount, weighInCount } = counts;
  return [
    dayCount && formatCount(dayCount, "day"),
    weighInCount && formatCount(weighInCount, "weigh-in"),
  ]
    .filter(Boolean)
    .join(" and ");
}

/** "July 2025 to January 2027", or "11 to 14 March 2025" within one month. */
export function formatSpan({ from, to }: DateRange): string {
  if (from === to) return formatCalendarDate(to, "d MMMM yyyy");
  const isOneMonth = from.slice(0, 7) === to.slice(0, 7);
  const [fromPattern, toPattern] = isOneMonth ? ["d", "d MMMM yyyy"] : ["MMMM yyyy", "MMMM yyyy"];
  return `${formatCalendarDate(from, fromPattern)} to ${formatCalendarDate(to, toPattern)}`;
}

export function describeUnreadableRow({ line, reason }: UnreadableRow): string {
  return `Line ${line} ${reason}`;
}

export function getPreviewHeadline({ apps, days }: ImportPreview): string {
  const owner = apps.length === 1 ? `Your ${apps[0]}` : "Your";
  return `${owner} ${days.length > 0 ? "diary is" : "weigh-ins are"} ready to bring in.`;
}

export function describeAverages(dayTotals: ImportPreview["dayTotals"]): string {
  const formatAverage = (key: "kcal" | "proteinG") =>
    formatNumber(calculateMean(dayTotals.map((day) => day[key])));
  return `You averaged ${formatAverage("proteinG")} g protein and ${formatAverage("kcal")} kcal a day.`;
}

/** Why `table` adds nothing, as the rest of a sentence that starts with its label. */
export function describeUnusedTable({ layout }: Table): string {
  if (layout?.format.description) return `is ${layout.format.description}`;
  if (layout?.columns.date) return "has no rows with food or a body weight";
  return "has no column of dates beside calories, protein or body weight";
}

/** Why the files hold nothing to import. */
export function explainEmptyImport({ unreadableRows, unusedTables }: History): string {
  const [unreadableRow] = unreadableRows;
  if (unreadableRow) {
    return `${unreadableRow.tableLabel} has no row that can be read. ${describeUnreadableRow(unreadableRow)}.`;
  }
  const [table, ...otherTables] = unusedTables;
  if (table && otherTables.length === 0) {
    return `${table.label} ${describeUnusedTable(table)}, so there is nothing to import.`;
  }
  return "No table here has dates with calories, protein or body weight, so there is nothing to import.";
}
