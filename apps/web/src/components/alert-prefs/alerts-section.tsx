import { useSuspenseQuery } from "@tanstack/react-query";

import { SettingsSection } from "@/components/ui/settings-section";
import { useAccount } from "@dailies/client/accounts/queries";
import { ALERTS_TITLE } from "@dailies/client/alert-prefs/labels";
import { getAlertPrefsQuery } from "@dailies/client/alert-prefs/queries";
import { useClient } from "@dailies/client/context";

import { AlertToggles } from "./alert-toggles";

export function AlertsSection() {
  const { role } = useAccount();
  const { data: prefs } = useSuspenseQuery(getAlertPrefsQuery(useClient()));
  if (!role) return null;
  return (
    <SettingsSection
      title={ALERTS_TITLE}
      description="Choose what you hear about, and how. Changes save as you go."
    >
      <AlertToggles prefs={prefs} userRole={role} />
    </SettingsSection>
  );
}
