import { router } from "expo-router";
import { useState } from "react";
import { View } from "react-native";
import { CopyForm } from "@/components/diary/CopyForm";
import { SlotFields } from "@/components/diary/SlotFields";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { SectionLabel } from "@/components/ui/SectionLabel";
import { Sheet, SheetScrollView } from "@/components/ui/Sheet";
import { SheetHeader } from "@/components/ui/SheetChrome";
import { formatRelativeDay } from "@/domain/calendarDate";
import type { DiarySlot } from "@/domain/entry";
import { isSameSlot } from "@/domain/loggingSlot";
import { MEAL_LABELS } from "@/domain/meal";
import { describeEntries } from "@/domain/planning";
import { useDiary } from "@/hooks/contexts";
import { useMealEntries } from "@/hooks/diary/useDayEntries";
import { useMealActions } from "@/hooks/diary/useMealActions";
import { useSlotParams } from "@/hooks/diary/useSlotParams";
import { useCloseScreen } from "@/hooks/useCloseScreen";

type MoveFormProps = { source: DiarySlot; onMove(target: DiarySlot): unknown };

function MoveForm({ source, onMove }: MoveFormProps) {
  const [target, setTarget] = useState(source);
  const targetEntries = useMealEntries(target.date, target.meal);
  const isSource = isSameSlot(source, target);
  const mealLabel = MEAL_LABELS[target.meal];
  const contentText = targetEntries?.length
    ? `${mealLabel} already has ${describeEntries(targetEntries)}`
    : targetEntries && `${mealLabel} is empty.`;

  return (
    <>
      <SectionLabel>Move to</SectionLabel>
      <SlotFields slot={target} onChange={setTarget} />
      <AppText variant="small" color="subtle" numberOfLines={2} className="min-h-9 text-center">
        {isSource ? "Choose another meal or day." : contentText}
      </AppText>
      <Button title={`Move to ${mealLabel}`} isDisabled={isSource} onPress={() => onMove(target)} />
    </>
  );
}

/** A logged meal's menu. */
export default function MealMenuSheet() {
  const source = useSlotParams();
  const { today } = useDiary();
  const closeScreen = useCloseScreen();
  const entries = useMealEntries(source.date, source.meal) ?? [];
  const { moveMeal, clearMeal } = useMealActions(source, entries);
  const [isMoving, setIsMoving] = useState(false);
  const mealLabel = MEAL_LABELS[source.meal];
  const buttonProps = { isCompact: true, isDisabled: entries.length === 0, className: "flex-auto" };

  async function closeWhenSaved(save: Promise<boolean>) {
    if (await save) closeScreen();
  }

  return (
    <Sheet label={`${mealLabel} menu`}>
      <SheetScrollView>
        <SheetHeader
          title={mealLabel}
          subtitle={`${formatRelativeDay(source.date, today)} · ${describeEntries(entries)}`}
        />
        {isMoving ? (
          <MoveForm source={source} onMove={(target) => closeWhenSaved(moveMeal(target))} />
        ) : (
          <>
            <View className="flex-row gap-2">
              {entries.some((entry) => entry.foodId) && (
                <Button
                  {...buttonProps}
                  variant="neutral"
                  title="Save as a meal"
                  onPress={() => router.replace({ pathname: "/saved-meal", params: source })}
                />
              )}
              <Button
                {...buttonProps}
                variant="neutral"
                title="Move"
                onPress={() => setIsMoving(true)}
              />
              <Button
                {...buttonProps}
                variant="danger"
                title="Clear"
                onPress={() => closeWhenSaved(clearMeal())}
              />
            </View>
            <CopyForm source={source} entries={entries} />
          </>
        )}
      </SheetScrollView>
    </Sheet>
  );
}
