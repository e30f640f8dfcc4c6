const API_ERRORS = {
  invalid_request: [400, "That request wasn't understood. Update the app and try again."],
  invalid_record: [400, "That couldn't be saved."],
  invalid_code: [400, "That code is wrong or has expired. Check it, or ask for a new one."],
  common_password: [400, "That password is too common. Choose one that is harder to guess."],
  provider_unavailable: [400, "That way of signing in isn't available. Use your email instead."],
  invalid_receipt: [400, "The store didn't recognise that purchase."],
  invalid_credentials: [401, "That email and password don't match."],
  invalid_identity: [401, "We couldn't confirm that sign-in. Try again."],
  unauthorized: [401, "You've been signed out. Sign in again."],
  wrong_password: [403, "That isn't your current password."],
  paid_plan_required: [403, "This is part of the paid plan."],
  not_found: [404, "We couldn't find that."],
  purchase_in_use: [409, "That purchase belongs to another Wheypoint account."],
  too_large: [413, "That is too much to send at once."],
  rate_limited: [429, "Too many tries. Wait a little and try again."],
  internal_error: [500, "Something went wrong on our side. Try again in a moment."],
  mail_failed: [503, "We couldn't send the email. Check the address and try again."],
  store_unavailable: [503, "We couldn't reach the store. Try again in a moment."],
  unavailable: [503, "Wheypoint is unavailable right now. Try again in a moment."],
} as const satisfies Record<string, [statusCode: number, message: string]>;

export type ApiErrorCode = keyof typeof API_ERRORS;

type ApiErrorDetails = { message?: string; statusCode?: number; retryAfterSeconds?: number };

/** An error that is sent to the client. `message` is shown to the user. */
export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly statusCode: number;
  readonly retryAfterSeconds?: number;

  constructor(code: ApiErrorCode, details: ApiErrorDetails = {}) {
    const [statusCode, message] = API_ERRORS[code];
    super(details.message ?? message);
    this.code = code;
    this.statusCode = details.statusCode ?? statusCode;
    this.retryAfterSeconds = details.retryAfterSeconds;
  }
}
