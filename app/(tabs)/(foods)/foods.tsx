import { useState } from "react";
import { CustomFoodList } from "@/components/myFoods/CustomFoodList";
import { RECORD_KIND_LABELS } from "@/components/myFoods/recordKinds";
import { SavedMealList } from "@/components/myFoods/SavedMealList";
import { Button } from "@/components/ui/Button";
import { SegmentedControl, type Segment } from "@/components/ui/SegmentedControl";
import { TabScreen } from "@/components/ui/TabScreen";
import type { LimitedRecordKind } from "@/domain/freeLimits";
import { openRecordEditor } from "@/hooks/myFoods/navigation";

const KIND_SEGMENTS: Segment<LimitedRecordKind>[] = [
  { value: "food", label: "Foods" },
  { value: "savedMeal", label: "Meals" },
];

export default function MyFoodsScreen() {
  const [kind, setKind] = useState<LimitedRecordKind>("food");
  const List = kind === "food" ? CustomFoodList : SavedMealList;
  return (
    <TabScreen
      title="My foods"
      actions={
        <Button
          variant="tinted"
          icon="plus"
          title={`New ${RECORD_KIND_LABELS[kind].noun}`}
          onPress={() => openRecordEditor(kind)}
        />
      }
    >
      <List
        header={
          <SegmentedControl label="Show" segments={KIND_SEGMENTS} value={kind} onChange={setKind} />
        }
      />
    </TabScreen>
  );
}
