import pLimit from "p-limit";
import { useEffect, useMemo, useState } from "react";
import { applyRowEdits, type RowEdits } from "@/domain/mealText/mealRows";
import {
  readSearchText,
  type ReadOptions,
  type TextReading,
} from "@/domain/mealText/readSearchText";
import type { TypedAmount } from "@/domain/mealText/typedAmount";
import { useUnits } from "../contexts";
import { useFoodCatalog } from "../diary/useFoodCatalog";
import { useRegion } from "../useRegion";
import { useOwnItems } from "./useOwnItems";

export type FoodSearchOptions = {
  initialText?: string;
  defaultAmount?: TypedAmount | null;
  /** Ranks uncooked forms first, as a recipe weighs them. */
  prefersRaw?: boolean;
  /** Leaves out saved meals and quick adds, which a meal or a recipe cannot hold. */
  isFoodsOnly?: boolean;
};

export type FoodSearch = ReturnType<typeof useFoodSearch>;

/** `reading` is `null` if the search failed. */
type Outcome = { text: string; reading: TextReading | null };

/** One text is read at a time, so that the keystrokes made meanwhile cost only one more read. */
const enqueueRead = pLimit(1);

function useTextReading(text: string, options: ReadOptions | undefined) {
  const catalog = useFoodCatalog();
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  const [attemptCount, setAttemptCount] = useState(0);
  const isBlank = text.trim() === "";
  if (isBlank && outcome) setOutcome(null);

  useEffect(() => {
    if (isBlank || !options) return;
    let isCurrent = true;
    void enqueueRead(async () => {
      if (!isCurrent) return;
      const reading = await readSearchText(catalog, text, options).catch((error: unknown) => {
        console.error("Food search failed", error);
        return null;
      });
      setOutcome({ text, reading });
    });
    return () => {
      isCurrent = false;
    };
  }, [catalog, text, isBlank, options, attemptCount]);

  return { outcome, retryRead: () => setAttemptCount(attemptCount + 1) };
}

/** The state of a search field: its text, what that reads as, and the edits to a typed meal. */
export function useFoodSearch(searchOptions: FoodSearchOptions = {}) {
  const { initialText = "", defaultAmount, prefersRaw, isFoodsOnly = false } = searchOptions;
  const [text, setText] = useState(initialText);
  const [edits, setEdits] = useState<RowEdits>({});
  const region = useRegion();
  const { foodUnit } = useUnits();
  const ownItemsQuery = useOwnItems(isFoodsOnly);
  const ownItems = ownItemsQuery.data;

  const options = useMemo(() => {
    const pinnedTerms = Object.values(edits).map(({ terms }) => terms);
    return ownItems && { ownItems, region, foodUnit, prefersRaw, defaultAmount, pinnedTerms };
  }, [ownItems, region, foodUnit, prefersRaw, defaultAmount, edits]);
  const { outcome, retryRead } = useTextReading(text, options);
  const reading = outcome?.reading ?? null;
  const settings = { region, foodUnit };

  function changeText(nextText: string) {
    setText(nextText);
    if (nextText === "") setEdits({});
  }

  return {
    searchOptions,
    settings,
    text,
    changeText,
    reading,
    namedMeal: reading && reading.kind !== "limit" ? reading.meal : null,
    /** Whether `reading` is still missing, or that of an earlier text. */
    isStale: text.trim() !== "" && outcome?.text !== text,
    isError: ownItemsQuery.isError || outcome?.reading === null,
    refetch: ownItemsQuery.isError ? ownItemsQuery.refetch : retryRead,
    habits: ownItemsQuery.habits,
    ownItems: ownItems ?? [],
    ...applyRowEdits(reading?.kind === "meal" ? reading.typedFoods : [], edits, settings),
    setEdits,
  };
}
