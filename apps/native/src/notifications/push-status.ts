import { skipToken, useMutation, useQuery } from "@tanstack/react-query";
import { useEffect } from "react";

import { useDevice } from "@/device/device";
import type { PushNotifications, PushPermission } from "@/device/push-notifications";
import { saveAlertPrefs } from "@dailies/client/alert-prefs/toggles";
import type { Client } from "@dailies/client/client";
import { useClient } from "@dailies/client/context";

/** `unavailable`: permission is granted, but the device could not get a token. */
export type PushStatus = PushPermission | "unavailable";

/** Makes the server's token for this session match `permission`. */
async function syncRegistration(
  client: Client,
  pushNotifications: PushNotifications,
  permission: PushPermission,
): Promise<PushStatus> {
  if (permission === "requestable") return permission;
  const pushToken = permission === "granted" ? await pushNotifications.getToken() : null;
  if (permission === "granted" && pushToken === null) return "unavailable";
  await saveAlertPrefs(client, { pushToken });
  return permission;
}

/**
 * Both steps are queries so that they run again on focus and on reconnect: the permission can
 * change in system settings, and a registration can fail offline.
 */
export function usePushStatus(): PushStatus | undefined {
  const client = useClient();
  const { pushNotifications } = useDevice();
  const { data: permission } = useQuery({
    queryKey: ["push-permission"],
    queryFn: () => pushNotifications.getPermission(),
  });
  const { data: status } = useQuery({
    queryKey: ["push-registration", permission],
    queryFn: permission ? () => syncRegistration(client, pushNotifications, permission) : skipToken,
    // A completed registration is repeated only when the permission changes.
    staleTime: ({ state }) => (state.data === permission ? "static" : 0),
    gcTime: 0,
  });
  return status ?? permission;
}

/** Keeps this device registered for as long as the caller is mounted. */
export function usePushRegistration(): void {
  const client = useClient();
  const { pushNotifications } = useDevice();
  const isGranted = usePushStatus() === "granted";
  const { mutate: registerToken } = useMutation({
    mutationFn: (pushToken: string) => saveAlertPrefs(client, { pushToken }),
    // A failure needs no message, since the next launch registers the current token.
    meta: { hasInlineError: true, skipsRefresh: true },
  });
  useEffect(() => {
    if (!isGranted) return;
    return pushNotifications.subscribeToTokens(registerToken);
  }, [isGranted, pushNotifications, registerToken]);
}

export function useRequestPushPermission() {
  const { pushNotifications } = useDevice();
  return useMutation({ mutationFn: () => pushNotifications.requestPermission() });
}
