import { calculateKcalFromMacros, formatKcal, type PartialNutrients } from "@/domain/nutrients";
import { hasTooFewKcal } from "@/domain/plausibility";
import { useConfirmation } from "./useConfirmation";

/** Returns a function that resolves to whether to save `nutrients`, asking if they look mistyped. */
export function useEnergyCheck() {
  const requestConfirmation = useConfirmation();

  return async function confirmEnergy(nutrients: PartialNutrients): Promise<boolean> {
    if (!hasTooFewKcal(nutrients)) return true;
    const macroKcal = calculateKcalFromMacros(nutrients);
    return requestConfirmation({
      title: `Only ${formatKcal(nutrients.kcal ?? 0)}?`,
      message: `The protein, carbs and fat you entered come to ${formatKcal(macroKcal)}.`,
      confirmLabel: "Save anyway",
      cancelLabel: "Check values",
    });
  };
}
