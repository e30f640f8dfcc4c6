import { useState, type ReactNode } from "react";
import { useController, type Control, type FieldPath, type FieldValues } from "react-hook-form";
import { View } from "react-native";
import { AppText } from "./AppText";
import { BaseInput, type BaseInputProps } from "./BaseInput";
import { LabeledField } from "./LabeledField";

/** Binds a control to one field of a react-hook-form form. */
export type FieldBinding<Values extends FieldValues, Output> = {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
};

export type TextFieldProps<Values extends FieldValues, Output> = FieldBinding<Values, Output> &
  Omit<BaseInputProps, "value" | "ref"> & { unit?: string; hint?: string; accessory?: ReactNode };

export function TextField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
) {
  const { control, name, label, unit, hint, accessory, className, onChangeText, ...inputProps } =
    props;
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  const restingBorderClass = isFocused ? "border-brand" : "border-transparent";

  return (
    <LabeledField label={label} error={error?.message} hint={hint} className={className}>
      <View
        className={`flex-row items-center gap-1.5 rounded-control border bg-raised px-3 ${error ? "border-danger" : restingBorderClass}`}
      >
        <BaseInput
          ref={ref}
          aria-label={unit ? `${label} (${unit})` : label}
          value={value}
          onChangeText={(text) => {
            onChange(text);
            onChangeText?.(text);
          }}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur();
          }}
          {...inputProps}
        />
        {unit ? <AppText color="subtle">{unit}</AppText> : null}
        {accessory}
      </View>
    </LabeledField>
  );
}

/** A `TextField` with the decimal keypad. Its schema comes from `createNumberField`. */
export function NumberField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
) {
  return <TextField inputMode="decimal" selectTextOnFocus maxLength={16} {...props} />;
}
