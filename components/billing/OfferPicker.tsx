import { View } from "react-native";
import type { Offer } from "@/domain/billing/offers";
import { AppText } from "../ui/AppText";
import { CONTINUOUS_CORNERS } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { Touchable } from "../ui/Touchable";

type OfferRowProps = { offer: Offer; isSelected: boolean; onPress(): void };

function OfferRow({ offer, isSelected, onPress }: OfferRowProps) {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={CONTINUOUS_CORNERS}
      className={`flex-row items-center gap-2.5 rounded-card border-2 px-3 py-2 ${isSelected ? "border-brand bg-brand/10" : "border-card bg-card"}`}
    >
      <Icon
        name={isSelected ? "check-circle" : "circle-outline"}
        size={24}
        color={isSelected ? "brand" : "decoration"}
      />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <AppText variant="cardTitle">{offer.title}</AppText>
          {offer.badge && (
            <View className="rounded-full bg-brand px-2">
              <AppText variant="smallStrong" color="screen">
                {offer.badge}
              </AppText>
            </View>
          )}
        </View>
        <AppText variant="small" color="subtle">
          {offer.detail}
        </AppText>
      </View>
      <View className="max-w-[45%] items-end">
        <AppText variant="barTitle" isNumeric>
          {offer.displayPrice}
        </AppText>
        <AppText variant="small" color="subtle">
          {offer.period}
        </AppText>
      </View>
    </Touchable>
  );
}

type OfferPickerProps = {
  offers: Offer[];
  selectedOffer: Offer;
  onSelect(productId: string): void;
};

export function OfferPicker({ offers, selectedOffer, onSelect }: OfferPickerProps) {
  return (
    <View role="radiogroup" aria-label="Plan" className="gap-2">
      {offers.map((offer) => (
        <OfferRow
          key={offer.productId}
          offer={offer}
          isSelected={offer === selectedOffer}
          onPress={() => onSelect(offer.productId)}
        />
      ))}
    </View>
  );
}
