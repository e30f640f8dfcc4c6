import { View } from "react-native";
import { usePlatformSignIn } from "@/hooks/account/usePlatformSignIn";
import type { PlatformSignIn } from "@/services/platformSignIn/platformSignIn";
import { Notice } from "../ui/Notice";
import { PROVIDER_BUTTONS } from "./providerButtons";

type PlatformSignInButtonProps = { platformSignIn: PlatformSignIn };

export function PlatformSignInButton({ platformSignIn }: PlatformSignInButtonProps) {
  const { signIn, isSigningIn, errorMessage } = usePlatformSignIn(platformSignIn);
  const ProviderButton = PROVIDER_BUTTONS[platformSignIn.provider];
  return (
    <>
      <View aria-busy={isSigningIn} className={isSigningIn ? "opacity-60" : "opacity-100"}>
        <ProviderButton onPress={signIn} />
      </View>
      {errorMessage !== null && <Notice tone="error" message={errorMessage} />}
    </>
  );
}
