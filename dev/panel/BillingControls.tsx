import { focusManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";
import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { devHttpClient } from "../devApi";
import { browserSessionStorage } from "../standIns/browserSessionStorage";
import {
  readBillingFlags,
  subscribeToBillingFlags,
  updateBillingFlags,
  type BillingFlags,
} from "../standIns/storedFlagBilling";

const OUTCOME_SEGMENTS = [
  { value: "purchased", label: "Paid" },
  { value: "cancelled", label: "Cancel" },
  { value: "failed", label: "Fail" },
  { value: "pending", label: "Pending" },
] as const;

const STATE_SEGMENTS = [
  { value: "up", label: "Up" },
  { value: "slow", label: "Slow" },
  { value: "down", label: "Down" },
] as const;

function useBillingFlag<Name extends Exclude<keyof BillingFlags, "receipt">>(name: Name) {
  return useSyncExternalStore(subscribeToBillingFlags, () => readBillingFlags()[name]);
}

async function lapsePlan(): Promise<void> {
  const session = await browserSessionStorage.loadSession();
  if (session) await devHttpClient.post("/billing/lapse", { accountId: session.account.id });
  updateBillingFlags({ receipt: null, isPending: false });
  // The app asks for its entitlement on each return to the foreground.
  focusManager.onFocus();
}

export function BillingControls() {
  const nextOutcome = useBillingFlag("nextOutcome");
  const storeState = useBillingFlag("storeState");
  const isPending = useBillingFlag("isPending");

  return (
    <RowGroup title="App store">
      <View className="gap-2 px-4 py-3">
        <AppText>Next purchase</AppText>
        <SegmentedControl
          label="Next purchase"
          segments={OUTCOME_SEGMENTS}
          value={nextOutcome}
          onChange={(outcome) => updateBillingFlags({ nextOutcome: outcome })}
        />
        <AppText>Store connection</AppText>
        <SegmentedControl
          label="Store connection"
          segments={STATE_SEGMENTS}
          value={storeState}
          onChange={(state) => updateBillingFlags({ storeState: state })}
        />
      </View>
      {isPending && (
        <ListRow
          title="Approve the pending purchase"
          onPress={() => updateBillingFlags({ isPending: false })}
        />
      )}
      <ListRow title="Let the plan lapse" onPress={lapsePlan} />
    </RowGroup>
  );
}
