import { useNavigation } from "expo-router";
import { View } from "react-native";
import type { DiarySlot } from "@/domain/entry";
import {
  getQuickAddValues,
  quickAddFormSchema,
  type QuickAddValues,
} from "@/domain/forms/quickAddForm";
import { MEAL_LABELS } from "@/domain/meal";
import { useLogFood } from "@/hooks/diary/useLogFood";
import { useEnergyCheck } from "@/hooks/useEnergyCheck";
import { NutrientFigures } from "../logging/PortionFigures";
import { Button } from "../ui/Button";
import { Notice } from "../ui/Notice";
import { SectionLabel } from "../ui/SectionLabel";

type QuickAddOfferProps = { values: Partial<QuickAddValues>; slot: DiarySlot; onLogged(): void };

/** Logs figures that were typed into the search field: "40p 500 kcal". */
export function QuickAddOffer({ values, slot, onLogged }: QuickAddOfferProps) {
  const { data: content, error } = quickAddFormSchema.safeParse({
    ...getQuickAddValues(),
    ...values,
  });
  const { logContents } = useLogFood();
  const confirmEnergy = useEnergyCheck();
  const navigation = useNavigation();

  async function logQuickAdd() {
    if (!content || !navigation.isFocused() || !(await confirmEnergy(content))) return;
    if (await logContents([content], slot, `Logged ${content.nameSnapshot}`)) onLogged();
  }

  return (
    <View className="gap-3">
      <SectionLabel className="pt-2">
        {values.name ? `Quick add: ${values.name}` : "Quick add"}
      </SectionLabel>
      {content && <NutrientFigures nutrients={content} />}
      {error?.issues[0] && <Notice tone="error" message={error.issues[0].message} />}
      <Button
        icon="lightning-bolt"
        title={`Quick add to ${MEAL_LABELS[slot.meal]}`}
        isDisabled={!content}
        onPress={logQuickAdd}
      />
    </View>
  );
}
