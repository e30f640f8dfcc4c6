import { v5 as createNameBasedUuid } from "uuid";
import { z } from "zod";
import type { CalendarDate } from "./calendarDate";
import type { FoodSource } from "./food";
import type { RecordKind } from "./sync/recordKinds";

// Stored ids depend on this namespace and on the name formats below. Never change them.
const ID_NAMESPACE = "7d3f6c1e-52a4-4b8e-9c0d-6f1a2e8b4d57";

export const idSchema = z.uuid().toLowerCase();

/** Each account has one profile record, under this id. */
export const PROFILE_ID = createNameBasedUuid("profile", ID_NAMESPACE);

/** The id of a record that exists at most once a date, so that two devices write the same row. */
export function deriveDatedId(kind: RecordKind, date: CalendarDate): string {
  return createNameBasedUuid(`${kind}:${date}`, ID_NAMESPACE);
}

/** The id of a table food or a product. `code` is the source's own code or normalised barcode. */
export function deriveFoodId(source: Exclude<FoodSource, "custom">, code: string): string {
  return createNameBasedUuid(`${source}:${code}`, ID_NAMESPACE);
}
