import { View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { SafeAreaView } from "react-native-safe-area-context";
import { CredentialsForm } from "@/components/account/CredentialsForm";
import { LegalLinks } from "@/components/account/LegalLinks";
import { PlatformSignInButton } from "@/components/account/PlatformSignInButton";
import { SignedOutNotice } from "@/components/account/SignedOutNotice";
import { AppText } from "@/components/ui/AppText";
import { Logo } from "@/components/ui/Logo";
import { useServices } from "@/hooks/contexts";

const CENTERED_CONTENT = { flexGrow: 1, justifyContent: "center" } as const;

/** Keeps the main button in view while the password field has focus. */
const FIELD_CLEARANCE = 110;

export default function WelcomeScreen() {
  const { platformSignIn } = useServices();
  return (
    <SafeAreaView className="flex-1 bg-screen">
      <KeyboardAwareScrollView
        bottomOffset={FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={CENTERED_CONTENT}
      >
        <View className="gap-3 px-4 pt-6">
          <View className="items-center gap-1 pb-5">
            <Logo size={84} />
            <AppText role="heading" variant="screenTitle" className="pt-1 tracking-[-0.5px]">
              Whey
              <AppText variant="screenTitle" color="brand">
                point
              </AppText>
            </AppText>
            <AppText color="subtle" className="text-center">
              The quickest way to hit your protein.
            </AppText>
          </View>
          <SignedOutNotice />
          <CredentialsForm />
          {platformSignIn && <PlatformSignInButton platformSignIn={platformSignIn} />}
          <View className="pt-3">
            <AppText variant="small" color="subtle" className="text-center">
              No ads, no tracking. Stored in the EU.
            </AppText>
            <LegalLinks />
          </View>
        </View>
      </KeyboardAwareScrollView>
    </SafeAreaView>
  );
}
