import { APP_SCHEME } from "./links";

export const SIGN_IN_CODE = { length: 6, lifetimeMinutes: 10, maxAttempts: 5 } as const;

/** The hosted page that the app opens, with `challenge` and `redirect_uri` in the query string. */
export const APP_SIGN_IN_PATH = "/sign-in/app";

export const APP_SIGN_IN_REDIRECT_URI = `${APP_SCHEME}://sign-in`;
