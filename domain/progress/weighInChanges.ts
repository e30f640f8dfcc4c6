import type { RecordChange } from "../sync/record";
import { createWeighInChange } from "../sync/recordChanges";
import type { WeighIn } from "../weighIn";

/** The writes that turn the weigh-ins `before` into `after`. Swapping the arguments undoes them. */
export function listWeighInChanges(before: WeighIn[], after: WeighIn[]): RecordChange[] {
  const deletions = before
    .filter(({ date }) => !after.some((weighIn) => weighIn.date === date))
    .map((weighIn) => ({ ...createWeighInChange(weighIn), data: null }));
  return [...deletions, ...after.map(createWeighInChange)];
}
