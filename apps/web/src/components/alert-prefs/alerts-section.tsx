import { useSuspenseQuery } from "@tanstack/react-query";

import { SettingsSection } from "@/components/ui/settings-section";
import { useAccount } from "@dailies/client/accounts/queries";
import { ALERT_LABELS } from "@dailies/client/alert-prefs/labels";
import { getAlertPrefsQuery } from "@dailies/client/alert-prefs/queries";
import { useClient } from "@dailies/client/context";

import { AlertToggles } from "./alert-toggles";

export function AlertsSection() {
  const { role } = useAccount();
  const { data: prefs } = useSuspenseQuery(getAlertPrefsQuery(useClient()));
  if (!role) return null;
  return (
    <SettingsSection
      title={ALERT_LABELS.title}
      description="Choose what you hear about, and how. Changes save as you go."
    >
      <AlertToggles prefs={prefs} userRole={role} />
    </SettingsSection>
  );
}
