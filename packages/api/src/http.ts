export const API_BASE_PATH = "/api/v1";

/** Carries the product clock as an ISO instant on every API response. Countdowns derive from it. */
export const SERVER_TIME_HEADER = "x-server-time";
