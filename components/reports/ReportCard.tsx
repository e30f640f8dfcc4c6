import pluralize from "pluralize";
import { formatNumber } from "@/domain/numbers";
import { formatWeightChange } from "@/domain/progress/weightText";
import { useUnits } from "@/hooks/contexts";
import type { ReportDetails } from "@/hooks/reports/useReport";
import { useIsNarrowScreen } from "@/hooks/useIsNarrowScreen";
import { Card } from "../ui/Card";
import { Divider } from "../ui/Divider";
import { FigureRow } from "../ui/FigureRow";
import { GradeSummary } from "./GradeSummary";

const NO_VALUE = "–";

type ReportCardProps = { details: ReportDetails };

export function ReportCard({ details: { report, hitChangeText } }: ReportCardProps) {
  const { bodyUnit } = useUnits();
  const { grade, goalHitDays, daysInPeriod, protein, daysLogged, weightChangeKg } = report;
  const proteinLabel = useIsNarrowScreen() ? "Avg protein" : "Average protein";
  const proteinText = protein ? `${formatNumber(protein.value)} g` : NO_VALUE;
  const weightText =
    weightChangeKg === null ? NO_VALUE : formatWeightChange(weightChangeKg, bodyUnit);

  return (
    <Card>
      <GradeSummary
        grade={grade}
        progress={goalHitDays / daysInPeriod}
        title={`Goal hit on ${goalHitDays} of ${pluralize("day", daysInPeriod, true)}`}
        detail={hitChangeText}
      />
      <Divider />
      <FigureRow
        figures={[
          { label: proteinLabel, value: proteinText, color: "brand" },
          { label: "Days logged", value: String(daysLogged) },
          { label: "Weight", value: weightText },
        ]}
      />
    </Card>
  );
}
