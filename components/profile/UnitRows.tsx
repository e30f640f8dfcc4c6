import { View } from "react-native";
import { bodyUnitSchema, foodUnitSchema } from "@/domain/units";
import { useUpdateProfile } from "@/hooks/account/useUpdateProfile";
import { useUnits } from "@/hooks/contexts";
import { ListRow } from "../ui/ListRow";
import { SegmentedControl } from "../ui/SegmentedControl";

const BODY_UNIT_SEGMENTS = bodyUnitSchema.options.map((value) => ({ value, label: value }));
const FOOD_UNIT_SEGMENTS = foodUnitSchema.options.map((value) => ({ value, label: value }));

export function BodyUnitRow() {
  const updateProfile = useUpdateProfile();
  return (
    <ListRow icon="scale-bathroom" title="Body weight">
      <View className="my-1 w-36">
        <SegmentedControl
          label="Body weight unit"
          segments={BODY_UNIT_SEGMENTS}
          value={useUnits().bodyUnit}
          onChange={(bodyUnit) => updateProfile({ bodyUnit })}
        />
      </View>
    </ListRow>
  );
}

export function FoodUnitRow() {
  const updateProfile = useUpdateProfile();
  return (
    <ListRow icon="scale" title="Food weight">
      <View className="my-1 w-36">
        <SegmentedControl
          label="Food weight unit"
          segments={FOOD_UNIT_SEGMENTS}
          value={useUnits().foodUnit}
          onChange={(foodUnit) => updateProfile({ foodUnit })}
        />
      </View>
    </ListRow>
  );
}
