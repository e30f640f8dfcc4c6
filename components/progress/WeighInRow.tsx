import { memo } from "react";
import { View } from "react-native";
import { formatDayHeading } from "@/domain/calendarDate";
import { formatWeightChange } from "@/domain/progress/weightText";
import { formatBodyWeight } from "@/domain/units";
import { useDiary, useUnits } from "@/hooks/contexts";
import { openWeighIn } from "@/hooks/progress/navigation";
import { useDeleteWeighIn, type StoredWeighIn } from "@/hooks/progress/useWeighIns";
import { SYNC_STATE_LABELS, SyncMark } from "../sync/SyncMark";
import { AppText } from "../ui/AppText";
import { CONTINUOUS_CORNERS } from "../ui/Card";
import { Divider } from "../ui/Divider";
import { SwipeableRow } from "../ui/SwipeableRow";

type WeighInRowProps = {
  weighIn: StoredWeighIn;
  /** The weight in the row below; `undefined` in the last row. */
  previousKg: number | undefined;
  isFirst: boolean;
};

export const WeighInRow = memo(function WeighInRow(props: WeighInRowProps) {
  const { weighIn, previousKg, isFirst } = props;
  const { today } = useDiary();
  const { bodyUnit } = useUnits();
  const deleteWeighIn = useDeleteWeighIn();
  const isLast = previousKg === undefined;
  const dateText = formatDayHeading(weighIn.date, today);
  const weightText = formatBodyWeight(weighIn.kg, bodyUnit);
  const changeText = isLast ? null : formatWeightChange(weighIn.kg - previousKg, bodyUnit);
  const labelParts = [dateText, SYNC_STATE_LABELS[weighIn.syncState], weightText, changeText];

  return (
    <View
      className={`overflow-hidden bg-card ${isFirst ? "rounded-t-card" : ""} ${isLast ? "rounded-b-card" : ""}`}
      style={CONTINUOUS_CORNERS}
    >
      {!isFirst && <Divider className="mx-4" />}
      <SwipeableRow
        label={`Edit ${labelParts.filter(Boolean).join(", ")}`}
        onEdit={() => openWeighIn(weighIn.date)}
        onDelete={() => deleteWeighIn(weighIn)}
      >
        <View className="flex-1">
          <AppText>{dateText}</AppText>
          <SyncMark syncState={weighIn.syncState} />
        </View>
        <View className="items-end">
          <AppText variant="strong" isNumeric>
            {weightText}
          </AppText>
          {changeText && (
            <AppText variant="tiny" color="subtle" isNumeric>
              {changeText}
            </AppText>
          )}
        </View>
      </SwipeableRow>
    </View>
  );
});
