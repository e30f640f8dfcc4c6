import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { FormErrorNotice } from "@/components/account/FormErrorNotice";
import { PasswordField } from "@/components/account/PasswordField";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { FormScreen } from "@/components/ui/FormScreen";
import { changePasswordRequestSchema } from "@/domain/account";
import { useApiSubmit } from "@/hooks/account/useApiSubmit";
import { useSession } from "@/hooks/contexts";
import { useCloseScreen } from "@/hooks/useCloseScreen";
import { createAccountApi } from "@/services/api/accountApi";
import { showToast } from "@/stores/toastStore";

export default function ChangePasswordScreen() {
  const { httpClient } = useSession();
  const closeScreen = useCloseScreen();
  const form = useForm({
    resolver: zodResolver(changePasswordRequestSchema),
    defaultValues: { currentPassword: "", newPassword: "" },
  });

  const submitPasswords = useApiSubmit(
    form,
    async (passwords) => {
      await createAccountApi(httpClient).changePassword(passwords);
      showToast({ tone: "success", message: "Password changed" });
      closeScreen();
    },
    { wrong_password: "currentPassword", common_password: "newPassword" },
  );

  return (
    <FormScreen
      title="Change password"
      exit="back"
      footer={
        <Button title="Save" isBusy={form.formState.isSubmitting} onPress={submitPasswords} />
      }
    >
      <AppText color="subtle">Changing it signs you out on your other devices.</AppText>
      <PasswordField
        control={form.control}
        name="currentPassword"
        label="Current password"
        isNew={false}
        onSubmitEditing={() => form.setFocus("newPassword")}
      />
      <PasswordField
        control={form.control}
        name="newPassword"
        label="New password"
        isNew
        onSubmitEditing={submitPasswords}
      />
      <FormErrorNotice control={form.control} />
    </FormScreen>
  );
}
