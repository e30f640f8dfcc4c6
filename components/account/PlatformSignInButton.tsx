import { View } from "react-native";
import { usePlatformSignIn } from "@/hooks/account/usePlatformSignIn";
import type { PlatformSignIn } from "@/services/platformSignIn/platformSignIn";
import { Notice } from "../ui/Notice";

type PlatformSignInButtonProps = { platformSignIn: PlatformSignIn };

export function PlatformSignInButton({ platformSignIn }: PlatformSignInButtonProps) {
  const { signIn, isSigningIn, errorMessage } = usePlatformSignIn(platformSignIn);
  return (
    <>
      <View aria-busy={isSigningIn} className={isSigningIn ? "opacity-60" : "opacity-100"}>
        <platformSignIn.ProviderButton onPress={signIn} />
      </View>
      {errorMessage !== null && <Notice tone="error" message={errorMessage} />}
    </>
  );
}
