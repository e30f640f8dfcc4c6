import { useState } from "react";
import { CustomFoodList } from "@/components/myFoods/CustomFoodList";
import { RECORD_KIND_LABELS } from "@/components/myFoods/recordKinds";
import { SavedMealList } from "@/components/myFoods/SavedMealList";
import { Button } from "@/components/ui/Button";
import { SegmentedControl, type Segment } from "@/components/ui/SegmentedControl";
import { TabScreen } from "@/components/ui/TabScreen";
import { openRecordEditor, type EditorKind } from "@/hooks/myFoods/navigation";
import { useIsNarrowScreen } from "@/hooks/useIsNarrowScreen";

const KIND_SEGMENTS: Segment<EditorKind>[] = [
  { value: "food", label: "Foods" },
  { value: "recipe", label: "Recipes" },
  { value: "savedMeal", label: "Meals" },
];

export default function MyFoodsScreen() {
  const [kind, setKind] = useState<EditorKind>("food");
  const isNarrowScreen = useIsNarrowScreen();
  const newLabel = `New ${RECORD_KIND_LABELS[kind].noun}`;
  const header = (
    <SegmentedControl label="Show" segments={KIND_SEGMENTS} value={kind} onChange={setKind} />
  );
  return (
    <TabScreen
      title="My foods"
      actions={
        <Button
          variant="tinted"
          icon="plus"
          title={isNarrowScreen ? "New" : newLabel}
          label={newLabel}
          onPress={() => openRecordEditor(kind)}
        />
      }
    >
      {kind === "food" ? (
        <CustomFoodList header={header} />
      ) : (
        <SavedMealList key={kind} kind={kind} header={header} />
      )}
    </TabScreen>
  );
}
