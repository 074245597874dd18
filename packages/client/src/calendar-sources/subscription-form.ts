import { SubscriptionInput } from "@dailies/api/calendar-sources";
import { MINUTE_MS } from "@dailies/rules/dates";

import { useClient } from "../context";
import { useApiForm } from "../forms/use-api-form";

/** The server fetches and parses the calendar before it answers. */
export const SUBSCRIPTION_TIMEOUT_MS = MINUTE_MS;

export function useSubscriptionForm(onSuccess: () => unknown) {
  const { http } = useClient();
  return useApiForm({
    defaultValues: { url: "", name: "", includesFreeEvents: false },
    schema: SubscriptionInput,
    send: (body) =>
      http.POST("/calendar/subscriptions", { body, timeoutMs: SUBSCRIPTION_TIMEOUT_MS }),
    onSuccess,
  });
}
