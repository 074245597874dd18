import { useSignOut } from "@dailies/client/accounts/mutations";
import { clearThreadStorage } from "@dailies/client/threads/storage";

import { localStore } from "./local-store";
import { clearSessionHint } from "./session-hint";

export function endBrowserSession(nextUrl = "/"): void {
  clearSessionHint();
  clearThreadStorage(localStore);
  // A full page load discards everything that the user left in memory.
  window.location.replace(nextUrl);
}

export function useBrowserSignOut() {
  return useSignOut(endBrowserSession);
}
