import type { Account } from "@dailies/api/types.gen";
import { getAccountQuery } from "@dailies/client/accounts/queries";
import type { Client } from "@dailies/client/client";
import { USER_ROLES, type UserRole } from "@dailies/rules/accounts";

// Scripts cannot read the session cookie, so local storage records who last used it.
// The hint only decides what to load first. It grants nothing.

const USER_ID_KEY = "dailies.userId";
const ROLE_KEY = "dailies.role";

export function saveSessionHint({ id, role }: Account): void {
  localStorage.setItem(USER_ID_KEY, id);
  localStorage.setItem(ROLE_KEY, role ?? "");
}

export function clearSessionHint(): void {
  localStorage.removeItem(USER_ID_KEY);
  localStorage.removeItem(ROLE_KEY);
}

export function hasSessionHint(): boolean {
  return localStorage.getItem(USER_ID_KEY) !== null;
}

/** Calls `listener` when another tab signs out or signs in as a different user. */
export function subscribeToUserChange(listener: () => void): void {
  window.addEventListener("storage", (event) => {
    if (event.key === USER_ID_KEY && event.oldValue !== null) listener();
  });
}

/** Lets a loader choose its queries by role without waiting for `/me`. */
export async function loadRole(client: Client): Promise<UserRole | null> {
  const hintedRole = USER_ROLES.find((role) => role === localStorage.getItem(ROLE_KEY));
  return hintedRole ?? (await client.queryClient.ensureQueryData(getAccountQuery(client))).role;
}
