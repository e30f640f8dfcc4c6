import type { AxiosInstance } from "axios";
import type { z } from "zod";
import {
  accountStatusReplySchema,
  challengeSchema,
  confirmedSessionSchema,
  nonceSchema,
  platformSignInReplySchema,
  sessionSchema,
  type AccountStatus,
  type platformSignInRequestSchema,
} from "@/domain/account";
import { describeApiError } from "./apiError";

export type Credentials = { email: string; password: string };
export type PlatformSignInRequest = z.infer<typeof platformSignInRequestSchema>;
type CodeAnswer = { challengeId: string; code: string };

/** The calls that need no session. Those that mail a code return its `challengeId`. */
export function createAuthApi(httpClient: AxiosInstance) {
  async function postRequest<Reply>(path: string, body: object, replySchema: z.ZodType<Reply>) {
    return replySchema.parse((await httpClient.post(`/auth/${path}`, body)).data);
  }
  async function requestChallenge(path: string, body: object) {
    return (await postRequest(path, body, challengeSchema)).challengeId;
  }

  async function fetchAccountStatus(accountId: string): Promise<AccountStatus> {
    try {
      return (await postRequest("account-status", { accountId }, accountStatusReplySchema)).status;
    } catch (error) {
      // A 1.0.0 server lacks the route.
      if (describeApiError(error).code === "not_found") return "active";
      throw error;
    }
  }

  return {
    signUp: (credentials: Credentials) => requestChallenge("sign-up", credentials),
    signIn: (credentials: Credentials) => postRequest("sign-in", credentials, sessionSchema),
    requestSignInCode: (email: string) => requestChallenge("code", { email }),
    confirmCode: (answer: CodeAnswer) => postRequest("confirm", answer, confirmedSessionSchema),
    requestPasswordReset: (email: string) => requestChallenge("password-reset", { email }),
    resetPassword: (answer: CodeAnswer & { password: string }) =>
      postRequest("password-reset/confirm", answer, sessionSchema),
    requestNonce: async () => (await postRequest("nonce", {}, nonceSchema)).nonce,
    signInWithPlatform: (request: PlatformSignInRequest) =>
      postRequest("platform", request, platformSignInReplySchema),
    fetchAccountStatus,
  };
}
