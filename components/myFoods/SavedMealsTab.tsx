import { Fragment } from "react";
import { View } from "react-native";
import { createEntryContent, type DiarySlot } from "@/domain/entry";
import { useLogFood } from "@/hooks/diary/useLogFood";
import { openRecordEditor } from "@/hooks/myFoods/navigation";
import { useSavedMeals, type ResolvedMeal } from "@/hooks/myFoods/useSavedMeals";
import { Button } from "../ui/Button";
import { Divider } from "../ui/Divider";
import { IconButton } from "../ui/IconButton";
import { QueryPlaceholder } from "../ui/QueryPlaceholder";
import { SheetScrollView } from "../ui/Sheet";
import { Touchable } from "../ui/Touchable";
import { NoRecordsState } from "./NoRecordsState";
import { describeRowSummary, RowSummary, summarizeMeal } from "./RowSummary";

type LoggableMealRowProps = { savedMeal: ResolvedMeal; slot: DiarySlot };

function LoggableMealRow({ savedMeal, slot }: LoggableMealRowProps) {
  const { id, name, portions } = savedMeal;
  const { logContents } = useLogFood();
  const summary = summarizeMeal(savedMeal);
  return (
    <View className="-mr-1.5 flex-row items-center gap-2">
      <Touchable
        ignoresDoubleTap
        aria-label={`Log ${describeRowSummary(summary)}`}
        onPress={() => logContents(portions.map(createEntryContent), slot, `Logged ${name}`)}
        className="flex-1 flex-row py-2.5"
      >
        <RowSummary {...summary} />
      </Touchable>
      <IconButton
        isRound
        icon="pencil-outline"
        label={`Change ${name}`}
        onPress={() => openRecordEditor("savedMeal", id)}
      />
    </View>
  );
}

type SavedMealsTabProps = { slot: DiarySlot };

/** Add Food's Meals tab. */
export function SavedMealsTab({ slot }: SavedMealsTabProps) {
  const query = useSavedMeals();
  if (!query.data) return <QueryPlaceholder query={query} />;
  if (query.data.length === 0) return <NoRecordsState kind="savedMeal" />;
  return (
    <SheetScrollView className="pb-20">
      {query.data.map((savedMeal, index) => (
        <Fragment key={savedMeal.id}>
          {index > 0 && <Divider />}
          <LoggableMealRow savedMeal={savedMeal} slot={slot} />
        </Fragment>
      ))}
      <Button
        variant="neutral"
        icon="plus"
        title="Create a meal"
        className="mt-3"
        onPress={() => openRecordEditor("savedMeal")}
      />
    </SheetScrollView>
  );
}
