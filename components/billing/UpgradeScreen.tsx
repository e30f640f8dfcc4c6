import { useState } from "react";
import { ActivityIndicator, useWindowDimensions, View } from "react-native";
import { colors } from "@/constants/theme";
import { useCheckout, useOffers } from "@/hooks/billing/useCheckout";
import { useIsOnline } from "@/hooks/useIsOnline";
import { LegalLinks } from "../account/LegalLinks";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { EmptyState } from "../ui/EmptyState";
import { FormScreen } from "../ui/FormScreen";
import { BenefitList } from "./BenefitList";
import { CheckoutFooter } from "./CheckoutFooter";
import { OfferPicker } from "./OfferPicker";
import { PaywallArtwork } from "./PaywallArtwork";

type OffersPlaceholderProps = { isOnline: boolean; isLoading: boolean; onRetry(): unknown };

/** Takes the place of the plans while they cannot be bought. */
function OffersPlaceholder({ isOnline, isLoading, onRetry }: OffersPlaceholderProps) {
  return (
    <Card className="min-h-[196px] justify-center py-0">
      {!isOnline && (
        <EmptyState
          icon="cloud-off-outline"
          message="You’re offline. Connect to see prices, or to confirm a plan you already have."
        />
      )}
      {isOnline && isLoading && (
        <ActivityIndicator aria-label="Loading prices" color={colors.brand} />
      )}
      {isOnline && !isLoading && (
        <EmptyState icon="store-alert-outline" message="The store’s prices couldn’t be loaded.">
          <Button variant="tinted" title="Try again" onPress={onRetry} />
        </EmptyState>
      )}
    </Card>
  );
}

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
