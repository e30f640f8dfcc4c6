import { View } from "react-native";
import { CONSISTENCY_WEEKS, type InsightKind } from "@/domain/progress/consistency";
import { bindUnits } from "@/domain/text";
import { useConsistency } from "@/hooks/progress/useConsistency";
import { AppText } from "../ui/AppText";
import { Card, CardHeader } from "../ui/Card";
import { Icon, type IconName } from "../ui/Icon";
import { Pill } from "../ui/Pill";
import { QueryPlaceholder } from "../ui/QueryPlaceholder";

const INSIGHT_ICONS: Record<InsightKind, IconName> = {
  hitRate: "target",
  bestStreak: "fire",
  weakestWeekday: "calendar-alert",
  weekends: "calendar-weekend",
  shortfall: "arrow-collapse-up",
};

export function ConsistencyCard() {
  const query = useConsistency();
  const insights = query.data;

  return (
    <Card>
      <CardHeader icon="check-decagram-outline" title="Consistency">
        <Pill color="subtle" text={`${CONSISTENCY_WEEKS} weeks`} />
      </CardHeader>
      {!insights && <QueryPlaceholder query={query} />}
      {insights?.length === 0 && (
        <AppText variant="small" color="subtle">
          Log for a week, and your patterns start to show here.
        </AppText>
      )}
      {insights?.map(({ kind, text }) => (
        <View key={kind} className="flex-row gap-2">
          <Icon name={INSIGHT_ICONS[kind]} color="subtle" />
          <AppText className="flex-1">{bindUnits(text)}</AppText>
        </View>
      ))}
    </Card>
  );
}
