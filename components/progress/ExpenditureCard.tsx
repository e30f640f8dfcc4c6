import { View } from "react-native";
import { ESTIMATE_DISCLAIMER } from "@/domain/disclaimer";
import { formatNumber } from "@/domain/numbers";
import type { ExpenditureEstimate } from "@/domain/progress/expenditure";
import {
  CONFIDENCE_LABELS,
  describeCaveats,
  listDataRequirements,
} from "@/domain/progress/expenditureText";
import { WINDOW_DAYS } from "@/domain/progress/progressWindow";
import { useExpenditure } from "@/hooks/progress/useExpenditure";
import { AppText } from "../ui/AppText";
import { Card, CardHeader } from "../ui/Card";
import { Notice } from "../ui/Notice";
import { Pill } from "../ui/Pill";
import { QueryPlaceholder } from "../ui/QueryPlaceholder";
import { LowIntakeDays } from "./LowIntakeDays";
import { MissingData } from "./MissingData";

type EstimateProps = { estimate: ExpenditureEstimate };

function Estimate({ estimate }: EstimateProps) {
  const caveats = describeCaveats(estimate);
  return (
    <>
      <View className="flex-row flex-wrap items-baseline gap-x-1.5">
        <AppText variant="figure">{formatNumber(estimate.tdeeKcal)}</AppText>
        <AppText variant="small" color="subtle">
          kcal a day · {CONFIDENCE_LABELS[estimate.confidence]}
        </AppText>
      </View>
      {caveats && <Notice message={caveats} />}
    </>
  );
}

export function ExpenditureCard() {
  const query = useExpenditure();
  const expenditure = query.data;
  const estimate = expenditure?.estimate;

  return (
    <Card>
      <CardHeader icon="fire" title="Expenditure">
        {estimate && (
          <Pill
            text={`${expenditure.loggedDayCount} of ${WINDOW_DAYS} days`}
            color={estimate.lowConfidenceReasons.length > 0 ? "brand" : "positive"}
          />
        )}
      </CardHeader>
      {!expenditure && <QueryPlaceholder query={query} />}
      {expenditure && !estimate && (
        <MissingData requirements={listDataRequirements(expenditure, "estimate")} />
      )}
      {estimate && <Estimate estimate={estimate} />}
      <AppText variant="small" color="subtle">
        From your intake and weight trend. {ESTIMATE_DISCLAIMER}
      </AppText>
      {expenditure && <LowIntakeDays days={expenditure.lowIntakeDays} />}
    </Card>
  );
}
