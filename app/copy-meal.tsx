import { router } from "expo-router";
import pluralize from "pluralize";
import { useState } from "react";
import { SlotFields } from "@/components/diary/SlotFields";
import { Button } from "@/components/ui/Button";
import { SectionLabel } from "@/components/ui/SectionLabel";
import { Sheet, SheetScrollView } from "@/components/ui/Sheet";
import { SheetHeader } from "@/components/ui/SheetChrome";
import { addCalendarDays, formatRelativeDay } from "@/domain/calendarDate";
import { MEAL_LABELS } from "@/domain/meal";
import { formatGrams, sumNutrients } from "@/domain/nutrients";
import { useDiary } from "@/hooks/contexts";
import { useDayEntries } from "@/hooks/diary/useDayEntries";
import { useLogFood } from "@/hooks/diary/useLogFood";
import { useSlotParams } from "@/hooks/diary/useSlotParams";
import { useCloseScreen } from "@/hooks/useCloseScreen";

export default function CopyMealSheet() {
  const source = useSlotParams();
  const { today } = useDiary();
  const { logContents } = useLogFood();
  const closeScreen = useCloseScreen();
  const entries =
    useDayEntries(source.date).data?.entries.filter(({ meal }) => meal === source.meal) ?? [];
  const [target, setTarget] = useState({
    ...source,
    date: source.date === today ? addCalendarDays(today, -1) : today,
  });
  const entryCountText = pluralize("entry", entries.length, true);

  async function copyEntries() {
    const message = `Copied to ${MEAL_LABELS[target.meal]} · ${formatRelativeDay(target.date, today)}`;
    if (await logContents(entries, target, message)) closeScreen();
  }

  return (
    <Sheet label="Copy or save meal">
      <SheetScrollView>
        <SheetHeader
          title={MEAL_LABELS[source.meal]}
          subtitle={`${formatRelativeDay(source.date, today)} · ${entryCountText} · ${formatGrams(sumNutrients(entries).proteinG)} protein`}
        />
        <SectionLabel>Copy to</SectionLabel>
        <SlotFields slot={target} onChange={setTarget} />
        <Button
          title={`Copy ${entryCountText}`}
          isDisabled={entries.length === 0}
          onPress={copyEntries}
        />
        {entries.some((entry) => entry.foodId) && (
          <Button
            variant="tinted"
            icon="bookmark-outline"
            title="Save as a meal"
            onPress={() => router.replace({ pathname: "/saved-meal", params: source })}
          />
        )}
      </SheetScrollView>
    </Sheet>
  );
}
