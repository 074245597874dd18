import { IconLogout } from "@tabler/icons-react";
import { toast } from "sonner";

import { Button } from "@/components/ui/button";
import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { SettingsRow, SettingsSection } from "@/components/ui/settings-section";
import { useBrowserSignOut } from "@/lib/use-browser-sign-out";
import { ACCOUNT_LABELS, SIGN_OUT_OTHERS_CONFIRMATION } from "@dailies/client/accounts/labels";
import { useSignOutOthers } from "@dailies/client/accounts/mutations";

export function SessionSection() {
  const signOut = useBrowserSignOut();
  const signOutOthers = useSignOutOthers(toast.success);
  return (
    <SettingsSection
      title={ACCOUNT_LABELS.devicesTitle}
      description="One account works on the website and in the app at the same time."
    >
      <SettingsRow
        action={
          <Button icon={IconLogout} isPending={signOut.isPending} onClick={() => signOut.mutate()}>
            {ACCOUNT_LABELS.signOut}
          </Button>
        }
      >
        Your other devices stay signed in.
      </SettingsRow>
      <SettingsRow
        action={
          <ConfirmDialog
            trigger={<Button>{ACCOUNT_LABELS.signOutOthers}</Button>}
            {...SIGN_OUT_OTHERS_CONFIRMATION}
            onConfirm={signOutOthers.mutateAsync}
          />
        }
      >
        {ACCOUNT_LABELS.signOutOthersNote}
      </SettingsRow>
    </SettingsSection>
  );
}
