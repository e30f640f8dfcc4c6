import { isAxiosError } from "axios";
import { apiErrorBodySchema } from "@/domain/account";

/** The server's error code and user-facing message, or ours where it sent none. */
export function describeApiError(error: unknown): { code: string; message: string } {
  if (isAxiosError(error) && !error.response) {
    return {
      code: "unreachable",
      message: "Can’t reach Wheypoint. Check your connection and try again.",
    };
  }
  const body = apiErrorBodySchema.safeParse(isAxiosError(error) ? error.response?.data : null);
  return (
    body.data ?? { code: "unexpected", message: "Something went wrong. Try again in a moment." }
  );
}
