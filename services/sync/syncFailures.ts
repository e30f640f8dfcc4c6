import { isAxiosError } from "axios";
import { describeApiError } from "../api/apiError";
import { UnexpectedReplyError } from "../api/syncApi";

/** An outage passes by itself, a full disk needs the user, and a bug needs a new release. */
export type SyncFailure = "outage" | "diskFull" | "bug";

/** The API's answers to a request that this app should never have sent. */
const BUG_CODES = ["invalid_request", "too_large", "not_found"];

const MAX_RETRY_AFTER_MS = 24 * 60 * 60 * 1000;

export function classifySyncError(error: unknown): SyncFailure {
  if (isAxiosError(error))
    return BUG_CODES.includes(describeApiError(error).code) ? "bug" : "outage";
  if (error instanceof UnexpectedReplyError) return "outage";
  // SQLite's text for SQLITE_FULL, which expo-sqlite passes on without the result code's name.
  return String(error).includes("database or disk is full") ? "diskFull" : "bug";
}

/** The delay in a reply's `Retry-After` header, which holds seconds or an HTTP date. */
export function getRetryAfterMs(error: unknown): number | null {
  const headers = isAxiosError(error) ? error.response?.headers : undefined;
  const value = String(headers?.["retry-after"]);
  const delayMs = /^\d+$/.test(value)
    ? Number(value) * 1000
    : Date.parse(value) - Date.parse(String(headers?.date));
  return delayMs > 0 ? Math.min(delayMs, MAX_RETRY_AFTER_MS) : null;
}
