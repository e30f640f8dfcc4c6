import { View } from "react-native";
import { formatPeriod, type Period, type PeriodKind } from "@/domain/reports/period";
import { useDiary } from "@/hooks/contexts";
import { AppText } from "../ui/AppText";
import { PeriodSwitcher } from "../ui/PeriodSwitcher";
import { SegmentedControl, type Segment } from "../ui/SegmentedControl";

const PERIOD_SEGMENTS: Segment<PeriodKind>[] = [
  { value: "week", label: "Week" },
  { value: "month", label: "Month" },
  { value: "quarter", label: "Quarter" },
];

type PeriodControlsProps = {
  period: Period;
  onChangeKind(kind: PeriodKind): void;
  /** Leave a handler out to disable its arrow. */
  onPrevious?(): void;
  onNext?(): void;
};

export function PeriodControls({ period, onChangeKind, onPrevious, onNext }: PeriodControlsProps) {
  const { today } = useDiary();
  return (
    <View className="-mb-2 gap-1">
      <SegmentedControl
        label="Report period"
        segments={PERIOD_SEGMENTS}
        value={period.kind}
        onChange={onChangeKind}
      />
      <PeriodSwitcher periodName={period.kind} onPrevious={onPrevious} onNext={onNext}>
        <AppText role="heading" variant="strong" className="text-center">
          {formatPeriod(period, today)}
        </AppText>
      </PeriodSwitcher>
    </View>
  );
}
