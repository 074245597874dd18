import { randomUUID } from "node:crypto";

import { Hono } from "hono";
import { afterAll, beforeAll, describe, expect, test } from "vitest";

import { contract } from "@dailies/api/contract";
import { DEV_GUARDS } from "@dailies/dev-server/guards";
import { SANDBOX_CALLBACK_SECRET } from "@dailies/dev-server/start-dev-server";
import type { Snapshot } from "@dailies/test/snapshot";

import { createApp } from "../../src/app";
import { type AccountName, prepareCaller } from "./accounts";
import type { Fixture } from "./fixture";
import { CALLERS, isRefusal, matchesOutcome, NO } from "./policies";
import { createRecorder } from "./recorder";
import { listPlainRouteRows, listProcedureRows, listSocketEventRows, type Row } from "./rows";
import { listLeaks, listSecrets } from "./secrets";

const UUID_PATTERN = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g;

export function defineTableTests(fixture: Fixture, logLines: string[]): void {
  const { server, accounts, database, snapshot: initialSnapshot } = fixture;
  const recorder = createRecorder(fixture, logLines);
  const procedureRows = listProcedureRows(fixture);
  const plainRouteRows = listPlainRouteRows(fixture);
  const rows = [...procedureRows, ...plainRouteRows, ...listSocketEventRows(fixture)];

  describe("table.ts", () => {
    test("has a row for every procedure of the contract", () => {
      const procedures = Object.entries(contract).flatMap(([subject, subjectContract]) =>
        Object.keys(subjectContract).map((name) => `${subject}.${name}`),
      );

      expect(new Set(procedureRows.map((row) => row.route))).toEqual(new Set(procedures));
    });

    test("has a row for every plain route of the app", () => {
      const app = createApp({
        ...server,
        guards: DEV_GUARDS,
        paymentCallbackSecret: SANDBOX_CALLBACK_SECRET,
        siteRoutes: new Hono(),
      });
      const routes = app.routes
        .filter(({ method }) => method !== "ALL")
        .map(({ method, path }) => `${method} ${path}`);

      expect(new Set(plainRouteRows.map((row) => row.route))).toEqual(new Set(routes));
    });
  });

  describe.each(CALLERS)("the caller %s", (caller) => {
    let accountName: AccountName | null;
    let snapshot: Snapshot;

    beforeAll(async () => {
      await recorder.connectSockets();
      accountName = await prepareCaller(accounts, caller);
      snapshot = await database.takeSnapshot();
    });
    afterAll(() => initialSnapshot.restore());

    async function checkRow({ name, policy, send }: Pick<Row<never>, "name" | "policy" | "send">) {
      const result = await send(accountName ? accounts[accountName].token : undefined);
      recorder.recordResponse(name, caller, accountName, result);
      const message = `${name}: expected ${policy[caller]}, received ${result.status} ${result.body?.message}`;
      expect.soft(matchesOutcome(result.status, policy[caller]), message).toBe(true);
    }

    test("is refused, with nothing stored, wherever the table says so", async () => {
      await Promise.all(rows.filter(({ policy }) => isRefusal(policy[caller])).map(checkRow));

      expect(await snapshot.listChangedTables()).toEqual([]);
    });

    test("succeeds everywhere else", async () => {
      for (const row of rows.filter(({ policy }) => !isRefusal(policy[caller]))) {
        await snapshot.restore();
        await checkRow(row);
      }
    });
  });

  test.each(["noRole", "otherCrew", "otherProduction"] as const)(
    "%s cannot tell someone else's record from one that does not exist",
    async (caller) => {
      const { token } = accounts[caller];
      const hiddenRows = procedureRows.filter(({ policy }) => [404, NO].includes(policy[caller]));

      for (const { name, input, send } of hiddenRows) {
        const unknownInput = JSON.parse(
          JSON.stringify(input).replace(UUID_PATTERN, () => randomUUID()),
        );
        const [existing, unknown] = await Promise.all([send(token), send(token, unknownInput)]);

        expect
          .soft([existing.status, existing.body.code], name)
          .toEqual([unknown.status, unknown.body.code]);
      }
    },
  );

  describe("everything that the server sent in the tests above", () => {
    const secrets = listSecrets(fixture);

    test("shows no secret to the wrong reader", () => {
      expect(listLeaks(secrets, recorder.listOutputs())).toEqual([]);
    });

    test("includes every secret that has a reader, so the search can find each", () => {
      const outputs = recorder.listOutputs();
      const unseenLabels = secrets
        .filter(
          ({ readers, pattern }) =>
            readers.length > 0 && !outputs.some(({ text }) => pattern.test(text)),
        )
        .map(({ label }) => label)
        .filter((label) => !/^(applicant|otherColleague|moderator) /.test(label));

      expect(unseenLabels).toEqual([]);
    });

    test.each(["response", "event", "mail", "push", "log"])(
      "includes the channel %s",
      (channel) => {
        expect(recorder.listOutputs().some(({ source }) => source.startsWith(channel))).toBe(true);
      },
    );
  });
}
