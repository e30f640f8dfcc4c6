import { Readable } from "node:stream";
import { SUPPORTED_DATES } from "@/domain/calendarDate";
import { CSV_HEADER, formatCsvRows } from "@/domain/csvExport";
import type { Entry } from "@/domain/entry";
import { getEntitlement } from "../billing/entitlement";
import type { Dependencies } from "../dependencies";
import { ApiError } from "../http/apiError";
import type { HttpServer } from "../http/httpServer";
import { runPaced } from "../rateLimits/accountLimits";
import { enforceRateLimit } from "../rateLimits/rateLimits";
import { readRecordPage } from "../records/recordPages";
import type { ListPosition, RecordStore } from "../sync/recordStore";

/** Bounds the memory of an export. A day with more entries is sorted in parts. */
const MAX_HELD_ENTRIES = 2000;

/** Yields the file page by page. A day that continues on the next page is held back for sorting. */
async function* generateCsvChunks(store: RecordStore, accountId: string): AsyncGenerator<string> {
  yield CSV_HEADER;
  let heldEntries: Entry[] = [];
  let start: ListPosition | undefined;

  async function readNextChunk(): Promise<string> {
    const page = await readRecordPage(store, accountId, {
      kind: "entry",
      range: SUPPORTED_DATES,
      start,
    });
    const entries = heldEntries.concat(page.records.map((json): Entry => JSON.parse(json).data));
    const incompleteDate =
      heldEntries.length < MAX_HELD_ENTRIES ? page.nextStart?.sortDate : undefined;
    heldEntries = entries.filter((entry) => entry.date === incompleteDate);
    start = page.nextStart;
    return formatCsvRows(entries.filter((entry) => entry.date !== incompleteDate));
  }

  do yield await runPaced(readNextChunk);
  while (start);
}

export function registerExportRoutes(server: HttpServer, dependencies: Dependencies): void {
  server.get("/v1/export", async ({ accountId, log }, reply) => {
    const { tier } = await getEntitlement(dependencies, accountId, log);
    if (tier !== "paid") throw new ApiError("paid_plan_required");
    await enforceRateLimit(dependencies, "exports", accountId);
    return reply
      .type("text/csv; charset=utf-8")
      .header("content-disposition", 'attachment; filename="wheypoint-diary.csv"')
      .send(Readable.from(generateCsvChunks(dependencies.stores.records, accountId)));
  });
}
