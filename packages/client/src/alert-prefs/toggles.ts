import { useMutation } from "@tanstack/react-query";

import type { AlertPrefs, AlertPrefsInput } from "@dailies/api/types.gen";
import type { UserRole } from "@dailies/rules/accounts";
import { ALERT_CHANNELS } from "@dailies/rules/alert-prefs";

import type { Client } from "../client";
import { useClient } from "../context";
import { readData } from "../http/read-data";
import { CHANNEL_LABELS, KIND_LABELS } from "./labels";

export interface AlertToggle {
  label: string;
  storedValue: boolean;
  toInput: (value: boolean) => AlertPrefsInput;
}

export function saveAlertPrefs({ http }: Client, body: AlertPrefsInput) {
  return readData(http.PUT("/alert-prefs", { body }));
}

/** Shows the new value while it is being saved, and the stored value again if saving fails. */
export function useAlertToggle({ label, storedValue, toInput }: AlertToggle) {
  const client = useClient();
  const mutation = useMutation({
    // The shared scope sends quick successive changes in order.
    scope: { id: "alert-prefs" },
    mutationFn: (value: boolean) => saveAlertPrefs(client, toInput(value)),
  });
  return {
    label,
    value: mutation.isPending ? mutation.variables : storedValue,
    onChange: (value: boolean) => mutation.mutate(value),
  };
}

export function useAlertSettings(prefs: AlertPrefs, role: UserRole) {
  const mainToggle = useAlertToggle({
    label: "Send me alerts",
    storedValue: prefs.enabled,
    toInput: (enabled) => ({ enabled }),
  });
  const channels = ALERT_CHANNELS.filter((channel) => channel !== "push" || prefs.isPushAvailable);
  const rows = prefs.kinds.flatMap(({ kind, ...values }) => {
    const { label, hints } = KIND_LABELS[kind];
    const hint = hints[role];
    if (!hint) return [];
    const toggles = channels.map((channel): AlertToggle => ({
      label: `${label}: ${CHANNEL_LABELS[channel]}`,
      storedValue: values[channel],
      toInput: (value) => ({ [channel]: { [kind]: value } }),
    }));
    return { kind, label, hint, toggles };
  });
  return { mainToggle, channelLabels: channels.map((channel) => CHANNEL_LABELS[channel]), rows };
}
