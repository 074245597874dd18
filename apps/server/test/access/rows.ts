import { createApiClient } from "@dailies/test/api-client";
import { connectSocket } from "@dailies/test/socket";

import type { Fixture } from "./fixture";
import { buildInputs, type Input } from "./inputs";
import { callOperation, getOperation } from "./operations";
import { buildPlainRequests, type PlainRequest } from "./plain-requests";
import { OK, type Policy } from "./policies";
import { PLAIN_ROUTE_POLICIES, PROCEDURE_POLICIES, SOCKET_EVENT_POLICIES } from "./table";

const HANDSHAKE_STATUSES: Record<string, number> = { unauthenticated: 401, suspended: 403 };

export interface Result {
  status: number;
  body: any;
  headers?: Headers;
}

/** A row of the table, bound to a fixture. */
export interface Row<Request = Input> {
  name: string;
  /** `name` without its variant. */
  route: string;
  policy: Policy;
  input: Request;
  /** Sends `input`, or the row's valid input, with the session `token`. */
  send(token: string | undefined, input?: Request): Promise<Result>;
}

function buildHeaders(token: string | undefined): Record<string, string> {
  return token ? { authorization: `Bearer ${token}` } : {};
}

function bindRows<Request extends object>(
  policies: Record<string, Policy>,
  inputs: Record<string, Partial<Request>>,
  send: (route: string, token: string | undefined, input: Partial<Request>) => Promise<Result>,
): Row<Partial<Request>>[] {
  return Object.entries(policies).map(([name, policy]) => {
    const route = name.replace(/ \(.*\)$/, "");
    const validInput = inputs[name] ?? {};
    return {
      name,
      route,
      policy,
      input: validInput,
      send: (token, input = validInput) => send(route, token, input),
    };
  });
}

export function listProcedureRows(fixture: Fixture, serverUrl = fixture.server.url): Row[] {
  return bindRows<Input>(PROCEDURE_POLICIES, buildInputs(fixture), (route, token, input) =>
    callOperation(createApiClient(serverUrl, buildHeaders(token)), getOperation(route), input),
  );
}

export function listPlainRouteRows(fixture: Fixture): Row<PlainRequest>[] {
  const requests = buildPlainRequests(fixture);
  const rows = bindRows<PlainRequest>(
    PLAIN_ROUTE_POLICIES,
    requests,
    async (route, token, request) => {
      const [method, path = ""] = route.split(" ");
      const response = await fetch(new URL(request.url ?? path, fixture.server.url), {
        ...request,
        method,
        headers: { ...buildHeaders(token), ...request.headers },
        redirect: "manual",
      });
      return { status: response.status, body: await response.text(), headers: response.headers };
    },
  );
  // A callback's signature expires in real time, so each call builds its request again.
  return rows.map((row) => ({
    ...row,
    send: (token, request = buildPlainRequests(fixture)[row.name]) => row.send(token, request),
  }));
}

/** Each call opens its own socket. A refused handshake counts as the event's refusal. */
export function listSocketEventRows(fixture: Fixture, serverUrl = fixture.server.url): Row[] {
  return bindRows<Input>(
    SOCKET_EVENT_POLICIES,
    buildInputs(fixture),
    async (event, token, input) => {
      try {
        const socket = await connectSocket(serverUrl, { token });
        const result = await socket.emitWithAck(event, input);
        socket.disconnect();
        return result.ok
          ? { status: 200, body: result }
          : { status: result.status, body: result.error };
      } catch (error: any) {
        const status = HANDSHAKE_STATUSES[error.data?.code];
        if (!status) throw error;
        return { status, body: error.data };
      }
    },
  );
}

export function getRow<Request>(rows: Row<Request>[], name: string): Row<Request> {
  const row = rows.find((candidate) => candidate.name === name);
  if (!row) throw new Error(`The table has no row named "${name}"`);
  return row;
}

/** Returns an account that `policy` allows. */
export function getAllowedAccount({ accounts }: Fixture, { policy }: { policy: Policy }) {
  const names = ["crew", "production", "otherProduction", "staff"] as const;
  return accounts[names.find((name) => policy[name] === OK) ?? "noRole"];
}
