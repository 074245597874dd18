import { QueryClientProvider } from "@tanstack/react-query";
import { createContext, createElement, type ReactNode, use } from "react";

import type { Client } from "./client";

const ClientContext = createContext<Client | null>(null);

export function ClientProvider({ client, children }: { client: Client; children: ReactNode }) {
  return createElement(
    ClientContext,
    { value: client },
    createElement(QueryClientProvider, { client: client.queryClient }, children),
  );
}

export function useClient(): Client {
  const client = use(ClientContext);
  if (client === null) throw new Error("useClient requires a ClientProvider ancestor.");
  return client;
}
