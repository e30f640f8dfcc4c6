import type { FieldPath, UseFormReturn } from "react-hook-form";
import { View } from "react-native";
import { formatNumber } from "@/domain/numbers";
import { NUTRIENT_KEYS, NUTRIENTS, type NutrientKey } from "@/domain/nutrients";
import { Icon } from "../ui/Icon";
import { NumberField } from "../ui/TextField";

const DOUBTFUL_FIELD_PROPS = {
  hint: "Check this value",
  accessory: <Icon name="alert" size={16} />,
};

type NutrientFieldsProps<Values extends Record<NutrientKey, string>, Output> = {
  form: UseFormReturn<Values, unknown, Output>;
  /** What a blank calories field stands for. */
  calculatedKcal: number | undefined;
  doubtfulNutrients?: NutrientKey[];
  autoFocus?: boolean;
  onChange(): void;
  onSubmit?(): void;
};

/** A field for each nutrient. The required ones fill the first row. */
export function NutrientFields<Values extends Record<NutrientKey, string>, Output>(
  props: NutrientFieldsProps<Values, Output>,
) {
  const { form, calculatedKcal, doubtfulNutrients, autoFocus, onChange, onSubmit } = props;
  const kcalPlaceholder = calculatedKcal === undefined ? undefined : formatNumber(calculatedKcal);
  return (
    <View className="flex-row flex-wrap gap-3">
      {NUTRIENT_KEYS.map((key, index) => {
        const { label, unit, presence } = NUTRIENTS[key];
        return (
          <NumberField
            key={key}
            control={form.control}
            name={key as FieldPath<Values>}
            label={label}
            unit={unit}
            placeholder={key === "kcal" ? kcalPlaceholder : undefined}
            autoFocus={autoFocus && index === 0}
            className={presence === "required" ? "grow basis-2/5" : "grow basis-[84px]"}
            onChangeText={onChange}
            onSubmitEditing={onSubmit}
            {...(doubtfulNutrients?.includes(key) && DOUBTFUL_FIELD_PROPS)}
          />
        );
      })}
    </View>
  );
}
