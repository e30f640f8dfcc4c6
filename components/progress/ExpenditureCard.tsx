import { View } from "react-native";
import { ESTIMATE_DISCLAIMER } from "@/domain/disclaimer";
import { formatNumber } from "@/domain/numbers";
import {
  MIN_LOGGED_DAYS,
  MIN_WEIGH_INS,
  type Expenditure,
  type ExpenditureEstimate,
} from "@/domain/progress/expenditure";
import { describeMissingData, listEstimateCaveats } from "@/domain/progress/expenditureText";
import { WINDOW_DAYS } from "@/domain/progress/progressWindow";
import { useExpenditure } from "@/hooks/progress/useExpenditure";
import { AppText } from "../ui/AppText";
import { Card, CardHeader } from "../ui/Card";
import { Notice } from "../ui/Notice";
import { Pill } from "../ui/Pill";
import { QueryPlaceholder } from "../ui/QueryPlaceholder";
import { LabeledBar } from "./LabeledBar";
import { LowIntakeDays } from "./LowIntakeDays";

type EstimateProps = { estimate: ExpenditureEstimate };

function Estimate({ estimate }: EstimateProps) {
  const caveats = listEstimateCaveats(estimate);
  const confidence = estimate.lowConfidenceReasons.length > 0 ? "Low" : "Good";
  return (
    <>
      <View className="flex-row flex-wrap items-baseline gap-x-1.5">
        <AppText variant="figure">{formatNumber(estimate.tdeeKcal)}</AppText>
        <AppText variant="small" color="subtle">
          kcal a day · {confidence} confidence
        </AppText>
      </View>
      {caveats.length > 0 && <Notice message={caveats.join(" ")} />}
    </>
  );
}

type MissingDataProps = { expenditure: Expenditure };

function MissingData({ expenditure }: MissingDataProps) {
  const requirements = [
    { label: "Logged days", count: expenditure.loggedDayCount, minCount: MIN_LOGGED_DAYS },
    { label: "Weigh-ins", count: expenditure.weighInCount, minCount: MIN_WEIGH_INS },
  ];
  return (
    <>
      <View className="gap-1">
        <AppText variant="heading">Need more data</AppText>
        <AppText variant="small">{describeMissingData(expenditure)}</AppText>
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
      {expenditure && !estimate && <MissingData expenditure={expenditure} />}
      {estimate && <Estimate estimate={estimate} />}
      <AppText variant="small" color="subtle">
        From your intake and weight trend. {ESTIMATE_DISCLAIMER}
      </AppText>
      {expenditure && <LowIntakeDays days={expenditure.lowIntakeDays} />}
    </Card>
  );
}
