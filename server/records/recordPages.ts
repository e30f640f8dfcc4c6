import { NIL as LOWEST_UUID } from "uuid";
import { z } from "zod";
import { calendarDateSchema, type DateRange } from "@/domain/calendarDate";
import { idSchema } from "@/domain/ids";
import { RECORD_KINDS, type RecordKind } from "@/domain/sync/recordKinds";
import {
  MAX_READ_BYTES,
  type ListPosition,
  type RecordJson,
  type RecordStore,
} from "../sync/recordStore";

const PAGE_SIZE = 500;
const LARGE_RECORD_PAGE_SIZE = 50;

export const pageTokenSchema = z
  .string()
  .transform((token) => token.split("_"))
  .pipe(z.tuple([calendarDateSchema, idSchema]))
  .transform(([sortDate, id]): ListPosition => ({ sortDate, id }));

export function formatPageToken({ sortDate, id }: ListPosition): string {
  return `${sortDate}_${id}`;
}

type PageRequest = { kind: RecordKind; range: DateRange; start?: ListPosition };
type RecordPage = { records: RecordJson[]; nextStart: ListPosition | undefined };

/** One page of the live records in `range`, ordered by date and then id. */
export async function readRecordPage(
  store: RecordStore,
  accountId: string,
  { kind, range, start = { sortDate: range.from, id: LOWEST_UUID } }: PageRequest,
): Promise<RecordPage> {
  const pageSize = RECORD_KINDS[kind].isLarge ? LARGE_RECORD_PAGE_SIZE : PAGE_SIZE;
  const query = { kind, start, lastDate: range.to, limit: pageSize + 1 };
  const rows = await store.listLiveRecords(accountId, query);
  const byteCount = rows.reduce((sum, row) => sum + row.byteCount, 0);
  // The last row of a read that reached either limit starts the next page.
  const nextStart =
    rows.length > pageSize || (byteCount >= MAX_READ_BYTES && rows.length > 1)
      ? rows.pop()
      : undefined;
  return { records: rows.map((row) => row.json), nextStart };
}
