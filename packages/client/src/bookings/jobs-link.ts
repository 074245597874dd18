import { useAccount } from "../accounts/queries";

/** Labels the link from an empty list to Home. Returns null for a suspended account, which has no jobs. */
export function useJobsLinkLabel(): string | null {
  const { role, isSuspended } = useAccount();
  if (isSuspended) return null;
  return role === "crew" ? "Find work" : "Go to your jobs";
}
