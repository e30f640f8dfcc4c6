import { zodResolver } from "@hookform/resolvers/zod";
import { router } from "expo-router";
import { useForm } from "react-hook-form";
import { z } from "zod";
import { CODE_LENGTH, mailedCodeSchema, newPasswordSchema } from "@/domain/account";
import { useApiSubmit } from "@/hooks/account/useApiSubmit";
import { useAuthApi } from "@/hooks/account/useAuthApi";
import { useRequestCode, type CodePurpose } from "@/hooks/account/useRequestCode";
import { useSessionManager } from "@/hooks/contexts";
import { useCloseScreen } from "@/hooks/useCloseScreen";
import { describeApiError } from "@/services/api/apiError";
import { showToast } from "@/stores/toastStore";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { FormScreen } from "../ui/FormScreen";
import { TextField } from "../ui/TextField";
import { useCredentialsForm } from "./CredentialsFormProvider";
import { FormErrorNotice } from "./FormErrorNotice";
import { PasswordField } from "./PasswordField";

type CodeFormProps = { purpose: CodePurpose; email: string; challengeId: string };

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

  const submitCode = useApiSubmit(
    form,
    async ({ code, password }) => {
      const session = isPasswordReset
        ? await authApi.resetPassword({ challengeId, code, password })
        : await authApi.confirmCode({ challengeId, code });
      await startSession(session);
    },
    { invalid_code: "code", common_password: "password" },
  );

  async function resendCode() {
    const password = credentialsForm.getValues("password");
    // After a restart the sign-up's password is gone, and Welcome has to ask for it again.
    if (purpose === "signUp" && !password) return closeScreen();
    try {
      router.setParams({ challengeId: await requestCode(purpose, { email, password }) });
      form.resetField("code");
      showToast({ tone: "success", message: "A new code is on its way." });
    } catch (error) {
      form.setError("root", describeApiError(error));
    }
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
        {purpose === "signUp" ? "" : ", if that address has an account"}. It works for 10 minutes.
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
      <Button variant="plain" title="Send it again" onPress={resendCode} />
    </FormScreen>
  );
}
