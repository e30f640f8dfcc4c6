import type { ReactNode } from "react";
import { FormProvider, useFormContext } from "react-hook-form";
import { z } from "zod";
import { useStore } from "zustand";
import { signInRequestSchema, signUpRequestSchema } from "@/domain/account";
import { useSessionManager } from "@/hooks/contexts";
import { useEditForm } from "@/hooks/useEditForm";

const credentialsFormSchema = z.discriminatedUnion("mode", [
  signUpRequestSchema.extend({ mode: z.literal("signUp") }),
  signInRequestSchema.extend({ mode: z.literal("signIn") }),
]);

export type CredentialsFormValues = z.infer<typeof credentialsFormSchema>;

export function useCredentialsForm() {
  return useFormContext<CredentialsFormValues, unknown, CredentialsFormValues>();
}

type CredentialsFormProviderProps = { children: ReactNode };

/** Holds Welcome's form above the code screen, which needs its values to request another code. */
export function CredentialsFormProvider({ children }: CredentialsFormProviderProps) {
  const { endReason, signedOutAccount } = useStore(useSessionManager().stateStore);
  const wasSignedIn = endReason !== null || signedOutAccount !== null;
  const isAccountMissing = endReason === "accountDeleted" || endReason === "accountLost";
  const form = useEditForm(credentialsFormSchema, {
    mode: wasSignedIn && !isAccountMissing ? "signIn" : "signUp",
    email: signedOutAccount?.email ?? "",
    password: "",
  });
  return <FormProvider {...form}>{children}</FormProvider>;
}
