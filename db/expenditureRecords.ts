import type { DateRange } from "@/domain/calendarDate";
import type { ExpenditureRecords } from "@/domain/progress/expenditure";
import type { AccountStore } from "./accountStore";
import { listDayTotals } from "./dayTotals";
import { listRecords } from "./recordReads";
import { listTrendWeighIns } from "./weighIns";

/** The intake within `dates`, and the weigh-ins that determine the trend on them. */
export async function readExpenditureRecords(
  store: AccountStore,
  dates: DateRange,
): Promise<ExpenditureRecords> {
  const [days, excludedDays, weighIns] = await Promise.all([
    listDayTotals(store, dates),
    listRecords(store, "excludedDay", dates),
    listTrendWeighIns(store, dates),
  ]);
  return { days, excludedDates: excludedDays.map((day) => day.date), weighIns };
}
