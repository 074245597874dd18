import type { PushNotifications, PushPermission } from "@/device/push-notifications";

export interface InMemoryPushOptions {
  permission: PushPermission;
  /** The answer to the system prompt. */
  promptAnswer?: PushPermission;
  /** Null simulates an Android build without a Firebase file. */
  token?: string | null;
}

interface InMemoryPushNotifications extends PushNotifications {
  /** Simulates a tap on a push. Every later subscriber also receives it, as a launching tap. */
  tapPush(data: unknown): void;
  /** Simulates the system replacing the device's token. */
  rotateToken(token: string): void;
}

/** The server's pushes to the default token are listed at /dev/push?to=phone-preview. */
export function createInMemoryPushNotifications(
  options: InMemoryPushOptions,
): InMemoryPushNotifications {
  let { permission, token = "phone-preview" } = options;
  let lastTap: unknown;
  const tapListeners = new Set<(data: unknown) => void>();
  const tokenListeners = new Set<(token: string) => void>();

  return {
    getPermission: async () => permission,
    async requestPermission() {
      permission = options.promptAnswer ?? "granted";
    },
    getToken: async () => token,
    subscribeToTokens(listener) {
      tokenListeners.add(listener);
      return () => tokenListeners.delete(listener);
    },
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      if (lastTap) listener(lastTap);
      return () => tapListeners.delete(listener);
    },
    async unregister() {
      lastTap = undefined;
    },
    tapPush(data) {
      lastTap = data;
      for (const listener of tapListeners) listener(data);
    },
    rotateToken(newToken) {
      token = newToken;
      for (const listener of tokenListeners) listener(newToken);
    },
  };
}
