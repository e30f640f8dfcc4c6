import { zodResolver } from "@hookform/resolvers/zod";
import { router } from "expo-router";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";
import { CODE_LENGTH, mailedCodeSchema, newPasswordSchema, type Session } from "@/domain/account";
import { useApiSubmit } from "@/hooks/account/useApiSubmit";
import { useAuthApi } from "@/hooks/account/useAuthApi";
import { useRequestCode, type CodePurpose } from "@/hooks/account/useRequestCode";
import { useSessionManager } from "@/hooks/contexts";
import { useCloseScreen } from "@/hooks/useCloseScreen";
import { describeApiError } from "@/services/api/apiError";
import { showToast } from "@/stores/toastStore";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { FormScreen } from "../ui/FormScreen";
import { TextField } from "../ui/TextField";
import { useCredentialsForm } from "./CredentialsFormProvider";
import { FormErrorNotice } from "./FormErrorNotice";
import { PasswordField } from "./PasswordField";

type CodeFormProps = {
  purpose: CodePurpose | "platformSignIn";
  email: string;
  challengeId: string;
};

export function CodeForm({ purpose, email, challengeId }: CodeFormProps) {
  const isPasswordReset = purpose === "passwordReset";
  const form = useForm({
    resolver: zodResolver(
      z.object({
        code: mailedCodeSchema,
        password: isPasswordReset ? newPasswordSchema : z.string(),
      }),
    ),
    defaultValues: { code: "", password: "" },
  });
  const credentialsForm = useCredentialsForm();
  const authApi = useAuthApi();
  const requestCode = useRequestCode();
  const closeScreen = useCloseScreen();
  const { startSession } = useSessionManager();
  const [isResending, setIsResending] = useState(false);
  const [existingAccountSession, setExistingAccountSession] = useState<Session | null>(null);

  const submitCode = useApiSubmit(
    form,
    async ({ code, password }) => {
      if (isPasswordReset) {
        return startSession(await authApi.resetPassword({ challengeId, code, password }));
      }
      const { wasPasswordIgnored, ...session } = await authApi.confirmCode({ challengeId, code });
      if (wasPasswordIgnored) setExistingAccountSession(session);
      else await startSession(session);
    },
    { invalid_code: "code", common_password: "password" },
  );

  async function resendCode() {
    const password = credentialsForm.getValues("password");
    // After a restart the sign-up's password is gone, and Welcome has to ask for it again.
    if (purpose === "signUp" && !password) return closeScreen();
    // A new code needs a new identity token, which Welcome's button gets.
    if (purpose === "platformSignIn") return closeScreen();
    setIsResending(true);
    try {
      router.setParams({ challengeId: await requestCode(purpose, { email, password }) });
      form.resetField("code");
      showToast({ tone: "success", message: "A new code is on its way." });
    } catch (error) {
      form.setError("root", describeApiError(error));
    }
    setIsResending(false);
  }

  if (existingAccountSession) {
    return (
      <FormScreen title="Welcome back" exit="none">
        <EmptyState
          icon="account-check-outline"
          message="You already have an account, and its password hasn’t changed. The one you just typed wasn’t saved."
        >
          <Button title="Open my diary" onPress={() => startSession(existingAccountSession)} />
        </EmptyState>
      </FormScreen>
    );
  }

  return (
    <FormScreen
      title={isPasswordReset ? "Reset password" : "Check your email"}
      exit="back"
      footer={
        <Button
          title={isPasswordReset ? "Save and sign in" : "Confirm"}
          isBusy={form.formState.isSubmitting}
          onPress={submitCode}
        />
      }
    >
      <AppText color="subtle">
        A {CODE_LENGTH}-digit code is on its way to <AppText variant="strong">{email}</AppText>
        {purpose === "signIn" || isPasswordReset ? ", if that address has an account" : ""}. It
        works for 10 minutes.
      </AppText>
      <TextField
        control={form.control}
        name="code"
        label="Code"
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        onSubmitEditing={submitCode}
      />
      {isPasswordReset && (
        <PasswordField
          control={form.control}
          name="password"
          label="New password"
          isNew
          onSubmitEditing={submitCode}
        />
      )}
      <FormErrorNotice control={form.control} />
      <Button
        variant="plain"
        title={purpose === "platformSignIn" ? "Start again" : "Send it again"}
        isBusy={isResending}
        onPress={resendCode}
      />
    </FormScreen>
  );
}
