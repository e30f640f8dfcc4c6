import { SUPPORTED_DATES } from "@/domain/calendarDate";
import { CSV_HEADER, formatCsvRows } from "@/domain/csvExport";
import type { AccountStore } from "./accountStore";
import { listDayTotals } from "./dayTotals";
import { listRecords } from "./recordReads";

const DAYS_PER_PAGE = 120;

/** Reads in pages of whole days, so that ten years of entries are never in memory together. */
export async function readDiaryCsv(store: AccountStore): Promise<string> {
  const loggedDates = (await listDayTotals(store, SUPPORTED_DATES)).map(({ date }) => date);
  let csvText = CSV_HEADER;
  for (const [index, from] of loggedDates.entries()) {
    if (index % DAYS_PER_PAGE !== 0) continue;
    const to = loggedDates[index + DAYS_PER_PAGE - 1] ?? SUPPORTED_DATES.to;
    csvText += formatCsvRows(await listRecords(store, "entry", { from, to }));
  }
  return csvText;
}
