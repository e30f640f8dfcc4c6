import type { Offer } from "@/domain/billing/offers";
import type { Checkout } from "@/hooks/billing/useCheckout";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { OutcomeNotice } from "./OutcomeNotice";

type CheckoutFooterProps = { checkout: Checkout; offer: Offer | undefined };

/** While a purchase is running or open there is no way to buy, so that nobody pays twice. */
export function CheckoutFooter({ checkout, offer }: CheckoutFooterProps) {
  const { outcome, runningRequest, hasOpenPurchase } = checkout;
  return (
    <>
      {outcome && <OutcomeNotice outcome={outcome} />}
      {hasOpenPurchase && (
        <Button
          title="Check again"
          isBusy={checkout.isRetrying}
          onPress={checkout.retryConfirmation}
        />
      )}
      {!hasOpenPurchase && offer && (
        <>
          <Button
            title={offer.action}
            isBusy={runningRequest === "purchase"}
            isDisabled={runningRequest !== null}
            onPress={() => checkout.buyProduct(offer.productId)}
          />
          <AppText variant="tiny" color="subtle" className="min-h-[28px] text-center">
            {offer.terms}
          </AppText>
        </>
      )}
    </>
  );
}
