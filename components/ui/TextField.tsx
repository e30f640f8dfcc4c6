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

type InputBoxProps = BaseInputProps & { unit?: string; accessory?: ReactNode; hasError: boolean };

/** An input in its frame, with the unit after the text. */
export function InputBox(props: InputBoxProps) {
  const { unit, accessory, hasError, className = "", onBlur, ...inputProps } = props;
  const [isFocused, setIsFocused] = useState(false);
  const restingBorderClass = isFocused ? "border-brand" : "border-transparent";
  return (
    <View
      className={`flex-row items-center gap-1.5 rounded-control border bg-raised px-3 ${hasError ? "border-danger" : restingBorderClass} ${className}`}
    >
      <BaseInput
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...inputProps}
      />
      {unit ? <AppText color="subtle">{unit}</AppText> : null}
      {accessory}
    </View>
  );
}

export type TextFieldProps<Values extends FieldValues, Output> = FieldBinding<Values, Output> &
  Omit<InputBoxProps, "value" | "ref" | "hasError"> & { hint?: string };

export function TextField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
) {
  const { control, name, label, hint, className, onChangeText, ...inputProps } = props;
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });

  return (
    <LabeledField label={label} error={error?.message} hint={hint} className={className}>
      <InputBox
        ref={ref}
        aria-label={props.unit ? `${label} (${props.unit})` : label}
        hasError={Boolean(error)}
        value={value}
        onChangeText={(text) => {
          onChange(text);
          onChangeText?.(text);
        }}
        onBlur={onBlur}
        {...inputProps}
      />
    </LabeledField>
  );
}

/** A `TextField` with the decimal keypad. Its schema comes from `createNumberField`. */
export function NumberField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
) {
  return <TextField inputMode="decimal" selectTextOnFocus maxLength={16} {...props} />;
}
