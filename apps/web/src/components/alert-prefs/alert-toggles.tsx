import { Switch, SwitchControl } from "@/components/ui/switch";
import type { AlertPrefs } from "@dailies/api/types.gen";
import {
  ALERT_LABELS,
  describeAlertsSwitch,
  describePushDevices,
} from "@dailies/client/alert-prefs/labels";
import {
  type AlertToggle,
  useAlertSettings,
  useAlertToggle,
} from "@dailies/client/alert-prefs/toggles";
import type { UserRole } from "@dailies/rules/accounts";

function ToggleCell({ toggle }: { toggle: AlertToggle }) {
  const { label, value, onChange } = useAlertToggle(toggle);
  return (
    <td>
      <div className="flex justify-end">
        <SwitchControl aria-label={label} checked={value} onCheckedChange={onChange} />
      </div>
    </td>
  );
}

export function AlertToggles({ prefs, userRole }: { prefs: AlertPrefs; userRole: UserRole }) {
  const { mainToggle, channelLabels, rows } = useAlertSettings(prefs, userRole);
  return (
    <>
      <Switch
        label={mainToggle.label}
        description={describeAlertsSwitch(userRole)}
        checked={mainToggle.value}
        onCheckedChange={mainToggle.onChange}
      />
      {mainToggle.value && (
        <table className="w-full">
          {prefs.isPushAvailable && (
            <caption className="text-muted caption-bottom border-t pt-4 text-left text-[0.8125rem]">
              {describePushDevices(prefs)}
            </caption>
          )}
          <thead>
            <tr>
              <th scope="col" className="eyebrow py-2 text-left font-normal">
                {ALERT_LABELS.kindColumn}
              </th>
              {channelLabels.map((label) => (
                <th
                  key={label}
                  scope="col"
                  className="eyebrow w-16 py-2 text-right font-normal sm:w-20"
                >
                  {label}
                </th>
              ))}
            </tr>
          </thead>
          <tbody>
            {rows.map(({ kind, label, hint, toggles }) => (
              <tr key={kind} className="border-t">
                <th scope="row" className="py-3 text-left font-medium">
                  {label}
                  <span className="text-muted block text-[0.8125rem] font-normal">{hint}</span>
                </th>
                {toggles.map((toggle) => (
                  <ToggleCell key={toggle.label} toggle={toggle} />
                ))}
              </tr>
            ))}
          </tbody>
        </table>
      )}
    </>
  );
}
