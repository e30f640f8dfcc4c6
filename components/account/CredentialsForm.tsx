import { router } from "expo-router";
import { useState } from "react";
import { useFormState, useWatch } from "react-hook-form";
import { View } from "react-native";
import { emailSchema } from "@/domain/account";
import { useApiSubmit } from "@/hooks/account/useApiSubmit";
import { useAuthApi } from "@/hooks/account/useAuthApi";
import { useRequestCode, type CodePurpose } from "@/hooks/account/useRequestCode";
import { useSessionManager } from "@/hooks/contexts";
import { describeApiError } from "@/services/api/apiError";
import type { Credentials } from "@/services/api/authApi";
import { Button } from "../ui/Button";
import { SegmentedControl, type Segment } from "../ui/SegmentedControl";
import { TextField } from "../ui/TextField";
import { useCredentialsForm, type CredentialsFormValues } from "./CredentialsFormProvider";
import { FormErrorNotice } from "./FormErrorNotice";
import { PasswordField } from "./PasswordField";

const MODE_SEGMENTS: Segment<CredentialsFormValues["mode"]>[] = [
  { value: "signUp", label: "I’m new" },
  { value: "signIn", label: "I have an account" },
];

const CODE_BUTTONS = [
  { purpose: "signIn", title: "Send me a code" },
  { purpose: "passwordReset", title: "Forgot password?" },
] as const;

export function CredentialsForm() {
  const form = useCredentialsForm();
  const { control } = form;
  const mode = useWatch({ control, name: "mode" });
  const { isSubmitting } = useFormState({ control });
  const [pendingPurpose, setPendingPurpose] = useState<CodePurpose | null>(null);
  const authApi = useAuthApi();
  const requestCode = useRequestCode();
  const { startSession } = useSessionManager();

  async function openCodeScreen(purpose: CodePurpose, credentials: Credentials) {
    const challengeId = await requestCode(purpose, credentials);
    router.navigate({
      pathname: "/confirm",
      params: { purpose, challengeId, email: credentials.email },
    });
  }

  async function requestCodeForEmail(purpose: CodePurpose) {
    form.clearErrors();
    if (!(await form.trigger("email", { shouldFocus: true }))) return;
    setPendingPurpose(purpose);
    try {
      await openCodeScreen(purpose, {
        email: emailSchema.parse(form.getValues("email")),
        password: "",
      });
    } catch (error) {
      form.setError("root", describeApiError(error));
    }
    setPendingPurpose(null);
  }

  const submitCredentials = useApiSubmit(
    form,
    async ({ email, password }) => {
      if (pendingPurpose) return;
      if (mode === "signUp") await openCodeScreen("signUp", { email, password });
      else await startSession(await authApi.signIn({ email, password }));
    },
    { common_password: "password", invalid_credentials: "password" },
  );

  function changeMode(nextMode: CredentialsFormValues["mode"]) {
    form.setValue("mode", nextMode, { shouldDirty: true });
    form.clearErrors();
  }

  return (
    <View className="gap-3">
      <SegmentedControl
        label="Account"
        segments={MODE_SEGMENTS}
        value={mode}
        onChange={changeMode}
      />
      <TextField
        control={control}
        name="email"
        label="Email"
        inputMode="email"
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus("password")}
      />
      <PasswordField
        control={control}
        name="password"
        label="Password"
        isNew={mode === "signUp"}
        enterKeyHint="go"
        onSubmitEditing={submitCredentials}
      />
      <FormErrorNotice control={control} />
      <Button
        title={mode === "signUp" ? "Create account" : "Sign in"}
        isBusy={isSubmitting}
        isDisabled={pendingPurpose !== null}
        onPress={submitCredentials}
      />
      {mode === "signIn" && (
        <View className="-my-1 flex-row flex-wrap justify-between">
          {CODE_BUTTONS.map(({ purpose, title }) => (
            <Button
              key={purpose}
              isCompact
              variant="plain"
              title={title}
              isBusy={pendingPurpose === purpose}
              isDisabled={isSubmitting || (pendingPurpose !== null && pendingPurpose !== purpose)}
              onPress={() => requestCodeForEmail(purpose)}
            />
          ))}
        </View>
      )}
    </View>
  );
}
