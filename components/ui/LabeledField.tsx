import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "./AppText";
import { FieldError } from "./FieldError";

type LabeledFieldProps = {
  label: string;
  error?: string;
  /** Shown under the control while there is no error. */
  hint?: string;
  className?: string;
  children: ReactNode;
};

export function LabeledField({ label, error, hint, className = "", children }: LabeledFieldProps) {
  return (
    <View className={`gap-1.5 ${className}`}>
      <AppText variant="small" color="subtle">
        {label}
      </AppText>
      {children}
      <FieldError message={error} />
      {hint && !error ? (
        <AppText variant="small" color="subtle">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}
