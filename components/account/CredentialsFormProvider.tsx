import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { FormProvider, useForm, useFormContext } from "react-hook-form";
import { z } from "zod";
import { signInRequestSchema, signUpRequestSchema } from "@/domain/account";
import { useSessionEndReason } from "@/hooks/account/useSessionEndReason";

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
  const endReason = useSessionEndReason();
  const hasAccount = endReason === "signOut" || endReason === "unauthorized";
  const form = useForm<CredentialsFormValues>({
    resolver: zodResolver(credentialsFormSchema),
    defaultValues: { mode: hasAccount ? "signIn" : "signUp", email: "", password: "" },
  });
  return <FormProvider {...form}>{children}</FormProvider>;
}
