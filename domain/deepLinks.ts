export const URL_SCHEME = "wheypoint";

/** Opens Add Food for the current day and meal. */
export const LOGGING_URL = `${URL_SCHEME}://add`;
