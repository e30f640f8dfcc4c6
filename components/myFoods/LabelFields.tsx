import { useWatch, type UseFormReturn } from "react-hook-form";
import { View } from "react-native";
import { hasWeight, type Food } from "@/domain/food";
import {
  changeLabelBasis,
  convertPortionSize,
  customFoodFormSchema,
  formatPortionField,
  LABEL_FIELDS,
  type CustomFoodValues,
} from "@/domain/forms/customFoodForm";
import { calculateNutrients, type NutrientKey } from "@/domain/nutrients";
import { calculatePortionNutrients, getDefaultPortion } from "@/domain/portion";
import { formatPortionAmount } from "@/domain/portionLabel";
import {
  FALLBACK_PORTION_G,
  getLabelValues,
  type FoodDraft,
  type LabelBasis,
} from "@/domain/products/foodDraft";
import type { CustomFood } from "@/domain/storedFood";
import type { FoodUnit } from "@/domain/units";
import { useUnits } from "@/hooks/contexts";
import { NutrientFields } from "../logging/NutrientFields";
import { NutrientLine } from "../logging/NutrientLine";
import { AppText } from "../ui/AppText";
import { Card, CardHeader } from "../ui/Card";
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

type LabelPreviewProps = { food: Food | undefined; portionUnit: FoodUnit };

/** The food in the other basis than the one being typed, as a check on the typing. */
function LabelPreview({ food, portionUnit }: LabelPreviewProps) {
  if (!food || !hasWeight(food)) {
    return (
      <AppText variant="small" color="subtle">
        {food
          ? "Without a serving size, you’ll log this food in servings."
          : "Blank calories are worked out from the macros."}
      </AppText>
    );
  }
  if (food.isLabelPerServing) {
    return <NutrientLine nutrients={calculateNutrients(food, 100)} suffix="per 100 g" />;
  }
  const portion = getDefaultPortion(food);
  return (
    <NutrientLine
      nutrients={calculatePortionNutrients(portion)}
      suffix={`in ${formatPortionAmount(portion, portionUnit)}`}
    />
  );
}

type LabelFieldsProps = {
  form: UseFormReturn<CustomFoodValues, unknown, CustomFood>;
  draft: FoodDraft;
  doubtfulNutrients?: NutrientKey[];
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
  const { data } = customFoodFormSchema.safeParse({ ...values, name: "Preview", barcode: "" });
  const food = data && { ...data, id: "preview" };

  // One field's message can be answered in another, so an edit revalidates them all.
  const revalidateForm = () => (isSubmitted ? form.trigger() : form.clearErrors());
  const sharedProps = { control, className: "flex-1", onChangeText: revalidateForm };

  function changeBasis(basis: LabelBasis) {
    const nextValues = changeLabelBasis(form.getValues(), draft, basis);
    if (!nextValues) {
      form.setError("portionSize", { message: "Enter the weight first" }, { shouldFocus: true });
      return;
    }
    for (const name of LABEL_FIELDS) form.setValue(name, nextValues[name], { shouldDirty: true });
    void revalidateForm();
  }

  function changePortionUnit(nextUnit: FoodUnit) {
    const portionSize = convertPortionSize(form.getValues(), draft, nextUnit);
    form.setValue("portionSize", portionSize, { shouldDirty: true });
    form.setValue("portionUnit", nextUnit, { shouldDirty: true });
    void revalidateForm();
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
      <NutrientFields
        form={form}
        calculatedKcal={(food && getLabelValues(food).kcal) ?? undefined}
        doubtfulNutrients={doubtfulNutrients?.filter((key) => !dirtyFields[key])}
        onChange={revalidateForm}
      />
      <View className="flex-row gap-3">
        <NumberField
          {...sharedProps}
          name="portionSize"
          label={isPerServing ? "Serving size" : "Default portion"}
          unit={portionUnit}
          maxLength={40}
          placeholder={
            isPerServing ? "Optional" : formatPortionField(FALLBACK_PORTION_G, portionUnit)
          }
        />
        <TextField
          {...sharedProps}
          name="servingName"
          label="Portion name"
          placeholder="e.g. 3/4 cup"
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
      <LabelPreview food={food} portionUnit={portionUnit} />
    </Card>
  );
}
