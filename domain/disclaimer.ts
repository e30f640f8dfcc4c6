export const ESTIMATE_DISCLAIMER = "All values are estimates and not medical advice.";
