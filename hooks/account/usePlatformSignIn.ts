import { router } from "expo-router";
import { useState } from "react";
import { describeApiError } from "@/services/api/apiError";
import type { PlatformSignIn } from "@/services/platformSignIn/platformSignIn";
import { useSessionManager } from "../contexts";
import { useSingleFlight } from "../useSingleFlight";
import { useAuthApi } from "./useAuthApi";

const PROVIDER_FAILURE_MESSAGE = "That sign-in didn’t work. Try again, or use your email.";

export function usePlatformSignIn({ requestIdentity }: PlatformSignIn) {
  const authApi = useAuthApi();
  const { startSession } = useSessionManager();
  const [isSigningIn, setIsSigningIn] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function exchangeIdentity() {
    const nonce = await authApi.requestNonce();
    const identity = await requestIdentity(nonce);
    if (!identity) return;
    const reply = await authApi.signInWithPlatform({ ...identity, nonce });
    if ("token" in reply) await startSession(reply);
    else router.navigate({ pathname: "/confirm", params: { ...reply, purpose: "platformSignIn" } });
  }

  const signIn = useSingleFlight(async () => {
    setIsSigningIn(true);
    setErrorMessage(null);
    try {
      await exchangeIdentity();
    } catch (error) {
      const { code, message } = describeApiError(error);
      setErrorMessage(code === "unexpected" ? PROVIDER_FAILURE_MESSAGE : message);
    }
    setIsSigningIn(false);
  });

  return { signIn, isSigningIn, errorMessage };
}
