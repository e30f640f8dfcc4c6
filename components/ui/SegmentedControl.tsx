import { useController, type FieldValues } from "react-hook-form";
import { View } from "react-native";
import { AppText } from "./AppText";
import { LabeledField } from "./LabeledField";
import type { FieldBinding } from "./TextField";
import { Touchable } from "./Touchable";

export type Segment<Value> = { value: Value; label: string };

type SegmentedControlProps<Value> = {
  label: string;
  segments: readonly Segment<Value>[];
  value: Value | undefined;
  /** Shares the width by label length, for labels that equal parts would break. */
  fitsLabels?: boolean;
  onChange(value: NoInfer<Value>): void;
};

export function SegmentedControl<Value extends string>(props: SegmentedControlProps<Value>) {
  const { label, segments, value, fitsLabels, onChange } = props;
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row rounded-control bg-raised px-[3px]"
    >
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        return (
          <Touchable
            key={segment.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(segment.value)}
            className={`min-h-touch py-[3px] ${fitsLabels ? "flex-auto" : "flex-1"}`}
          >
            <View
              className={`grow justify-center rounded-[9px] ${isSelected ? "bg-floating" : "bg-raised"}`}
            >
              <AppText
                variant="smallStrong"
                color={isSelected ? "foreground" : "subtle"}
                className="text-center"
              >
                {segment.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

type SegmentedFieldProps<Values extends FieldValues, Output> = FieldBinding<Values, Output> & {
  segments: readonly Segment<string>[];
};

export function SegmentedField<Values extends FieldValues, Output>(
  props: SegmentedFieldProps<Values, Output>,
) {
  const { control, name, label, segments } = props;
  const { field, fieldState } = useController({ control, name });
  return (
    <LabeledField label={label} error={fieldState.error?.message}>
      <SegmentedControl
        label={label}
        segments={segments}
        value={field.value}
        onChange={field.onChange}
      />
    </LabeledField>
  );
}
