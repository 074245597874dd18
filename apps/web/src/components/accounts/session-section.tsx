import { IconLogout } from "@tabler/icons-react";

import { Button } from "@/components/ui/button";
import { SettingsRow, SettingsSection } from "@/components/ui/settings-section";
import { useBrowserSignOut } from "@/lib/use-browser-sign-out";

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
            Sign out
          </Button>
        }
      >
        Your other devices stay signed in.
      </SettingsRow>
    </SettingsSection>
  );
}
