import { addCalendarDays, type DateRange } from "@/domain/calendarDate";
import { deriveDatedId } from "@/domain/ids";
import { listWeighInChanges } from "@/domain/progress/weighInChanges";
import { TREND_WARM_UP_DAYS } from "@/domain/progress/weightTrend";
import type { WeighIn } from "@/domain/weighIn";
import { runStoreTransaction, type AccountStore } from "./accountStore";
import { findRecord } from "./recordReads";
import { writeRecords } from "./recordWrites";

const LIVE_WEIGH_INS = "records WHERE account_key = ? AND kind = 'weight' AND data IS NOT NULL";

/**
 * The weigh-ins that determine the trend on `dates`, oldest first: those within `dates` and the
 * warm-up before it, and the one carried forward into the warm-up. They arrive as a single row,
 * since each row has a cost on the way out of SQLite.
 */
export async function listTrendWeighIns(store: AccountStore, dates: DateRange): Promise<WeighIn[]> {
  const warmUpStart = addCalendarDays(dates.from, -TREND_WARM_UP_DAYS);
  const [row] = await store.database.runQuery<{ weighIns: string }>(
    `SELECT json_group_array(json(data) ORDER BY date) AS weighIns FROM ${LIVE_WEIGH_INS}
     AND date BETWEEN (SELECT coalesce(max(date), '') FROM ${LIVE_WEIGH_INS} AND date <= ?) AND ?`,
    [store.accountKey, store.accountKey, warmUpStart, dates.to],
  );
  return row ? JSON.parse(row.weighIns) : [];
}

/**
 * Undoes the change from the weigh-ins `before` to `after`. Resolves to `false`, with nothing
 * written, if one of their dates has been changed again since.
 */
export function revertWeighIns(store: AccountStore, before: WeighIn[], after: WeighIn[]) {
  return runStoreTransaction(store, async (transactionStore) => {
    for (const { date } of [...before, ...after]) {
      const stored = await findRecord(transactionStore, "weight", deriveDatedId("weight", date));
      if (stored?.kg !== after.find((weighIn) => weighIn.date === date)?.kg) return false;
    }
    await writeRecords(transactionStore, listWeighInChanges(after, before));
    return true;
  });
}
