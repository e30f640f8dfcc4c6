import type { CalendarDate } from "../calendarDate";
import type { Goal } from "../goal";
import { deriveDatedId, PROFILE_ID } from "../ids";
import type { Profile } from "../profile";
import type { WeighIn } from "../weighIn";
import type { RecordChange } from "./record";
import type { RecordEdit } from "./recordEdits";

export function createProfileChange(profile: Profile): RecordChange {
  return { kind: "profile", id: PROFILE_ID, data: profile };
}

export function createGoalChange(goal: Goal): RecordChange {
  return { kind: "goal", id: deriveDatedId("goal", goal.date), data: goal };
}

export function createWeighInChange(weighIn: WeighIn): RecordChange {
  return { kind: "weight", id: deriveDatedId("weight", weighIn.date), data: weighIn };
}

export function createExcludedDayChange(date: CalendarDate, isExcluded: boolean): RecordChange {
  const id = deriveDatedId("excludedDay", date);
  return { kind: "excludedDay", id, data: isExcluded ? { date } : null };
}

/** Undoes the deletion of `record`. If it is live again, as after an edit elsewhere, it stays as it is. */
export function createRestoration({ kind, id, data }: RecordChange): RecordEdit {
  return { kind, id, fields: {}, initial: data } as RecordEdit;
}
