import type { Control } from "react-hook-form";
import { View } from "react-native";
import type { BodyFormValues } from "@/domain/forms/bodyForm";
import type { BodyUnit } from "@/domain/units";
import { SegmentedField } from "../ui/SegmentedControl";
import { NumberField } from "../ui/TextField";
import { BodyWeightField } from "./BodyWeightField";

const SEX_SEGMENTS = [
  { value: "m", label: "Male" },
  { value: "f", label: "Female" },
  { value: "other", label: "Other" },
];

type BodyFieldsProps<Output> = {
  control: Control<BodyFormValues, unknown, Output>;
  bodyUnit: BodyUnit;
  hasCurrentWeight?: boolean;
  onSubmit(): void;
};

export function BodyFields<Output>({
  control,
  bodyUnit,
  hasCurrentWeight,
  onSubmit,
}: BodyFieldsProps<Output>) {
  const weightClass = bodyUnit === "st" ? "w-full" : "flex-1";
  return (
    <>
      <SegmentedField control={control} name="sex" label="Sex" segments={SEX_SEGMENTS} />
      <NumberField control={control} name="birthYear" label="Birth year" inputMode="numeric" />
      {bodyUnit === "kg" ? (
        <NumberField control={control} name="height.cm" label="Height" unit="cm" />
      ) : (
        <View className="flex-row gap-3">
          <NumberField
            control={control}
            name="height.feet"
            label="Height"
            unit="ft"
            inputMode="numeric"
            className="flex-1"
          />
          <NumberField
            control={control}
            name="height.inches"
            label="Inches"
            unit="in"
            className="flex-1"
          />
        </View>
      )}
      <View className="flex-row flex-wrap gap-3">
        {hasCurrentWeight && (
          <BodyWeightField
            control={control}
            name="weight"
            label="Current weight"
            bodyUnit={bodyUnit}
            className={weightClass}
          />
        )}
        <BodyWeightField
          control={control}
          name="targetWeight"
          onSubmitEditing={onSubmit}
          label="Target weight"
          bodyUnit={bodyUnit}
          className={weightClass}
        />
      </View>
    </>
  );
}
