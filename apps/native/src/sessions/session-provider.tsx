import { focusManager } from "@tanstack/react-query";
import { type ReactNode, useEffect, useState } from "react";
import { AppState } from "react-native";

import { useDevice } from "@/device/device";
import { ClientProvider } from "@dailies/client/context";

import { startOfflineCache } from "./offline-cache";
import { useStorePendingLink } from "./pending-link";
import { startRevocation } from "./revocation";
import { createSession, SessionContext } from "./session";

interface SessionScopeProps {
  token: string | null;
  onTokenChange: (token: string | null) => void;
  children: ReactNode;
}

function SessionScope({ token, onTokenChange, children }: SessionScopeProps) {
  const device = useDevice();
  const [session] = useState(() => createSession(device, token, onTokenChange));
  const [isRestoring, setIsRestoring] = useState(token !== null);
  const { client } = session;

  useEffect(() => {
    if (token === null) return;
    const cache = startOfflineCache(device, client.queryClient, token);
    // The persister deletes an unreadable cache before it rejects, so start-up continues.
    const finishRestoring = () => setIsRestoring(false);
    cache.restoration.then(finishRestoring, finishRestoring);
    return cache.stop;
  }, [device, client, token]);

  useEffect(() => {
    const unsubscribeNetwork = device.network.subscribe(client.connection.setNetworkAvailable);
    const appStateSubscription = AppState.addEventListener("change", (state) =>
      focusManager.setFocused(state === "active"),
    );
    const stopRevocation = startRevocation(device, client);
    return () => {
      stopRevocation();
      unsubscribeNetwork();
      appStateSubscription.remove();
      client.dispose();
    };
  }, [device, client]);

  if (isRestoring) return null;
  return (
    <SessionContext value={session}>
      <ClientProvider client={client}>{children}</ClientProvider>
    </SessionContext>
  );
}

/** Remounts `children` whenever the token changes, which discards the previous user's state. */
export function SessionProvider({ children }: { children: ReactNode }) {
  const { tokenStore } = useDevice();
  const [token, setToken] = useState(tokenStore.get);
  useStorePendingLink();
  return (
    <SessionScope key={token} token={token} onTokenChange={setToken}>
      {children}
    </SessionScope>
  );
}
