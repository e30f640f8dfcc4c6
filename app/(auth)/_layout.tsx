import { CredentialsFormProvider } from "@/components/account/CredentialsFormProvider";
import { PlainStack } from "@/components/shell/stacks";

export const unstable_settings = { anchor: "welcome" };

export default function AuthLayout() {
  return (
    <CredentialsFormProvider>
      <PlainStack />
    </CredentialsFormProvider>
  );
}
