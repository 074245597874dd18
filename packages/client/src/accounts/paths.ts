import type { Account } from "@dailies/api/types.gen";

type AccountProgress = Pick<Account, "role" | "isSetupComplete"> &
  Partial<Pick<Account, "isSuspended" | "isStaff">>;

export const SETUP_PATHS = { crew: "/profile/edit", production: "/company" } as const;

/** Sections that need neither a role nor a finished setup. */
const UNGATED_PATH_PATTERN = /^\/(?:settings|change-email|delete-account|staff)(?:\/|$)/;

/** Sections that a suspended account can open. */
const SUSPENDED_PATH_PATTERN =
  /^\/(?:suspended|bookings|call-sheets|invoices|notifications|settings|delete-account)(?:\/|$)/;

/** Returns the account's next sign-up step, or its home once sign-up is complete. */
export function getStartPath({ role, isSetupComplete }: AccountProgress) {
  if (role === null) return "/role";
  return isSetupComplete ? "/home" : SETUP_PATHS[role];
}

/** Returns the path to open instead of `path`, or null when the account may stay there. */
export function getRedirectPath(account: AccountProgress, path: string) {
  if (account.isSuspended) return SUSPENDED_PATH_PATTERN.test(path) ? null : "/suspended";
  if (account.isStaff && path.startsWith("/invoices/")) return null;
  const startPath = getStartPath(account);
  if (path === startPath || UNGATED_PATH_PATTERN.test(path)) return null;
  return startPath !== "/home" || path === "/role" || path === "/suspended" ? startPath : null;
}

/** Accepts only a path on this site, so that a sign-in link cannot redirect to another origin. */
export function parseReturnPath(value: unknown): string | undefined {
  return typeof value === "string" && /^\/[a-z]/.test(value) ? value : undefined;
}
