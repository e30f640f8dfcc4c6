import { z } from "zod";
import type { Credentials } from "@/services/api/authApi";
import { useAuthApi } from "./useAuthApi";

export const codePurposeSchema = z.enum(["signUp", "signIn", "passwordReset"]);
export type CodePurpose = z.infer<typeof codePurposeSchema>;

/** Returns a function that has a code mailed and resolves to its `challengeId`. */
export function useRequestCode() {
  const authApi = useAuthApi();
  return function requestCode(purpose: CodePurpose, { email, password }: Credentials) {
    switch (purpose) {
      case "signUp":
        return authApi.signUp({ email, password });
      case "signIn":
        return authApi.requestSignInCode(email);
      case "passwordReset":
        return authApi.requestPasswordReset(email);
    }
  };
}
