import { useWatch, type UseFormReturn } from "react-hook-form";
import { View } from "react-native";
import type { CustomFood } from "@/domain/storedFood";
import {
  convertLabelValues,
  convertPortionSize,
  customFoodFormSchema,
  formatPortionSize,
  type CustomFoodValues,
} from "@/domain/forms/customFoodForm";
import { formatNumber } from "@/domain/numbers";
import { calculateNutrients } from "@/domain/nutrients";
import {
  FALLBACK_PORTION_G,
  LABEL_NUTRIENTS,
  type FoodDraft,
  type LabelBasis,
  type LabelNutrient,
} from "@/domain/products/foodDraft";
import { FOOD_WEIGHT_UNITS, formatFoodWeight, type FoodUnit } from "@/domain/units";
import { useUnits } from "@/hooks/contexts";
import { NutrientLine } from "../logging/NutrientLine";
import { AppText } from "../ui/AppText";
import { Card, CardHeader } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { SegmentedControl, type Segment } from "../ui/SegmentedControl";
import { NumberField, TextField } from "../ui/TextField";

const BASIS_SEGMENTS: Segment<LabelBasis>[] = [
  { value: "per100g", label: "Per 100 g" },
  { value: "perServing", label: "Per serving" },
];

const PORTION_UNIT_SEGMENTS: Segment<FoodUnit>[] = [
  { value: "oz", label: "Ounces" },
  { value: "g", label: "Grams" },
];

const DOUBTFUL_FIELD_PROPS = {
  hint: "Check this value",
  accessory: <Icon name="alert" size={16} />,
};

type LabelFieldsProps = {
  form: UseFormReturn<CustomFoodValues, unknown, CustomFood>;
  draft: FoodDraft;
  doubtfulNutrients?: LabelNutrient[];
};

/** A food's nutrients as its label gives them, and its portion. */
export function LabelFields({ form, draft, doubtfulNutrients }: LabelFieldsProps) {
  const { control } = form;
  const { isSubmitted, dirtyFields } = form.formState;
  const values = useWatch({ control });
  const { foodUnit } = useUnits();
  const { portionUnit = foodUnit } = values;
  const isPerServing = values.basis === "perServing";
  // The preview does not wait for the fields outside this card.
  const food = customFoodFormSchema.safeParse({ ...values, name: "Preview", barcode: "" }).data;
  const portionG = food?.defaultPortionG ?? FALLBACK_PORTION_G;
  const [labelG, previewG] = isPerServing ? [portionG, 100] : [100, portionG];

  // One field's message can be answered in another, so an edit revalidates them all.
  const revalidate = () => isSubmitted && form.trigger();
  const sharedProps = { control, className: "flex-1", onChangeText: revalidate };

  function getNutrientProps(name: LabelNutrient) {
    const isDoubtful = doubtfulNutrients?.includes(name) && !dirtyFields[name];
    return { ...sharedProps, name, ...(isDoubtful && DOUBTFUL_FIELD_PROPS) };
  }

  function changeBasis(basis: LabelBasis) {
    const convertedValues = convertLabelValues(form.getValues(), draft, basis);
    for (const nutrient of LABEL_NUTRIENTS) form.setValue(nutrient, convertedValues[nutrient]);
    form.setValue("basis", basis, { shouldDirty: true });
    void revalidate();
  }

  function changePortionUnit(nextUnit: FoodUnit) {
    form.setValue("portionSize", convertPortionSize(form.getValues(), draft, nextUnit));
    form.setValue("portionUnit", nextUnit, { shouldDirty: true });
    void revalidate();
  }

  return (
    <Card>
      <CardHeader icon="text-box-outline" title="Nutrition label" />
      <SegmentedControl
        label="Values are"
        segments={BASIS_SEGMENTS}
        value={values.basis}
        onChange={changeBasis}
      />
      <View className="flex-row gap-3">
        <NumberField {...getNutrientProps("protein")} label="Protein" unit="g" />
        <NumberField
          {...getNutrientProps("kcal")}
          label="Calories"
          unit="kcal"
          placeholder={food && formatNumber(calculateNutrients(food, labelG).kcal)}
        />
      </View>
      <View className="flex-row gap-3">
        <NumberField {...getNutrientProps("carb")} label="Carbs" unit="g" />
        <NumberField {...getNutrientProps("fat")} label="Fat" unit="g" />
      </View>
      <View className="flex-row gap-3">
        <NumberField
          {...sharedProps}
          name="portionSize"
          label={isPerServing ? "Serving size" : "Default portion"}
          unit={FOOD_WEIGHT_UNITS[portionUnit].label}
          placeholder={
            isPerServing ? undefined : formatPortionSize(FALLBACK_PORTION_G, portionUnit)
          }
        />
        <TextField
          {...sharedProps}
          name="servingName"
          label="Portion name"
          placeholder="e.g. scoop"
          autoCapitalize="none"
        />
      </View>
      {/* American labels give a serving in grams as often as in ounces. */}
      {foodUnit === "oz" && (
        <SegmentedControl
          label="Portion unit"
          segments={PORTION_UNIT_SEGMENTS}
          value={portionUnit}
          onChange={changePortionUnit}
        />
      )}
      {food ? (
        <NutrientLine
          nutrients={calculateNutrients(food, previewG)}
          suffix={`per ${formatFoodWeight(previewG, isPerServing ? "g" : portionUnit)}`}
        />
      ) : (
        <AppText variant="small" color="subtle">
          Blank calories are worked out from the macros.
        </AppText>
      )}
    </Card>
  );
}
