import type { CalendarDate, DateRange } from "@/domain/calendarDate";
import type { ExpenditureRecords } from "@/domain/progress/expenditure";
import type { AccountStore } from "./accountStore";
import { listDayTotals } from "./dayTotals";
import { listRecords } from "./recordReads";
import { listTrendWeighIns } from "./weighIns";

/** The intake within `window`, and the weigh-ins up to `today`. */
export async function readExpenditureRecords(
  store: AccountStore,
  window: DateRange,
  today: CalendarDate,
): Promise<ExpenditureRecords> {
  const [days, excludedDays, weighIns] = await Promise.all([
    listDayTotals(store, window),
    listRecords(store, "excludedDay", window),
    listTrendWeighIns(store, { from: window.from, to: today }),
  ]);
  return { days, excludedDates: excludedDays.map((day) => day.date), weighIns };
}
