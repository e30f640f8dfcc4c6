import type { ReactNode } from "react";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

type CheckboxProps = {
  label: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
  /** Shown at the right. */
  children?: ReactNode;
};

export function Checkbox({ label, isChecked, onChange, children }: CheckboxProps) {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      className="min-h-touch flex-row items-center gap-3"
    >
      <Icon
        name={isChecked ? "checkbox-marked" : "checkbox-blank-outline"}
        size={24}
        color={isChecked ? "brand" : "subtle"}
      />
      <AppText variant="small" className="flex-1">
        {label}
      </AppText>
      {children}
    </Touchable>
  );
}
