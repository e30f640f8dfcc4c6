import type { Offer } from "@/domain/billing/offers";
import type { Checkout } from "@/hooks/billing/useCheckout";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { OutcomeNotice } from "./OutcomeNotice";

type CheckoutFooterProps = { checkout: Checkout; offer: Offer | undefined };

/** While a purchase is unconfirmed there is no way to buy, so that nobody pays twice. */
export function CheckoutFooter({ checkout, offer }: CheckoutFooterProps) {
  const { outcome, runningRequest } = checkout;
  return (
    <>
      {outcome && <OutcomeNotice outcome={outcome} />}
      {outcome === "unconfirmed" && (
        <Button
          title="Check again"
          isBusy={checkout.isRetrying}
          onPress={checkout.retryConfirmation}
        />
      )}
      {outcome !== "unconfirmed" && offer && (
        <>
          <Button
            title={offer.action}
            isBusy={runningRequest === "purchase"}
            isDisabled={runningRequest === "restore"}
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
