import { useMemo, useState } from "react";
import { View } from "react-native";
import { formatCalendarDate, type CalendarDate } from "@/domain/calendarDate";
import { clampToRange } from "@/domain/numbers";
import { formatPeriod, type Period } from "@/domain/reports/period";
import {
  BAR_METRICS,
  describeBarGoals,
  describeBars,
  describeBarValue,
  listReportBars,
  type BarMetric,
  type ReportBar,
} from "@/domain/reports/reportBars";
import { useDiary } from "@/hooks/contexts";
import { openDiaryDay } from "@/hooks/progress/navigation";
import type { ReportDetails } from "@/hooks/reports/useReport";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { Card, CardHeader } from "../ui/Card";
import { ChartFrame } from "../ui/ChartFrame";
import { EmptyState } from "../ui/EmptyState";
import { PeriodSwitcher } from "../ui/PeriodSwitcher";
import { SegmentedControl, type Segment } from "../ui/SegmentedControl";
import { Touchable } from "../ui/Touchable";
import { BAR_CHART_HEIGHT, BarHighlight, layOutBars, ReportBarChart } from "./ReportBarChart";

const METRIC_SEGMENTS: Segment<BarMetric>[] = [
  { value: "proteinG", label: BAR_METRICS.proteinG.label },
  { value: "kcal", label: BAR_METRICS.kcal.label },
];

type SelectableBarsProps = {
  title: string;
  period: Period;
  metric: BarMetric;
  bars: ReportBar[];
  onOpenDate(date: CalendarDate): void;
};

/** A touch selects a bar and a tap opens it. The row below does both with buttons. */
function SelectableBars({ title, period, metric, bars, onOpenDate }: SelectableBarsProps) {
  const { today } = useDiary();
  const [touchedDate, setTouchedDate] = useState<CalendarDate>();
  const pastBars = bars.filter(({ date }) => date <= today);
  const selectedBar =
    pastBars.find(({ date }) => date === touchedDate) ??
    pastBars.findLast(({ value }) => value !== null) ??
    pastBars[0];
  if (!selectedBar) return null;

  const selectedIndex = bars.indexOf(selectedBar);
  const [previousBar, nextBar] = [pastBars[selectedIndex - 1], pastBars[selectedIndex + 1]];
  const dateText =
    period.kind === "quarter"
      ? selectedBar.name
      : formatCalendarDate(selectedBar.date, "EEE d MMMM");
  const valueText = describeBarValue(selectedBar, metric);

  function findDateAt(x: number, width: number): CalendarDate {
    const index = layOutBars(bars.length, width).getIndexAt(x);
    return pastBars[clampToRange(index, { min: 0, max: pastBars.length - 1 })]?.date ?? today;
  }

  return (
    <View className="-mb-2">
      <AppText variant="small" color="subtle" className="pb-1 text-right">
        {describeBarGoals(bars, metric)}
      </AppText>
      <ChartFrame
        summary={`${title} for the ${period.kind}, ${formatPeriod(period, today)}. ${describeBars(bars, metric)}`}
        height={BAR_CHART_HEIGHT}
        renderChart={(width) => (
          <>
            <BarHighlight index={selectedIndex} barCount={bars.length} width={width} />
            <ReportBarChart bars={bars} metric={metric} width={width} />
          </>
        )}
        onTouch={(x, width) => setTouchedDate(findDateAt(x, width))}
        onTap={(x, width) => onOpenDate(findDateAt(x, width))}
      />
      <PeriodSwitcher
        periodName="bar"
        onPrevious={previousBar && (() => setTouchedDate(previousBar.date))}
        onNext={nextBar && (() => setTouchedDate(nextBar.date))}
      >
        <Touchable
          aria-label={`Open ${dateText}: ${valueText}`}
          onPress={() => onOpenDate(selectedBar.date)}
          className="min-h-touch items-center justify-center self-stretch"
        >
          <AppText variant="small" color="subtle">
            {dateText}
          </AppText>
          <AppText variant="strong" color="brand" isNumeric>
            {valueText}
          </AppText>
        </Touchable>
      </PeriodSwitcher>
    </View>
  );
}

type BarChartCardProps = { details: ReportDetails; onOpenWeek(date: CalendarDate): void };

export function BarChartCard({ details: { report, diaryDays }, onOpenWeek }: BarChartCardProps) {
  const { today } = useDiary();
  const { period, daysLogged } = report;
  const [metric, setMetric] = useState<BarMetric>("proteinG");
  const bars = useMemo(
    () => listReportBars(metric, period, diaryDays),
    [metric, period, diaryDays],
  );
  const isByWeek = period.kind === "quarter";
  const title = `${BAR_METRICS[metric].label} by ${isByWeek ? "week" : "day"}`;
  const openDay = (date: CalendarDate) => openDiaryDay(date, today);

  return (
    <Card>
      <CardHeader icon="chart-bar" title={title} />
      {daysLogged > 0 ? (
        <>
          <SegmentedControl
            label="Chart"
            segments={METRIC_SEGMENTS}
            value={metric}
            onChange={setMetric}
          />
          <SelectableBars
            title={title}
            period={period}
            metric={metric}
            bars={bars}
            onOpenDate={isByWeek ? onOpenWeek : openDay}
          />
        </>
      ) : (
        <EmptyState
          icon="silverware-fork-knife"
          message={`Nothing is logged in this ${period.kind}.`}
        >
          <Button variant="tinted" title="Open your diary" onPress={() => openDay(period.to)} />
        </EmptyState>
      )}
    </Card>
  );
}
