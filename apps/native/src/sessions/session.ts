import { createContext, use } from "react";

import { type CalendarSync, createCalendarSync } from "@/calendar/calendar-sync";
import type { Device } from "@/device/device";
import type { Account } from "@dailies/api/types.gen";
import { type Client, createClient } from "@dailies/client/client";

import { createHostedSignIn, type HostedSignIn } from "./hosted-sign-in";
import { PENDING_LINK_KEY } from "./pending-link";

/** The state of one token. Sessions share no client, so no data passes between users. */
export interface Session {
  /** Null while signed out. */
  token: string | null;
  client: Client;
  signIn: HostedSignIn;
  calendarSync: CalendarSync;
  /** Deletes the token and all stored data, which returns the app to Welcome. */
  end: () => Promise<void>;
  /** Like `end`, and also revokes the token as soon as the server is reachable. */
  signOut: () => Promise<void>;
}

export interface Identity {
  token: string | null;
  /** Set when `token` comes from a sign-in, whose response includes the account. */
  account?: Account;
}

export function createSession(
  device: Device,
  token: string | null,
  onIdentityChange: (identity: Identity) => void,
): Session {
  const calendarSync = createCalendarSync(device);

  function startSession(newToken: string, account: Account): void {
    const pendingLink = device.keyValueStore.get(PENDING_LINK_KEY);
    device.tokenStore.set(newToken);
    device.keyValueStore.clear();
    if (pendingLink !== null) device.keyValueStore.set(PENDING_LINK_KEY, pendingLink);
    onIdentityChange({ token: newToken, account });
  }

  async function endSession(): Promise<void> {
    // A late 401 from this session must not delete the next session's token.
    if (token === null || device.tokenStore.get() !== token) return;
    await device.tokenStore.delete();
    await calendarSync.setEnabled(false);
    // Not awaited: on Android it waits for the network.
    void device.pushNotifications.unregister();
    device.keyValueStore.clear();
    onIdentityChange({ token: null });
    device.deleteTemporaryFiles();
  }

  async function signOut(): Promise<void> {
    if (token !== null) device.signedOutTokenStore.set(token);
    await endSession();
  }

  const client = createClient({
    baseUrl: device.serverUrl,
    fetch: device.fetch,
    openLiveTransport: device.openLiveTransport,
    getToken: () => token,
    onUnauthorized: endSession,
    onMutationError: device.toasts.showError,
  });
  return {
    token,
    client,
    signIn: createHostedSignIn(device, client, startSession),
    calendarSync,
    end: endSession,
    signOut,
  };
}

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error("useSession requires a SessionProvider ancestor.");
  return session;
}
