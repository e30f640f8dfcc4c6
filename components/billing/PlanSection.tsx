import { Linking } from "react-native";
import { describePlan } from "@/domain/billing/planSummary";
import { usePurchaseSync } from "@/hooks/billing/usePurchaseSync";
import { useDiary } from "@/hooks/contexts";
import { openPaywall } from "@/hooks/navigation";
import { useClockValue } from "@/hooks/useClockValue";
import { ListRow } from "../ui/ListRow";
import { RowGroup } from "../ui/RowGroup";
import { OutcomeNotice } from "./OutcomeNotice";

export function PlanSection() {
  const { entitlement, profile } = useDiary();
  const { tier, manageUrl } = entitlement;
  const detail = useClockValue((nowMs) => describePlan(entitlement, profile.timezone, nowMs));
  // Also shows a cancellation as soon as the user returns from the store.
  const { data: outcome } = usePurchaseSync();
  const isAwaitingPurchase = outcome === "pending" || outcome === "unconfirmed";

  return (
    <>
      <RowGroup title="Membership">
        <ListRow
          icon={tier === "paid" ? "star-circle" : "star-circle-outline"}
          title={tier === "paid" ? "Wheypoint Pro" : "Free plan"}
          detail={detail}
        />
        {tier === "free" && (
          <ListRow
            icon="arrow-up-circle-outline"
            title="Get or restore Pro"
            onPress={() => openPaywall()}
          />
        )}
        {manageUrl && (
          <ListRow
            icon="credit-card-outline"
            title="Manage subscription"
            onPress={() => Linking.openURL(manageUrl)}
          />
        )}
      </RowGroup>
      {tier === "free" && isAwaitingPurchase && <OutcomeNotice outcome={outcome} />}
    </>
  );
}
