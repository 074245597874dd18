import type { CalendarSource } from "@dailies/api/types.gen";
import { formatInstant } from "@dailies/rules/date-format";
import { formatCount } from "@dailies/rules/text";

import type { CalendarAction } from "../calendar/actions";
import { useClient } from "../context";
import { useNow } from "../time/hooks";
import { SUBSCRIPTION_TIMEOUT_MS } from "./subscription-form";

const KIND_LABELS = { file: "File", subscription: "Checked hourly", device: "From the app" };

export function useSourceRow({ id, kind, name, dayCount, updatedAt }: CalendarSource) {
  const { http } = useClient();
  const params = { path: { id } };
  const refreshAction: CalendarAction = {
    label: "Refresh now",
    send: () =>
      http.POST("/calendar/subscriptions/{id}/refresh", {
        params,
        timeoutMs: SUBSCRIPTION_TIMEOUT_MS,
      }),
  };
  const removeAction: CalendarAction = {
    label: "Remove calendar",
    confirmation: {
      title: `Remove ${name}?`,
      description: "Its days become free, unless something else blocks them.",
      confirmLabel: "Remove",
    },
    send: () => http.DELETE("/calendar/sources/{id}", { params }),
  };
  const updateTime = formatInstant(new Date(updatedAt), useNow());
  return {
    detail: `${KIND_LABELS[kind]} · ${formatCount(dayCount, "busy day")} · updated ${updateTime}`,
    actions: kind === "subscription" ? [refreshAction, removeAction] : [removeAction],
  };
}
