import { formatPeriod } from "@/domain/reports/period";
import { describeProteinBars } from "@/domain/reports/proteinBars";
import { useDiary } from "@/hooks/contexts";
import { openDiaryDay } from "@/hooks/progress/navigation";
import type { ReportDetails } from "@/hooks/reports/useReport";
import { Button } from "../ui/Button";
import { Card, CardHeader } from "../ui/Card";
import { ChartFrame } from "../ui/ChartFrame";
import { EmptyState } from "../ui/EmptyState";
import { Pill } from "../ui/Pill";
import { BAR_CHART_HEIGHT, ProteinBarChart } from "./ProteinBarChart";

type ProteinChartCardProps = { details: ReportDetails };

export function ProteinChartCard({ details: { report, bars, goalText } }: ProteinChartCardProps) {
  const { today } = useDiary();
  const { period, daysLogged } = report;
  const title = period.kind === "quarter" ? "Protein by week" : "Protein by day";

  return (
    <Card>
      <CardHeader icon="chart-bar" title={title}>
        {goalText && <Pill text={goalText} />}
      </CardHeader>
      {daysLogged > 0 ? (
        <ChartFrame
          summary={`${title} for the ${period.kind}, ${formatPeriod(period, today)}. ${describeProteinBars(bars)}`}
          height={BAR_CHART_HEIGHT}
          renderChart={(width) => <ProteinBarChart bars={bars} width={width} />}
        />
      ) : (
        <EmptyState
          icon="silverware-fork-knife"
          message={`Nothing is logged in this ${period.kind}.`}
        >
          <Button
            variant="tinted"
            title="Open your diary"
            onPress={() => openDiaryDay(period.to, today)}
          />
        </EmptyState>
      )}
    </Card>
  );
}
