import { router } from "expo-router";
import { PaidPill } from "@/components/billing/PaidPill";
import { PlanSection } from "@/components/billing/PlanSection";
import { NotificationsSection } from "@/components/notifications/NotificationsSection";
import { AdaptiveGoalsRow } from "@/components/plan/AdaptiveGoalsRow";
import { BodyUnitRow, FoodUnitRow } from "@/components/profile/UnitRows";
import { AccountSection } from "@/components/settings/AccountSection";
import { SyncStatusRow } from "@/components/sync/SyncStatusRow";
import { FormScreen } from "@/components/ui/FormScreen";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { formatKcal } from "@/domain/nutrients";
import { REGION_LABELS } from "@/domain/search/region";
import { formatBodyWeight } from "@/domain/units";
import { useCsvExport } from "@/hooks/account/useCsvExport";
import { useDiary, useUnits } from "@/hooks/contexts";
import { useGoalOnDate } from "@/hooks/diary/useGoalOnDate";
import { openPaywall } from "@/hooks/navigation";
import { useRegion } from "@/hooks/useRegion";

function ExportRow() {
  const { tier } = useDiary();
  const csvExport = useCsvExport();

  function startExport() {
    if (tier === "free") openPaywall("export");
    else if (!csvExport.isPending) csvExport.mutate();
  }

  return (
    <ListRow
      icon="tray-arrow-up"
      title="Export CSV"
      detail={csvExport.isPending ? "Preparing your file…" : "Every entry, for a spreadsheet"}
      onPress={startExport}
    >
      {tier === "free" && <PaidPill />}
    </ListRow>
  );
}

export default function SettingsScreen() {
  const { profile, today } = useDiary();
  const region = useRegion();
  const goal = useGoalOnDate(today);
  const { bodyUnit } = useUnits();

  return (
    <FormScreen title="Settings" exit="close">
      <RowGroup title="Goals">
        <ListRow
          icon="target"
          title="Daily goals"
          detail={`${goal.proteinGoalG} g protein · ${formatKcal(goal.kcalGoal)}`}
          onPress={() => router.navigate("/settings/goals")}
        />
        <ListRow
          icon="tune-variant"
          title="Your plan"
          detail="Activity, pace and protein"
          onPress={() => router.navigate("/settings/plan")}
        />
        <AdaptiveGoalsRow />
        <ListRow
          icon="book-open-variant"
          title="Sources"
          detail="The research behind each formula"
          onPress={() => router.navigate("/sources")}
        />
      </RowGroup>
      <RowGroup title="You">
        <ListRow
          icon="account-outline"
          title="Profile"
          detail={`Target ${formatBodyWeight(profile.targetWeightKg, bodyUnit)}`}
          onPress={() => router.navigate("/settings/profile")}
        />
        <BodyUnitRow />
        <FoodUnitRow />
        <ListRow
          icon="earth"
          title="Food region"
          detail={REGION_LABELS[region]}
          onPress={() => router.navigate("/settings/region")}
        />
      </RowGroup>
      <NotificationsSection />
      <PlanSection />
      <RowGroup title="Your data">
        <SyncStatusRow onPress={() => router.navigate("/settings/sync")} />
        <ListRow
          icon="tray-arrow-down"
          title="Import history"
          detail="From another tracker or a scale"
          onPress={() => router.navigate("/import")}
        />
        <ExportRow />
      </RowGroup>
      <AccountSection />
      <RowGroup>
        <ListRow
          icon="information-outline"
          title="About and credits"
          onPress={() => router.navigate("/settings/about")}
        />
      </RowGroup>
    </FormScreen>
  );
}
