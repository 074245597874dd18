import { randomUUID } from "node:crypto";

import { API_BASE_PATH } from "@dailies/api/http";

import type { HttpResponse } from "../cluster/http";
import type { Account, Market } from "./market";

export function createEmailAddress(): string {
  return `user-${randomUUID()}@example.com`;
}

/** Starts a session for `email`, creating its account if necessary. Returns undefined on failure. */
export async function signIn(market: Market, email: string, isStaff = false) {
  const { body: session } = await market.cluster.servers.sendRequest<Omit<Account, "email">>(
    "/dev/sessions",
    { method: "POST", body: { email, isStaff } },
  );
  if (!session) return undefined;
  const account: Account = { email, userId: session.userId, token: session.token };
  market.accountsByUserId.set(account.userId, account);
  market.emailAddresses.add(email);
  return account;
}

/** Returns the last code mailed to `email` whose subject continues with `subjectText`. */
export function readLatestCode({ cluster }: Market, email: string, subjectText: string): string {
  const pattern = new RegExp(`^Subject: (\\d{6}) ${subjectText}`, "m");
  const codes = cluster.smtp.listMessages(email).flatMap((text) => pattern.exec(text)?.[1] ?? []);
  return codes.at(-1) ?? "000000";
}

export function getStaffAccount({ population, accountsByUserId }: Market): Account {
  const account = accountsByUserId.get(population.staffUserIds[0] ?? "");
  if (!account) throw new Error("`population` has no signed-in staff user");
  return account;
}

/** Sends a request, such as "POST /jobs", as `account`. After a 401 its address signs in again. */
export async function callApi<Body>(
  market: Market,
  account: Account,
  requestLine: string,
  body?: object,
): Promise<HttpResponse<Body>> {
  const [method = "", path] = requestLine.split(" ");
  const headers = { authorization: `Bearer ${account.token}` };
  const response = await market.cluster.servers.sendRequest<Body>(API_BASE_PATH + path, {
    method,
    headers,
    body,
  });
  if (response.status === 401) await signIn(market, account.email);
  return response;
}
