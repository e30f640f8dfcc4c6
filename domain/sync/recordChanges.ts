import type { Goal } from "../goal";
import { deriveDatedId, PROFILE_ID } from "../ids";
import type { Profile } from "../profile";
import type { WeighIn } from "../weighIn";
import type { RecordChange } from "./record";

export function createProfileChange(profile: Profile): RecordChange {
  return { kind: "profile", id: PROFILE_ID, data: profile };
}

export function createGoalChange(goal: Goal): RecordChange {
  return { kind: "goal", id: deriveDatedId("goal", goal.date), data: goal };
}

export function createWeighInChange(weighIn: WeighIn): RecordChange {
  return { kind: "weight", id: deriveDatedId("weight", weighIn.date), data: weighIn };
}
