import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
  AppleAuthenticationScope,
  signInAsync,
} from "expo-apple-authentication";
import { cornerRadii } from "@/constants/theme";
import type { PlatformSignIn, ProviderButtonProps } from "./platformSignIn";

/** The native button is invisible without an explicit width and height. */
const BUTTON_SIZE = { width: "100%", height: 50 } as const;

function AppleButton({ onPress }: ProviderButtonProps) {
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={AppleAuthenticationButtonStyle.WHITE}
      cornerRadius={cornerRadii.control}
      style={BUTTON_SIZE}
      onPress={onPress}
    />
  );
}

function isCancellation(error: unknown): boolean {
  return error instanceof Error && "code" in error && error.code === "ERR_REQUEST_CANCELED";
}

export const appleSignIn: PlatformSignIn = {
  ProviderButton: AppleButton,
  async requestIdentity(nonce) {
    try {
      const { identityToken, authorizationCode } = await signInAsync({
        nonce,
        requestedScopes: [AppleAuthenticationScope.EMAIL],
      });
      if (!identityToken || !authorizationCode) {
        throw new Error("Apple's credential lacks identityToken or authorizationCode");
      }
      return { provider: "apple", identityToken, authorizationCode };
    } catch (error) {
      if (isCancellation(error)) return null;
      throw error;
    }
  },
};
