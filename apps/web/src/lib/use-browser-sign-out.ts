import { useSignOut } from "@dailies/client/accounts/mutations";

import { clearSessionHint } from "./session-hint";

export function useBrowserSignOut() {
  return useSignOut(() => {
    clearSessionHint();
    // A full page load discards everything that the user left in memory.
    window.location.replace("/");
  });
}
