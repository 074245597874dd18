import { IconLogout } from "@tabler/icons-react";

import { Avatar } from "@/components/ui/avatar";
import { Button, ButtonLink } from "@/components/ui/button";
import { useBrowserSignOut } from "@/lib/use-browser-sign-out";
import { ACCOUNT_LABELS, getAccountName } from "@dailies/client/accounts/labels";
import { useAccount } from "@dailies/client/accounts/queries";

import { HeaderPopover } from "./header-popover";
import { listAccountItems } from "./navigation";

const ITEM_CLASSES = "justify-start px-2.5 font-medium";

export function AccountMenu() {
  const account = useAccount();
  const signOut = useBrowserSignOut();
  const name = getAccountName(account);

  return (
    <HeaderPopover
      label="Account menu"
      triggerContent={<Avatar id={account.id} name={name} photoUrl={account.photoUrl} size="sm" />}
      className="w-64"
    >
      {(close) => (
        <>
          <div className="border-b px-4 py-3">
            <p className="truncate font-semibold">{name}</p>
            {name !== account.email && (
              <p className="text-muted truncate text-[0.8125rem]">{account.email}</p>
            )}
          </div>
          <div className="flex flex-col p-1.5">
            {listAccountItems(account).map(({ to, label, icon }) => (
              <ButtonLink
                key={to}
                to={to}
                variant="ghost"
                icon={icon}
                className={ITEM_CLASSES}
                onClick={close}
              >
                {label}
              </ButtonLink>
            ))}
            <Button
              variant="ghost"
              icon={IconLogout}
              className={ITEM_CLASSES}
              isPending={signOut.isPending}
              onClick={() => signOut.mutate()}
            >
              {ACCOUNT_LABELS.signOut}
            </Button>
          </div>
        </>
      )}
    </HeaderPopover>
  );
}
