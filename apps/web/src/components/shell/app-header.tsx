import { IconPlus } from "@tabler/icons-react";

import { NotificationBell } from "@/components/notifications/notification-bell";
import { ButtonLink } from "@/components/ui/button";
import { useAccount } from "@dailies/client/accounts/queries";
import { JOB_LABELS } from "@dailies/client/jobs/labels";

import { AccountMenu } from "./account-menu";
import { MainNavigation } from "./main-navigation";
import { SearchButton } from "./search-button";

export function AppHeader() {
  const { role, isSetupComplete, isSuspended } = useAccount();
  const canAct = isSetupComplete && !isSuspended;
  return (
    <>
      {isSetupComplete && <MainNavigation />}
      <div className="ml-auto flex items-center gap-1 sm:gap-2">
        {canAct && <SearchButton />}
        {canAct && role === "production" && (
          <ButtonLink to="/jobs/new" size="sm" icon={IconPlus} className="sm:ml-1.5">
            <span className="max-sm:sr-only">{JOB_LABELS.post}</span>
          </ButtonLink>
        )}
        {isSetupComplete && <NotificationBell />}
        <AccountMenu />
      </div>
    </>
  );
}
