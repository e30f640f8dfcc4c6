import { View } from "react-native";
import type { CalendarDate } from "@/domain/calendarDate";
import type { Plan } from "@/domain/goalSuggestion";
import { listPlanSteps } from "@/domain/plan/planText";
import type { BodyUnit } from "@/domain/units";
import { AppText } from "../ui/AppText";
import { Card, CardHeader } from "../ui/Card";

type PlanStepsCardProps = { plan: Plan; bodyUnit: BodyUnit; today: CalendarDate };

export function PlanStepsCard({ plan, bodyUnit, today }: PlanStepsCardProps) {
  return (
    <Card>
      <CardHeader icon="calculator-variant-outline" title="How we get there" />
      {listPlanSteps(plan, bodyUnit, today).map(({ label, value }) => (
        <View key={label} accessible className="flex-row gap-2">
          <AppText color="subtle" className="flex-1">
            {label}
          </AppText>
          <AppText variant="strong" isNumeric>
            {value}
          </AppText>
        </View>
      ))}
    </Card>
  );
}
