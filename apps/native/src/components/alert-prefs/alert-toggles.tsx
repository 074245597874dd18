import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { Switch, SwitchControl } from "@/components/ui/switch";
import { Text } from "@/components/ui/text";
import type { AlertPrefs } from "@dailies/api/types.gen";
import { ALERT_LABELS, describeAlertsSwitch } from "@dailies/client/alert-prefs/labels";
import {
  type AlertToggle,
  useAlertSettings,
  useAlertToggle,
} from "@dailies/client/alert-prefs/toggles";
import type { UserRole } from "@dailies/rules/accounts";

import { PushNote } from "./push-note";

function ToggleCell({ toggle }: { toggle: AlertToggle }) {
  const control = useAlertToggle(toggle);
  return (
    <View className="w-18 items-center">
      <SwitchControl {...control} />
    </View>
  );
}

export function AlertToggles({ prefs, userRole }: { prefs: AlertPrefs; userRole: UserRole }) {
  const { mainToggle, channelLabels, rows } = useAlertSettings(prefs, userRole);
  return (
    <>
      <Switch {...mainToggle} hint={describeAlertsSwitch(userRole)} />
      {mainToggle.value && prefs.isPushAvailable && <PushNote />}
      {mainToggle.value && (
        <Card className="gap-0 p-0">
          <View className="flex-row py-3 pr-1 pl-4" aria-hidden>
            <Text variant="eyebrow" className="flex-1">
              {ALERT_LABELS.kindColumn}
            </Text>
            {channelLabels.map((label) => (
              <Text key={label} variant="eyebrow" className="w-18 text-center">
                {label}
              </Text>
            ))}
          </View>
          {rows.map(({ kind, label, hint, toggles }) => (
            <View key={kind} className="border-line flex-row items-center border-t py-3 pr-1 pl-4">
              <View className="flex-1 gap-0.5">
                <Text variant="strong">{label}</Text>
                <Text variant="caption">{hint}</Text>
              </View>
              {toggles.map((toggle) => (
                <ToggleCell key={toggle.label} toggle={toggle} />
              ))}
            </View>
          ))}
        </Card>
      )}
    </>
  );
}
