import { getPeriod, type PeriodKind } from "@/domain/reports/period";
import { useDiary } from "@/hooks/contexts";
import { openPaywall } from "@/hooks/navigation";
import { useReport } from "@/hooks/reports/useReport";
import { LockedCard } from "../billing/LockedCard";
import { Card } from "../ui/Card";
import { QueryPlaceholder } from "../ui/QueryPlaceholder";
import { GradeSummary } from "./GradeSummary";
import { PeriodControls } from "./PeriodControls";

type FreeReportProps = { onRequestKind(kind: PeriodKind): void };

/** The current week's grade alone. Its ring is always full, because the hit rate is a paid figure. */
export function FreeReport({ onRequestKind }: FreeReportProps) {
  const period = getPeriod("week", useDiary().today);
  const query = useReport(period);

  function requestPeriodKind(kind: PeriodKind) {
    onRequestKind(kind);
    if (kind !== "week") openPaywall("reports");
  }

  return (
    <>
      <PeriodControls
        period={period}
        onChangeKind={requestPeriodKind}
        onPrevious={() => openPaywall("reports")}
      />
      <Card>
        {query.data ? (
          <GradeSummary
            grade={query.data.report.grade}
            progress={1}
            title="This week so far"
            detail="Graded on how often you hit your protein goal."
          />
        ) : (
          <QueryPlaceholder query={query} />
        )}
      </Card>
      <LockedCard
        icon="chart-bar"
        title="Full report card"
        description="Protein and calories by day, your macro split, your top protein foods and your weight change."
        illustration="columns"
        onPress={() => onRequestKind("week")}
        reason="reports"
      />
      <LockedCard
        icon="calendar-month"
        title="Longer periods"
        description="A report for any week, month or quarter since you started."
        illustration="calendar"
        onPress={() => onRequestKind("month")}
        reason="reports"
      />
    </>
  );
}
