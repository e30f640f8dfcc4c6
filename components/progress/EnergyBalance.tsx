import { formatNumber, formatSignedNumber } from "@/domain/numbers";
import type { ExpenditureEstimate } from "@/domain/progress/expenditure";
import {
  CONFIDENCE_LABELS,
  describeCaveats,
  listDataRequirements,
} from "@/domain/progress/expenditureText";
import { WINDOW_DAYS } from "@/domain/progress/progressWindow";
import { useDiary } from "@/hooks/contexts";
import type { ExpenditureDetails } from "@/hooks/progress/useExpenditure";
import type { TextColor } from "../ui/AppText";
import { CardHeader } from "../ui/Card";
import { FigureRow } from "../ui/FigureRow";
import { Notice } from "../ui/Notice";
import { Pill } from "../ui/Pill";
import { EnergyChart } from "./EnergyChart";
import { MissingData } from "./MissingData";

type BalanceFiguresProps = { estimate: ExpenditureEstimate; balanceColor: TextColor };

function BalanceFigures({ estimate: { tdeeKcal, intakeKcal }, balanceColor }: BalanceFiguresProps) {
  return (
    <FigureRow
      figures={[
        { label: "You burn", value: formatNumber(tdeeKcal), color: "brand" },
        { label: "You eat", value: formatNumber(intakeKcal) },
        {
          label: "kcal a day",
          value: formatSignedNumber(intakeKcal - tdeeKcal),
          color: balanceColor,
        },
      ]}
    />
  );
}

type EnergyBalanceProps = { title: string; expenditure: ExpenditureDetails };

/** The content of a card: expenditure against intake, now and over the last weeks. */
export function EnergyBalance({ title, expenditure }: EnergyBalanceProps) {
  const { estimate, weeklyEstimates, loggedDayCount } = expenditure;
  const { targetWeightKg } = useDiary().profile;
  const isTowardTarget =
    estimate && estimate.slopeKgPerDay * (targetWeightKg - estimate.weightKg) > 0;
  const balanceColor = isTowardTarget ? "positive" : "foreground";
  const caveats = estimate && describeCaveats(estimate);
  return (
    <>
      <CardHeader icon="fire" title={title}>
        {estimate && (
          <Pill
            text={`${loggedDayCount} of ${WINDOW_DAYS} days`}
            color={estimate.confidence === "good" ? "positive" : "brand"}
          />
        )}
      </CardHeader>
      {estimate ? (
        <BalanceFigures estimate={estimate} balanceColor={balanceColor} />
      ) : (
        <MissingData requirements={listDataRequirements(expenditure, "estimate")} />
      )}
      {weeklyEstimates.length > 1 && (
        <EnergyChart estimates={weeklyEstimates} areaColor={balanceColor} />
      )}
      {caveats && <Notice message={`${CONFIDENCE_LABELS[estimate.confidence]}. ${caveats}`} />}
    </>
  );
}
