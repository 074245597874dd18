import { createURL } from "expo-linking";
import { openAuthSessionAsync } from "expo-web-browser";

import type { AuthBrowser } from "../auth-browser";

export const authBrowser: AuthBrowser = {
  // With a leading slash, createURL returns `dailies:///path`, which the server does not allow.
  createReturnUrl: (path) => createURL(path.replace(/^\//, "")),
  async openSession(url, returnUrl) {
    // An ephemeral iOS session shares no cookies with Safari and needs no consent prompt.
    const result = await openAuthSessionAsync(url, returnUrl, { preferEphemeralSession: true });
    return result.type === "success" ? result.url : null;
  },
};
