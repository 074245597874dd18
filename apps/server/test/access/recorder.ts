import { execFileSync } from "node:child_process";

import { strFromU8, unzipSync } from "fflate";

import { FEED_ROUTE } from "@dailies/core/diary/feed";
import type { TestSocket } from "@dailies/test/socket";

import type { AccountName } from "./accounts";
import type { Fixture } from "./fixture";
import type { Caller } from "./policies";
import type { Result } from "./rows";
import type { Entitlement, Output } from "./secrets";

const GROUPS: Partial<Record<Caller | AccountName, Entitlement>> = {
  production: "companyMember",
  suspendedProduction: "companyMember",
  colleague: "companyMember",
  staff: "activeStaff",
  moderator: "activeStaff",
};

function listEntitlements(
  accountName: AccountName | null,
  state: Caller | AccountName,
): Entitlement[] {
  return [accountName, GROUPS[state]].flatMap((entitlement) => entitlement ?? []);
}

const ZIP_SIGNATURE = "PK";

function readBodyText(body: unknown): string {
  if (!Buffer.isBuffer(body)) return typeof body === "string" ? body : JSON.stringify(body);
  if (body.toString("latin1", 0, 2) === ZIP_SIGNATURE) {
    return strFromU8(unzipSync(body)["data.json"]!);
  }
  return execFileSync("pdftotext", ["-", "-"], { input: body, encoding: "utf8" });
}

/** Collects everything that the fixture's server sends, with who received it. */
export function createRecorder({ server, accounts }: Fixture, logLines: string[]) {
  const accountNames = Object.keys(accounts) as AccountName[];
  const outputs: Output[] = [];
  const sockets = new Map<AccountName, TestSocket>();

  function toOutput(channel: string, name: AccountName, content: unknown): Output {
    return {
      source: `${channel} to ${name}`,
      text: JSON.stringify(content),
      entitlements: listEntitlements(name, name),
    };
  }

  function listDeliveries(name: AccountName): Output[] {
    const { email, pushToken } = accounts[name];
    const pushes = server.pushRecorder.listPushes().filter(({ token }) => token === pushToken);
    return [
      ...server.mailbox.listMail(email).map((mail) => toOutput("mail", name, mail)),
      ...pushes.map((push) => toOutput("push", name, push)),
    ];
  }

  return {
    /** Gives each account a listening socket, replacing any that the server has closed. */
    async connectSockets(): Promise<void> {
      for (const name of accountNames.filter((candidate) => !sockets.get(candidate)?.connected)) {
        const socket = await server.connectSocket(accounts[name]);
        socket.onAny((...event) => outputs.push(toOutput("event", name, event)));
        sockets.set(name, socket);
      }
    },

    recordResponse(
      rowName: string,
      caller: Caller,
      accountName: AccountName | null,
      { body, headers }: Result,
    ): void {
      // The feed's token, which only `crew` can obtain, is its credential.
      const isFeed = rowName === `GET ${FEED_ROUTE}`;
      outputs.push({
        source: `response of ${rowName} to ${caller}`,
        text: `${[...(headers ?? [])].join("\n")}\n${readBodyText(body)}`,
        entitlements: isFeed ? ["crew"] : listEntitlements(accountName, caller),
      });
    },

    listOutputs: (): Output[] => [
      ...outputs,
      ...accountNames.flatMap(listDeliveries),
      ...logLines.map((text) => ({ source: `log line ${text}`, text, entitlements: [] })),
    ],
  };
}
