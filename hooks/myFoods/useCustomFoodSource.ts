import { useLocalSearchParams } from "expo-router";
import { findRecord, type LiveRecord } from "@/db/recordReads";
import { createFoodDraft, EMPTY_FOOD_DRAFT } from "@/domain/products/foodDraft";
import { useStoreQuery } from "../useStoreQuery";
import type { CustomFoodRequest } from "./navigation";

/** `record` is absent for a new food. */
export type CustomFoodSource = CustomFoodRequest & { record?: LiveRecord<"food"> };

/** The food that the route names, else the requested or an empty draft. `null` if it is deleted. */
export function useCustomFoodSource(request: CustomFoodRequest | undefined) {
  const { id } = useLocalSearchParams<{ id?: string }>();

  return useStoreQuery({
    key: ["customFoodSource", id, request?.draft],
    topics: id ? ["food"] : [],
    isUncached: true,
    read: async (store): Promise<CustomFoodSource | null> => {
      if (!id) return request ?? { draft: EMPTY_FOOD_DRAFT };
      const record = await findRecord(store, "food", id);
      return record && { record, draft: createFoodDraft(record) };
    },
  });
}
