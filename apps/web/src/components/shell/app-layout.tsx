import { Navigate, Outlet, useMatches } from "@tanstack/react-router";
import { useEffect } from "react";

import { localStore } from "@/lib/local-store";
import { saveSessionHint } from "@/lib/session-hint";
import { getRedirectPath, getStartPath } from "@dailies/client/accounts/paths";
import { useAccount } from "@dailies/client/accounts/queries";
import { useCompanyCacheReset } from "@dailies/client/colleagues/use-company-cache-reset";
import { useLiveUpdates } from "@dailies/client/live/use-live-updates";
import { ThreadsProvider } from "@dailies/client/threads/provider";

import { AppHeader } from "./app-header";
import { PageLayout } from "./page-layout";
import { Toaster } from "./toaster";

/** Guards while rendering, because a `beforeLoad` guard would make every loader wait for `/me`. */
function GuardedOutlet() {
  const account = useAccount();
  const redirectPath = useMatches({
    select(matches) {
      const isOtherRole = matches.some(
        ({ staticData }) => staticData.role && staticData.role !== account.role,
      );
      if (isOtherRole) return getStartPath(account);
      return getRedirectPath(account, matches.at(-1)?.pathname ?? "/");
    },
  });
  if (redirectPath === null) return <Outlet />;
  // Staff need no role, so they start in the console.
  const isStaffWithoutRole = account.isStaff && !account.isSuspended && account.role === null;
  return <Navigate to={isStaffWithoutRole ? "/staff" : redirectPath} replace />;
}

export function AppLayout() {
  const account = useAccount();
  useEffect(() => saveSessionHint(account), [account]);
  useLiveUpdates(account);
  useCompanyCacheReset(account.company?.id);

  return (
    <PageLayout logoPath="/home" header={<AppHeader />}>
      <ThreadsProvider store={localStore}>
        <GuardedOutlet />
      </ThreadsProvider>
      <Toaster />
    </PageLayout>
  );
}
