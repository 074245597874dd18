import type { Account } from "@dailies/api/types.gen";

import type { Client } from "../client";
import { hasStatus } from "../http/api-error";
import { readData } from "../http/read-data";
import { getAccountQuery } from "./queries";

/** False when no account is cached, so that a first page load does not wait for one. */
async function isAwaitingSetup(client: Client): Promise<boolean> {
  const accountQuery = getAccountQuery(client);
  const cachedAccount = client.queryClient.getQueryData<Account>(accountQuery.queryKey);
  if (!cachedAccount || cachedAccount.isSetupComplete) return false;
  // The first save invalidates `cachedAccount`, and `fetchQuery` then waits for its replacement.
  return !(await client.queryClient.fetchQuery(accountQuery)).isSetupComplete;
}

/** Reads the profile or company that completes the account's setup, or null before it exists. */
export async function readSetupRecord<Data>(
  client: Client,
  sendRequest: () => Promise<{ data?: Data }>,
): Promise<Data | null> {
  if (await isAwaitingSetup(client)) return null;
  try {
    return await readData(sendRequest());
  } catch (error) {
    if (hasStatus(error, 404)) return null;
    throw error;
  }
}
