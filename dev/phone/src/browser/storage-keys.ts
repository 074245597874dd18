export const SERVER_URL_KEY = "dailies.serverUrl";
export const TOKEN_KEY = "dailies.token";
export const SIGNED_OUT_TOKEN_KEY = "dailies.signedOutToken";
export const STORE_KEY_PREFIX = "dailies.store.";
