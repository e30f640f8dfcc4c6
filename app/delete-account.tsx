import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { z } from "zod";
import { FormErrorNotice } from "@/components/account/FormErrorNotice";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { FormScreen } from "@/components/ui/FormScreen";
import { Notice } from "@/components/ui/Notice";
import { TextField } from "@/components/ui/TextField";
import { useApiSubmit } from "@/hooks/account/useApiSubmit";
import { useSession, useSessionManager } from "@/hooks/contexts";

const confirmationSchema = z.object({
  confirmation: z.string().regex(/^\s*delete\s*$/i, "That doesn’t say DELETE"),
});

export default function DeleteAccountScreen() {
  const session = useSession();
  const { deleteAccount } = useSessionManager();
  const form = useForm({
    resolver: zodResolver(confirmationSchema),
    defaultValues: { confirmation: "" },
  });

  const submitDeletion = useApiSubmit(form, () => deleteAccount(session));

  return (
    <FormScreen
      title="Delete account"
      exit="close"
      footer={
        <Button
          variant="danger"
          title="Delete everything"
          isBusy={form.formState.isSubmitting}
          onPress={submitDeletion}
        />
      }
    >
      <AppText color="subtle">
        This removes your sign-in and everything you’ve logged, from our servers and from this
        phone. It can’t be undone.
      </AppText>
      <Notice message="If you have a subscription, cancel it in your app store too. Deleting your account doesn’t stop it." />
      <TextField
        control={form.control}
        name="confirmation"
        label="Type DELETE to confirm"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormErrorNotice control={form.control} />
    </FormScreen>
  );
}
