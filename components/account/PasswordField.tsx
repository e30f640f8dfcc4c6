import { useState } from "react";
import type { FieldValues } from "react-hook-form";
import { MIN_PASSWORD_LENGTH } from "@/domain/account";
import { IconButton } from "../ui/IconButton";
import { TextField, type TextFieldProps } from "../ui/TextField";

type PasswordFieldProps<Values extends FieldValues, Output> = TextFieldProps<Values, Output> & {
  isNew: boolean;
};

export function PasswordField<Values extends FieldValues, Output>({
  isNew,
  ...fieldProps
}: PasswordFieldProps<Values, Output>) {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      autoCapitalize="none"
      autoComplete={isNew ? "new-password" : "current-password"}
      autoCorrect={false}
      secureTextEntry={!isVisible}
      hint={isNew ? `At least ${MIN_PASSWORD_LENGTH} characters` : undefined}
      accessory={
        <IconButton
          icon={isVisible ? "eye-off-outline" : "eye-outline"}
          label={isVisible ? "Hide characters" : "Show characters"}
          className="-mr-3"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...fieldProps}
    />
  );
}
