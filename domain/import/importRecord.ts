import { z } from "zod";
import { calendarDateSchema } from "../calendarDate";
import { entrySchema } from "../entry";
import { idSchema } from "../ids";
import { nameSchema } from "../text";
import { weighInSchema } from "../weighIn";

export const MAX_IMPORTED_FOODS = 5000;
export const MAX_RECONCILED_IMPORTS = 200;

const countSchema = z.int().min(0);

/** One import. The ids of its entries derive from its id: see `deriveImportedId`. */
export const importSchema = z.object({
  /** The apps that the files came from. */
  name: nameSchema,
  /** Epoch milliseconds. */
  importedAt: countSchema,
  firstDate: calendarDateSchema,
  lastDate: calendarDateSchema,
  dayCount: countSchema,
  entryCount: countSchema,
  weighInCount: countSchema,
  /** For each food, most eaten first: the index of its latest entry, and its number of entries. */
  foods: z.array(z.tuple([countSchema, countSchema])).max(MAX_IMPORTED_FOODS),
  /** The imports that are known to share no day with this one. */
  reconciledImportIds: z.array(idSchema).max(MAX_RECONCILED_IMPORTS),
});

/** The entry or weigh-in `recordId` as it was before an import replaced it, for undoing that. */
export const replacedRecordSchema = z.object({
  recordId: idSchema,
  entry: entrySchema.optional(),
  weighIn: weighInSchema.optional(),
});

export type ImportRecord = z.infer<typeof importSchema> & { id: string };

const INDEX_DIGITS = 8;

/**
 * The id of an import's entry or replaced record: `importId` with `index` as its last hex digits.
 * Unlike a field, it is never inherited by a copy, and it finds an import's rows by primary key.
 */
export function deriveImportedId(importId: string, index: number): string {
  return importId.slice(0, -INDEX_DIGITS) + index.toString(16).padStart(INDEX_DIGITS, "0");
}

/** The lowest and the highest result of `deriveImportedId`. */
export function getImportedIdRange(importId: string): [string, string] {
  return [deriveImportedId(importId, 0), deriveImportedId(importId, 16 ** INDEX_DIGITS - 1)];
}

/** A total order, alike on every device: foods before totals, then the later export. */
function compareByPrecedence(left: ImportRecord, right: ImportRecord): number {
  const getDetail = (record: ImportRecord) =>
    Number(record.foods.length > 0) + Number(record.entryCount > record.dayCount);
  return (
    getDetail(right) - getDetail(left) ||
    (left.lastDate + left.id > right.lastDate + right.id ? -1 : 1)
  );
}

/**
 * The pairs of imports that may hold the same days, because each was made on a device that had not
 * yet received the other. On such a day, `kept` stays and `dropped` goes.
 */
export function listUnreconciledPairs(imports: ImportRecord[]) {
  const diaryImports = imports.filter(({ dayCount }) => dayCount > 0);
  return diaryImports.flatMap((left, index) =>
    diaryImports
      .slice(index + 1)
      .filter((right) => left.firstDate <= right.lastDate && right.firstDate <= left.lastDate)
      .filter(
        (right) =>
          !left.reconciledImportIds.includes(right.id) &&
          !right.reconciledImportIds.includes(left.id),
      )
      .map((right) =>
        compareByPrecedence(left, right) < 0
          ? { kept: left, dropped: right }
          : { kept: right, dropped: left },
      ),
  );
}
