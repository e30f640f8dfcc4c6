import { MAX_PULL_RECORDS } from "@/domain/sync/protocol";
import { buildQuickEntry, createEntryChange } from "../../support/records";
import { getDateDaysAgo } from "../../support/seededAccount";

/** One 30 g entry a day, for more than one page of a pull. Today's comes last. */
export function createLongHistory() {
  return Array.from({ length: MAX_PULL_RECORDS + 500 }, (_, daysAgo) =>
    createEntryChange(buildQuickEntry(getDateDaysAgo(daysAgo))),
  ).reverse();
}
