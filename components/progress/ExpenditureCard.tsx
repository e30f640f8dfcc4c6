import { CONFIDENCE_LABELS } from "@/domain/progress/expenditureText";
import { useDiary } from "@/hooks/contexts";
import { useExpenditure } from "@/hooks/progress/useExpenditure";
import { SourcesNote } from "../plan/SourcesNote";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import { QueryPlaceholder } from "../ui/QueryPlaceholder";
import { EnergyBalance } from "./EnergyBalance";
import { LowIntakeDays } from "./LowIntakeDays";

export function ExpenditureCard() {
  const query = useExpenditure(useDiary().today);
  const expenditure = query.data;
  if (!expenditure) {
    return (
      <Card>
        <QueryPlaceholder query={query} />
      </Card>
    );
  }

  return (
    <Card>
      <EnergyBalance title="Expenditure" expenditure={expenditure} />
      {expenditure.estimate?.confidence === "good" && (
        <AppText variant="small" color="subtle">
          {CONFIDENCE_LABELS.good}, from your intake and weight trend.
        </AppText>
      )}
      <SourcesNote />
      <LowIntakeDays days={expenditure.lowIntakeDays} />
    </Card>
  );
}
