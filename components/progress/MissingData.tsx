import { View } from "react-native";
import { describeMissingData, type DataRequirement } from "@/domain/progress/expenditureText";
import { AppText } from "../ui/AppText";
import { LabeledBar } from "./LabeledBar";

type MissingDataProps = { requirements: DataRequirement[] };

export function MissingData({ requirements }: MissingDataProps) {
  return (
    <>
      <View className="gap-1">
        <AppText variant="heading">Need more data</AppText>
        <AppText variant="small">{describeMissingData(requirements)}</AppText>
      </View>
      {requirements.map(({ label, count, minCount }) => (
        <LabeledBar
          key={label}
          label={label}
          value={`${Math.min(count, minCount)} of ${minCount}`}
          progress={Math.min(count / minCount, 1)}
        />
      ))}
    </>
  );
}
