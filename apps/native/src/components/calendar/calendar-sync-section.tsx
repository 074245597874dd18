import { useState } from "react";
import { Linking } from "react-native";

import { isSyncEnabled, type SyncStatus } from "@/calendar/calendar-sync";
import { useSyncStatus } from "@/calendar/hooks";
import { AlertText } from "@/components/ui/alert-text";
import { Button } from "@/components/ui/button";
import { Section } from "@/components/ui/section";
import { Switch } from "@/components/ui/switch";
import { DEVICE_CALENDAR_TITLE } from "@/device/device-calendar";
import { useSession } from "@/sessions/session";
import { useAccount } from "@dailies/client/accounts/queries";
import { SCREEN_TITLES } from "@dailies/client/screen-titles";

const STATUS_NOTES: Partial<Record<SyncStatus, string>> = {
  denied:
    "Sync is off because Dailies isn’t allowed to use your calendar. Allow full access in your phone’s settings, then turn it on again.",
  failed:
    "Your phone’s calendar couldn’t be updated. Dailies will try again next time you open it.",
};

/** Renders only for crew with a profile. */
export function CalendarSyncSection() {
  const { role, isSetupComplete } = useAccount();
  const { calendarSync } = useSession();
  const status = useSyncStatus();
  // A native switch springs back unless its value changes at once.
  const [pendingValue, setPendingValue] = useState<boolean | null>(null);
  if (role !== "crew" || !isSetupComplete) return null;

  async function changeSetting(isEnabled: boolean) {
    setPendingValue(isEnabled);
    await calendarSync.setEnabled(isEnabled);
    setPendingValue(null);
  }

  return (
    <Section title={SCREEN_TITLES.calendar}>
      <Switch
        label="Sync booked days"
        hint={`Keeps them in a “${DEVICE_CALENDAR_TITLE}” calendar on this phone. Turning this off or signing out removes it.`}
        value={pendingValue ?? isSyncEnabled(status)}
        onChange={changeSetting}
      />
      <AlertText message={STATUS_NOTES[status]} />
      {status === "denied" && (
        <Button
          variant="secondary"
          size="small"
          label="Open phone settings"
          onPress={() => Linking.openSettings()}
        />
      )}
    </Section>
  );
}
