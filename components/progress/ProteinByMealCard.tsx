import { MEAL_LABELS } from "@/domain/meal";
import { formatNumber } from "@/domain/numbers";
import { WINDOW_DAYS } from "@/domain/progress/progressWindow";
import { useMealAverages } from "@/hooks/progress/useMealAverages";
import { AppText } from "../ui/AppText";
import { Card, CardHeader } from "../ui/Card";
import { Pill } from "../ui/Pill";
import { QueryPlaceholder } from "../ui/QueryPlaceholder";
import { LabeledBar } from "./LabeledBar";

export function ProteinByMealCard() {
  const query = useMealAverages();
  const averages = query.data;

  return (
    <Card>
      <CardHeader icon="silverware-fork-knife" title="Protein by meal">
        <Pill color="subtle" text={`${WINDOW_DAYS} days`} />
      </CardHeader>
      {averages?.map(({ meal, proteinG, share }) => (
        <LabeledBar
          key={meal}
          label={MEAL_LABELS[meal]}
          value={`${formatNumber(proteinG)} g`}
          progress={share}
        />
      ))}
      {averages ? (
        <AppText variant="small" color="subtle">
          {averages.length > 0
            ? "Each meal’s share of your average logged day."
            : "Log today’s meals, and tomorrow you’ll see where your protein comes from."}
        </AppText>
      ) : (
        <QueryPlaceholder query={query} />
      )}
    </Card>
  );
}
