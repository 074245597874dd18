import { focusManager } from "@tanstack/react-query";
import { type ReactNode, useEffect, useState } from "react";
import { AppState } from "react-native";

import { useDevice } from "@/device/device";
import { getAccountQuery } from "@dailies/client/accounts/queries";
import { ClientProvider } from "@dailies/client/context";

import { startOfflineCache } from "./offline-cache";
import { useStorePendingLink } from "./pending-link";
import { startRevocation } from "./revocation";
import { createSession, type Identity, SessionContext } from "./session";

interface SessionScopeProps extends Identity {
  onIdentityChange: (identity: Identity) => void;
  children: ReactNode;
}

function SessionScope({ token, account, onIdentityChange, children }: SessionScopeProps) {
  const device = useDevice();
  const [session] = useState(() => createSession(device, token, onIdentityChange));
  const [isRestoring, setIsRestoring] = useState(token !== null);
  const { client } = session;

  useEffect(() => {
    if (token === null) return;
    const cache = startOfflineCache(device, client.queryClient, token);
    // Home chooses its queries by role, and would otherwise wait for `/me`.
    if (account) client.queryClient.setQueryData(getAccountQuery(client).queryKey, account);
    // The persister deletes an unreadable cache before it rejects, so start-up continues.
    const finishRestoring = () => setIsRestoring(false);
    cache.restoration.then(finishRestoring, finishRestoring);
    return cache.stop;
  }, [device, client, token, account]);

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
  const [identity, setIdentity] = useState<Identity>(() => ({ token: tokenStore.get() }));
  useStorePendingLink();
  return (
    <SessionScope key={identity.token} {...identity} onIdentityChange={setIdentity}>
      {children}
    </SessionScope>
  );
}
