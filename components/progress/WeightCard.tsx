import { router } from "expo-router";
import { useState } from "react";
import { View } from "react-native";
import { addCalendarDays, SUPPORTED_DATES, type CalendarDate } from "@/domain/calendarDate";
import { describeLatestWeighIn } from "@/domain/progress/weightText";
import { useDiary, useUnits } from "@/hooks/contexts";
import { openPaywall } from "@/hooks/navigation";
import { openWeighIn } from "@/hooks/progress/navigation";
import { useWeightProgress } from "@/hooks/progress/useWeightProgress";
import { PaidPill } from "../billing/PaidPill";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { EmptyState } from "../ui/EmptyState";
import { ListRow } from "../ui/ListRow";
import { QueryPlaceholder } from "../ui/QueryPlaceholder";
import { SegmentedControl } from "../ui/SegmentedControl";
import { WeightChart } from "./WeightChart";
import { WeightHeadline } from "./WeightHeadline";

const RANGES = ["1M", "3M", "1Y", "All"] as const;
const RANGE_DAYS = { "1M": 30, "3M": 91, "1Y": 365 };
const RANGE_SEGMENTS = RANGES.map((range) => ({ value: range, label: range }));

type ChartRange = (typeof RANGES)[number];

function getRangeStart(range: ChartRange, today: CalendarDate): CalendarDate {
  return range === "All" ? SUPPORTED_DATES.from : addCalendarDays(today, -RANGE_DAYS[range]);
}

export function WeightCard() {
  const { today, tier, visibleDates } = useDiary();
  const { bodyUnit } = useUnits();
  const [chosenRange, setChosenRange] = useState<ChartRange>("3M");
  const isVisible = (range: ChartRange) => getRangeStart(range, today) >= visibleDates.from;
  const shownRange = isVisible(chosenRange) ? chosenRange : "1M";
  const query = useWeightProgress({ from: getRangeStart(shownRange, today), to: today });

  function chooseRange(range: ChartRange) {
    setChosenRange(range);
    if (!isVisible(range)) openPaywall("history");
  }

  if (query.data === undefined) {
    return (
      <Card className="min-h-96 justify-center">
        <QueryPlaceholder query={query} />
      </Card>
    );
  }
  if (query.data === null) {
    return (
      <Card>
        <EmptyState icon="scale-bathroom" message="Weigh in to start your trend.">
          <Button title="Add your first weight" onPress={() => openWeighIn()} />
        </EmptyState>
      </Card>
    );
  }

  const { trend, projection, series, latestWeighIn } = query.data;
  return (
    <Card>
      <WeightHeadline trend={trend} projection={projection} />
      <WeightChart series={series} bodyUnit={bodyUnit} />
      <SegmentedControl
        label="Chart range"
        segments={RANGE_SEGMENTS}
        value={shownRange}
        onChange={chooseRange}
      />
      <View className="-mx-4 -mb-4">
        <ListRow
          title="Weigh-ins"
          detail={latestWeighIn && describeLatestWeighIn(latestWeighIn, bodyUnit, today)}
          onPress={() => router.navigate("/weigh-ins")}
        />
        {tier === "free" && (
          <ListRow title="Projected target date" onPress={() => openPaywall("progress")}>
            <PaidPill />
          </ListRow>
        )}
      </View>
    </Card>
  );
}
