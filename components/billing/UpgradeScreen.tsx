import { useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { useCheckout } from "@/hooks/billing/useCheckout";
import { useOffers } from "@/hooks/billing/useOffers";
import { useIsOnline } from "@/hooks/useIsOnline";
import { LegalLinks } from "../account/LegalLinks";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { FormScreen } from "../ui/FormScreen";
import { BenefitList } from "./BenefitList";
import { CheckoutFooter } from "./CheckoutFooter";
import { OfferPicker } from "./OfferPicker";
import { OffersPlaceholder } from "./OffersPlaceholder";
import { PaywallArtwork } from "./PaywallArtwork";

/** On a shorter screen the plans come first, so that their prices show without scrolling. */
const MIN_TALL_SCREEN_HEIGHT = 760;

type UpgradeScreenProps = { headline: string };

export function UpgradeScreen({ headline }: UpgradeScreenProps) {
  const isTallScreen = useWindowDimensions().height >= MIN_TALL_SCREEN_HEIGHT;
  const isOnline = useIsOnline();
  const checkout = useCheckout();
  const offersQuery = useOffers();
  const [selectedProductId, setSelectedProductId] = useState<string>();
  const offers = (isOnline && offersQuery.data) || [];
  const offer = offers.find(({ productId }) => productId === selectedProductId) ?? offers[0];

  return (
    <FormScreen
      title="Wheypoint Pro"
      exit="close"
      footer={(offer ?? checkout.outcome) && <CheckoutFooter checkout={checkout} offer={offer} />}
    >
      {isTallScreen && <PaywallArtwork />}
      <AppText variant="heading" className="text-center">
        {headline}
      </AppText>
      {isTallScreen && <BenefitList />}
      {offer ? (
        <OfferPicker offers={offers} selectedOffer={offer} onSelect={setSelectedProductId} />
      ) : (
        <OffersPlaceholder
          isOnline={isOnline}
          isLoading={offersQuery.isFetching}
          onRetry={() => offersQuery.refetch()}
        />
      )}
      {!isTallScreen && <BenefitList />}
      <View className="-mb-4 -mt-2">
        <Button
          variant="plain"
          title="Restore purchases"
          isBusy={checkout.runningRequest === "restore"}
          isDisabled={!isOnline || checkout.runningRequest !== null}
          onPress={checkout.restorePurchases}
        />
        <LegalLinks />
      </View>
    </FormScreen>
  );
}
