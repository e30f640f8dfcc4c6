import fc from "fast-check";
import { MS_PER_DAY } from "@/domain/calendarDate";

export const DEVICE_COUNT = 3;

/** Every device edits these few entries, so conflicts are frequent. The first is never deleted. */
export const SHARED_ENTRY_COUNT = 3;

const TEN_YEARS_MS = 3650 * MS_PER_DAY;

export const EDITED_FIELDS = ["name", "order", "amount"] as const;

export type Release = "1.0.0" | "later";

export type Edit =
  | { type: "create"; entryCount: number }
  | { type: "update"; entryIndex: number; field: (typeof EDITED_FIELDS)[number] }
  | { type: "delete"; entryIndex: number };

/** What happens after the server has committed a push, before the device reads the reply. */
export type PushFault = { type: "lostReply" } | { type: "crash" } | { type: "edit"; edit: Edit };

export type Action =
  | { type: "edit"; edit: Edit; pushFault: PushFault | null }
  | { type: "disconnect" | "reconnect" | "restart" | "signInAgain" }
  | { type: "setClock"; offsetMs: number }
  /** A copy of one of the device's earlier push requests reaches the server late. */
  | { type: "duplicatePush"; pushesAgo: number };

export type Operation = {
  deviceIndex: number;
  elapsedMs: number;
  action: Action | { type: "otherRelease"; release: Release };
};

const editArbitrary: fc.Arbitrary<Edit> = fc.oneof(
  {
    weight: 4,
    arbitrary: fc.record({
      type: fc.constant("update"),
      entryIndex: fc.nat(SHARED_ENTRY_COUNT - 1),
      field: fc.constantFrom(...EDITED_FIELDS),
    }),
  },
  fc.record({
    type: fc.constant("delete"),
    entryIndex: fc.integer({ min: 1, max: SHARED_ENTRY_COUNT - 1 }),
  }),
  fc.constant({ type: "create", entryCount: 1 }),
);

const pushFaultArbitrary: fc.Arbitrary<PushFault | null> = fc.oneof(
  fc.constant(null),
  fc.record({ type: fc.constantFrom("lostReply", "crash") }),
  fc.record({ type: fc.constant("edit"), edit: editArbitrary }),
);

const editActionArbitrary: fc.Arbitrary<Action> = fc.record({
  type: fc.constant("edit"),
  edit: editArbitrary,
  pushFault: pushFaultArbitrary,
});

const actionArbitrary: fc.Arbitrary<Operation["action"]> = fc.oneof(
  { weight: 8, arbitrary: editActionArbitrary },
  { weight: 3, arbitrary: fc.record({ type: fc.constant("reconnect") }) },
  {
    weight: 2,
    arbitrary: fc.record({ type: fc.constantFrom("disconnect", "restart", "signInAgain") }),
  },
  fc.record({
    type: fc.constant("setClock"),
    offsetMs: fc.constantFrom(0, -90_000, 90_000, -TEN_YEARS_MS, TEN_YEARS_MS),
  }),
  fc.record({ type: fc.constant("duplicatePush"), pushesAgo: fc.nat(3) }),
  {
    weight: 2,
    arbitrary: fc.record({
      type: fc.constant("otherRelease"),
      release: fc.constantFrom("1.0.0", "later"),
    }),
  },
);

export const operationArbitrary: fc.Arbitrary<Operation> = fc.record({
  deviceIndex: fc.nat(DEVICE_COUNT - 1),
  // Steps of 0 and 1 ms produce ties.
  elapsedMs: fc.constantFrom(0, 0, 0, 1, 60_000),
  action: actionArbitrary,
});
