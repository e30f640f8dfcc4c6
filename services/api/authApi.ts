import type { AxiosInstance } from "axios";
import type { z } from "zod";
import {
  challengeSchema,
  nonceSchema,
  sessionSchema,
  type platformSignInRequestSchema,
} from "@/domain/account";

export type Credentials = { email: string; password: string };
export type PlatformSignInRequest = z.infer<typeof platformSignInRequestSchema>;
type CodeAnswer = { challengeId: string; code: string };

/** The calls that need no session. Those that mail a code return its `challengeId`. */
export function createAuthApi(httpClient: AxiosInstance) {
  async function requestChallenge(path: string, body: object) {
    return challengeSchema.parse((await httpClient.post(path, body)).data).challengeId;
  }
  async function requestSession(path: string, body: object) {
    return sessionSchema.parse((await httpClient.post(path, body)).data);
  }

  return {
    signUp: (credentials: Credentials) => requestChallenge("/auth/sign-up", credentials),
    signIn: (credentials: Credentials) => requestSession("/auth/sign-in", credentials),
    requestSignInCode: (email: string) => requestChallenge("/auth/code", { email }),
    confirmCode: (answer: CodeAnswer) => requestSession("/auth/confirm", answer),
    requestPasswordReset: (email: string) => requestChallenge("/auth/password-reset", { email }),
    resetPassword: (answer: CodeAnswer & { password: string }) =>
      requestSession("/auth/password-reset/confirm", answer),
    requestNonce: async () =>
      nonceSchema.parse((await httpClient.post("/auth/nonce", {})).data).nonce,
    signInWithPlatform: (request: PlatformSignInRequest) =>
      requestSession("/auth/platform", request),
  };
}
