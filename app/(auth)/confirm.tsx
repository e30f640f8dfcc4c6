import { Redirect, useLocalSearchParams } from "expo-router";
import { z } from "zod";
import { CodeForm } from "@/components/account/CodeForm";
import { challengeSchema, emailSchema } from "@/domain/account";
import { codePurposeSchema } from "@/hooks/account/useRequestCode";

const paramsSchema = challengeSchema.extend({
  email: emailSchema,
  purpose: codePurposeSchema.or(z.literal("platformSignIn")),
});

export default function ConfirmCodeRoute() {
  const params = paramsSchema.safeParse(useLocalSearchParams()).data;
  return params ? <CodeForm {...params} /> : <Redirect href="/welcome" />;
}
