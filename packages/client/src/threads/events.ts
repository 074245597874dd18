import type { Acknowledgement, ClientEventResults } from "@dailies/api/live";

import type { Client } from "../client";

/** Resolves with the server's acknowledgement of the event, or with null if none arrives. */
export async function sendEvent<Name extends keyof ClientEventResults>(
  { live }: Client,
  name: Name,
  payload: object,
): Promise<Acknowledgement<ClientEventResults[Name]> | null> {
  const acknowledgement = await live.send(name, payload).catch(() => null);
  // It arrives untyped from the network. The server answers by the same map.
  return acknowledgement as Acknowledgement<ClientEventResults[Name]> | null;
}
