import { Stack } from "expo-router";
import { CredentialsFormProvider } from "@/components/account/CredentialsFormProvider";
import { HEADER_OPTIONS } from "@/components/ui/nativeHeader";

export const unstable_settings = { anchor: "welcome" };

export default function AuthLayout() {
  return (
    <CredentialsFormProvider>
      <Stack screenOptions={HEADER_OPTIONS}>
        <Stack.Screen name="welcome" options={{ headerShown: false }} />
      </Stack>
    </CredentialsFormProvider>
  );
}
