import { formatGrams, formatKcal, type Nutrients } from "@/domain/nutrients";
import { AppText } from "../ui/AppText";

type NutrientLineProps = { nutrients: Nutrients; suffix?: string | null };

/** "51.2 g protein · 240 kcal", with the protein in amber. */
export function NutrientLine({ nutrients, suffix }: NutrientLineProps) {
  return (
    <AppText variant="small" color="subtle" numberOfLines={2}>
      <AppText variant="smallStrong" color="brand">
        {formatGrams(nutrients.proteinG)} protein
      </AppText>
      {/* No-break spaces keep "240 kcal" and "3 eggs" each on one line. */}
      {` · ${formatKcal(nutrients.kcal).replace(" ", "\u00a0")}`}
      {suffix ? ` · ${suffix.replace(" ", "\u00a0")}` : null}
    </AppText>
  );
}
