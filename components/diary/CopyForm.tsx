import pluralize from "pluralize";
import { useState } from "react";
import { View } from "react-native";
import { formatRelativeDay, type CalendarDate } from "@/domain/calendarDate";
import type { Entry } from "@/domain/entry";
import { MEAL_LABELS, type Meal } from "@/domain/meal";
import { copyEntries, describeEntries, listCopyDates } from "@/domain/planning";
import { useDiary } from "@/hooks/contexts";
import { useMealEntries } from "@/hooks/diary/useDayEntries";
import { useLogFood } from "@/hooks/diary/useLogFood";
import { openPaywall } from "@/hooks/navigation";
import { useCloseScreen } from "@/hooks/useCloseScreen";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { Icon } from "../ui/Icon";
import { IconButton } from "../ui/IconButton";
import { SectionLabel } from "../ui/SectionLabel";
import { Touchable } from "../ui/Touchable";
import { MealSelector } from "./MealSelector";

type TargetRowProps = {
  date: CalendarDate;
  meal?: Meal;
  isSource: boolean;
  isChecked: boolean;
  onToggle(): void;
};

/** A day to copy to, with what it already holds. */
function TargetRow({ date, meal, isSource, isChecked, onToggle }: TargetRowProps) {
  const dayName = formatRelativeDay(date, useDiary().today);
  const entries = useMealEntries(date, meal);
  const contentText = entries?.length ? `Has ${describeEntries(entries)}` : entries && "Empty";
  const detail = isSource ? `This ${meal ? "meal" : "day"}` : contentText;
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      aria-label={[dayName, detail].filter(Boolean).join(", ")}
      disabled={isSource}
      onPress={onToggle}
      className="min-h-touch flex-row items-center gap-3"
    >
      <Icon
        name={isChecked ? "checkbox-marked" : "checkbox-blank-outline"}
        size={24}
        color={isChecked ? "brand" : "subtle"}
      />
      <AppText>{dayName}</AppText>
      <AppText variant="small" color="subtle" numberOfLines={2} className="flex-1 text-right">
        {detail}
      </AppText>
    </Touchable>
  );
}

type CopyFormProps = {
  /** Without a `meal`, the whole day. */
  source: { date: CalendarDate; meal?: Meal };
  entries: Entry[];
};

/** Copies a meal or a day to any number of days, and closes its sheet. */
export function CopyForm({ source, entries }: CopyFormProps) {
  const { today, loggableDates } = useDiary();
  const { logEntries } = useLogFood();
  const closeScreen = useCloseScreen();
  const [meal, setMeal] = useState(source.meal);
  const [pageIndex, setPageIndex] = useState(0);
  const [checkedDates, setCheckedDates] = useState(source.date < today ? [today] : []);

  const isSource = (date: CalendarDate) => date === source.date && meal === source.meal;
  const targetDates = checkedDates.filter((date) => !isSource(date));
  const [firstDate, secondDate] = targetDates;
  const targetText =
    firstDate && !secondDate
      ? formatRelativeDay(firstDate, today)
      : pluralize("day", targetDates.length, true);

  function toggleDate(date: CalendarDate) {
    setCheckedDates((dates) =>
      dates.includes(date) ? dates.filter((other) => other !== date) : [...dates, date],
    );
  }

  function showEarlierDays() {
    if (listCopyDates(loggableDates, pageIndex + 1).length > 0) setPageIndex(pageIndex + 1);
    else openPaywall("history");
  }

  async function copyAndClose() {
    const message = `Copied to ${meal ? `${MEAL_LABELS[meal]} · ` : ""}${targetText}`;
    if (await logEntries(copyEntries(entries, targetDates, meal), message)) closeScreen();
  }

  return (
    <>
      <View className="-my-2 -mr-2.5 flex-row items-center">
        <SectionLabel className="flex-1">Copy to</SectionLabel>
        <IconButton icon="chevron-left" label="Earlier days" onPress={showEarlierDays} />
        <IconButton
          icon="chevron-right"
          label="Later days"
          isDisabled={pageIndex === 0}
          onPress={() => setPageIndex(pageIndex - 1)}
        />
      </View>
      {meal && <MealSelector meal={meal} onChange={setMeal} />}
      <View className="-my-1">
        {listCopyDates(loggableDates, pageIndex).map((date) => (
          <TargetRow
            key={date}
            date={date}
            meal={meal}
            isSource={isSource(date)}
            isChecked={targetDates.includes(date)}
            onToggle={() => toggleDate(date)}
          />
        ))}
      </View>
      <Button
        title={firstDate ? `Copy to ${targetText}` : "Choose the days"}
        isDisabled={!firstDate || entries.length === 0}
        onPress={copyAndClose}
      />
    </>
  );
}
