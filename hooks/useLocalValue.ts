import { useCallback } from "react";
import { readLocalValue, writeLocalValue, type LocalValueKey } from "@/db/localValues";
import { useSession } from "./contexts";
import { reportWriteFailure } from "./useSaveChanges";
import { useStoreQuery } from "./useStoreQuery";

/** The value is `undefined` while it loads and `null` when it has never been set. */
export function useLocalValue<Value>(key: LocalValueKey<Value>) {
  const { store } = useSession();
  const { data } = useStoreQuery({
    key: ["localValue", key.name],
    topics: ["localValue"],
    read: () => readLocalValue(store, key),
  });
  const saveValue = useCallback(
    (value: Value) => reportWriteFailure(writeLocalValue(store, key, value)),
    [store, key],
  );
  return [data, saveValue] as const;
}
