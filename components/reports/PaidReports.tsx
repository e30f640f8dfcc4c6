import { useState } from "react";
import type { CalendarDate } from "@/domain/calendarDate";
import {
  getNextPeriod,
  getPeriod,
  getPreviousPeriod,
  type Period,
  type PeriodKind,
} from "@/domain/reports/period";
import { useDiary } from "@/hooks/contexts";
import { useReport } from "@/hooks/reports/useReport";
import { QueryPlaceholder } from "../ui/QueryPlaceholder";
import { BarChartCard } from "./BarChartCard";
import { CaloriesCard, ObservationsCard, ProteinSourcesCard } from "./IntakeCards";
import { PeriodControls } from "./PeriodControls";
import { ReportCard } from "./ReportCard";

type PaidReportsProps = { kind: PeriodKind; onChangeKind(kind: PeriodKind): void };

export function PaidReports({ kind, onChangeKind }: PaidReportsProps) {
  const { today } = useDiary();
  // A day of the past period on show. `null` follows the current period across midnight.
  const [pastDate, setPastDate] = useState<CalendarDate | null>(null);
  const period = getPeriod(kind, pastDate ?? today);
  const query = useReport(period);
  const details = query.data;
  const hasPrevious = details !== undefined && period.from > details.diaryDays.diaryDates.from;

  function showPeriod({ to }: Period) {
    setPastDate(to < today ? to : null);
  }

  function openWeek(date: CalendarDate) {
    showPeriod(getPeriod("week", date));
    onChangeKind("week");
  }

  return (
    <>
      <PeriodControls
        period={period}
        onChangeKind={onChangeKind}
        onPrevious={hasPrevious ? () => showPeriod(getPreviousPeriod(period)) : undefined}
        onNext={period.to < today ? () => showPeriod(getNextPeriod(period)) : undefined}
      />
      {details ? (
        <>
          <ReportCard details={details} />
          <BarChartCard details={details} onOpenWeek={openWeek} />
          <ObservationsCard details={details} />
          <CaloriesCard details={details} />
          <ProteinSourcesCard details={details} />
        </>
      ) : (
        <QueryPlaceholder query={query} />
      )}
    </>
  );
}
