import type { AuthBrowser } from "@/device/auth-browser";

/** Navigates the current tab, so the return is a cold start at the deep link. */
export const authBrowser: AuthBrowser = {
  createReturnUrl: (path) => `${location.origin}${path}`,
  async openSession(url) {
    location.assign(url);
    return null;
  },
};
