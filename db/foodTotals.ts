import type { DateRange } from "@/domain/calendarDate";
import { DEFAULT_QUICK_ADD_NAME } from "@/domain/entry";
import type { DayFibre } from "@/domain/reports/macroSplit";
import type { AccountStore } from "./accountStore";

const LIVE_ENTRIES = `records WHERE account_key = ? AND kind = 'entry' AND data IS NOT NULL
  AND date BETWEEN ? AND ?`;

type ProteinSource = { name: string; proteinG: number; entryCount: number };

/** The foods that gave the most protein within `dates`. Imported totals and unnamed entries are not foods. */
export function listProteinSources(store: AccountStore, dates: DateRange, limit: number) {
  return store.database.runQuery<ProteinSource>(
    `SELECT data ->> 'nameSnapshot' AS name, count(*) AS entryCount,
       round(total(data ->> 'proteinG'), 1) AS proteinG
     FROM ${LIVE_ENTRIES} AND data ->> 'totalOf' IS NULL AND data ->> 'nameSnapshot' != ?
     GROUP BY name COLLATE NOCASE HAVING proteinG >= 1 ORDER BY proteinG DESC, name LIMIT ?`,
    [store.accountKey, dates.from, dates.to, DEFAULT_QUICK_ADD_NAME, limit],
  );
}

/** The logged days within `dates`. */
export function listDayFibre(store: AccountStore, dates: DateRange) {
  return store.database.runQuery<DayFibre>(
    `SELECT date, sum(data ->> 'fibreG') AS fibreG,
       count(*) - count(data ->> 'fibreG') AS unknownEntryCount
     FROM ${LIVE_ENTRIES} GROUP BY date`,
    [store.accountKey, dates.from, dates.to],
  );
}
