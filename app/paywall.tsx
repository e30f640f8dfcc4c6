import { useLocalSearchParams } from "expo-router";
import { useEffect, useState } from "react";
import { LegalLinks } from "@/components/account/LegalLinks";
import { BenefitList } from "@/components/billing/BenefitList";
import { PaywallArtwork } from "@/components/billing/PaywallArtwork";
import { PlanSection } from "@/components/billing/PlanSection";
import { UpgradeScreen } from "@/components/billing/UpgradeScreen";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { FormScreen } from "@/components/ui/FormScreen";
import { getPaywallHeadline } from "@/domain/freeLimits";
import { useDiary } from "@/hooks/contexts";
import { useCloseScreen } from "@/hooks/useCloseScreen";
import { showToast } from "@/stores/toastStore";

export default function PaywallScreen() {
  const { reason } = useLocalSearchParams();
  const { tier } = useDiary();
  const closeScreen = useCloseScreen();
  const [initialTier] = useState(tier);
  const hasUpgraded = initialTier === "free" && tier === "paid";

  // Follows the tier, not the button: an approval or a retry can also complete a purchase.
  useEffect(() => {
    if (!hasUpgraded) return;
    showToast({ tone: "success", message: "Pro is unlocked" });
    closeScreen();
  }, [hasUpgraded, closeScreen]);

  if (tier === "free" || hasUpgraded)
    return <UpgradeScreen headline={getPaywallHeadline(reason)} />;

  return (
    <FormScreen
      title="Wheypoint Pro"
      exit="close"
      footer={<Button title="Done" onPress={closeScreen} />}
    >
      <PaywallArtwork />
      <AppText variant="heading" className="text-center">
        Everything is unlocked
      </AppText>
      <BenefitList />
      <PlanSection />
      <LegalLinks />
    </FormScreen>
  );
}
