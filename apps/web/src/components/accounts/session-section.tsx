import { IconLogout } from "@tabler/icons-react";

import { Button } from "@/components/ui/button";
import { SettingsRow, SettingsSection } from "@/components/ui/settings-section";
import { useBrowserSignOut } from "@/lib/use-browser-sign-out";
import { ACCOUNT_LABELS } from "@dailies/client/accounts/labels";

export function SessionSection() {
  const signOut = useBrowserSignOut();
  return (
    <SettingsSection
      title="This device"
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
    </SettingsSection>
  );
}
