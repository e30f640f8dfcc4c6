import { useController, type FieldValues } from "react-hook-form";
import { View } from "react-native";
import { joinStoneText, splitStoneText } from "@/domain/forms/bodyForm";
import type { BodyUnit } from "@/domain/units";
import { LabeledField } from "../ui/LabeledField";
import { InputBox, NumberField, type TextFieldProps } from "../ui/TextField";

/** Two boxes over one text value, since a number keypad cannot type "12 st 7". */
function StoneField<Values extends FieldValues, Output>(props: TextFieldProps<Values, Output>) {
  const { control, name, label, hint, className, autoFocus, ...inputProps } = props;
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const parts = splitStoneText(value);
  const sharedProps = {
    ...inputProps,
    className: "flex-1",
    hasError: Boolean(error),
    inputMode: "decimal",
    maxLength: 6,
    selectTextOnFocus: true,
    onBlur,
  } as const;

  return (
    <LabeledField label={label} error={error?.message} hint={hint} className={className}>
      <View className="flex-row gap-3">
        <InputBox
          {...sharedProps}
          ref={ref}
          aria-label={`${label} (st)`}
          autoFocus={autoFocus}
          unit="st"
          value={parts.stone}
          onChangeText={(stone) => onChange(joinStoneText({ ...parts, stone }))}
        />
        <InputBox
          {...sharedProps}
          aria-label={`${label} (lb)`}
          unit="lb"
          value={parts.pounds}
          onChangeText={(pounds) => onChange(joinStoneText({ ...parts, pounds }))}
        />
      </View>
    </LabeledField>
  );
}

/** Its schema comes from `createBodyWeightField(bodyUnit)`. */
export function BodyWeightField<Values extends FieldValues, Output>({
  bodyUnit,
  ...fieldProps
}: TextFieldProps<Values, Output> & { bodyUnit: BodyUnit }) {
  return bodyUnit === "st" ? (
    <StoneField {...fieldProps} />
  ) : (
    <NumberField {...fieldProps} unit={bodyUnit} />
  );
}
