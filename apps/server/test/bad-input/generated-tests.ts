import { describe, expect, test } from "vitest";
import * as z from "zod";

import { ErrorBody } from "@dailies/api/errors";
import { API_BASE_PATH } from "@dailies/api/http";
import type { ClientEventResults } from "@dailies/api/live";
import { MessageInput, ThreadJoinInput } from "@dailies/api/threads";
import { signCallback } from "@dailies/dev-server/sandbox/callbacks";
import { SANDBOX_CALLBACK_SECRET } from "@dailies/dev-server/start-dev-server";

import { listFields } from "../access/fields";
import type { Fixture } from "../access/fixture";
import { getOperation, type Operation, splitInput } from "../access/operations";
import {
  getAllowedAccount,
  getRow,
  listPlainRouteRows,
  listProcedureRows,
  listSocketEventRows,
  type Result,
  type Row,
} from "../access/rows";
import { listMutations, SEED, STRINGS, WRONG_TYPES } from "./mutations";

const REFUSAL_STATUSES = [400, 403, 404, 409, 413];
const SENTENCE_PATTERN = /^[A-Z“].{3,250}[.?]$/s;
const TECHNICAL_TERM_PATTERN =
  /undefined|null\b|NaN|\[object|expected|invalid (input|type)|uuid|pence|\d{10}/;

function expectReadableRefusal({ status, body }: Result, label: string): void {
  expect.soft(REFUSAL_STATUSES, label).toContain(status);
  const { message, fields = {} } = ErrorBody.parse(body);
  for (const text of [message, ...Object.values(fields)]) {
    expect.soft(text, label).toMatch(SENTENCE_PATTERN);
    expect.soft(text, label).not.toMatch(TECHNICAL_TERM_PATTERN);
  }
}

export function defineGeneratedTests(fixture: Fixture, errorLogLines: string[]): void {
  const { server, snapshot } = fixture;
  const procedureRows = listProcedureRows(fixture);

  /** Sends each mutation of the row's input, as a caller whom the row allows. */
  async function checkMutations(
    row: Row,
    schemas: Pick<Operation, "parameters" | "requestBody">,
  ): Promise<void> {
    const { token } = getAllowedAccount(fixture, row);
    const mutations = listMutations(row.name, row.input, listFields(schemas, row.input));

    await Promise.all(
      mutations
        .filter((mutation) => mutation.mustBeRefused)
        .map(async ({ label, input }) =>
          expectReadableRefusal(await row.send(token, input), label),
        ),
    );
    expect.soft(await snapshot.listChangedTables()).toEqual([]);

    for (const { label, input } of mutations.filter((mutation) => !mutation.mustBeRefused)) {
      const result = await row.send(token, input);
      if (result.status < 300) {
        await snapshot.restore();
      } else {
        expectReadableRefusal(result, label);
        expect.soft(await snapshot.listChangedTables(), label).toEqual([]);
      }
    }
    // Accepted input must not fail a background task either.
    expect(errorLogLines.splice(0)).toEqual([]);
  }

  describe(`one bad field, with seed ${SEED}, is accepted or cleanly refused by`, () => {
    const SOCKET_SCHEMAS: Record<keyof ClientEventResults, z.ZodType> = {
      "thread:join": ThreadJoinInput,
      "message:send": MessageInput,
    };
    const rowsWithInput = procedureRows.filter(({ route }) => {
      const { parameters, requestBody } = getOperation(route);
      return parameters ?? requestBody;
    });

    test.each(rowsWithInput)("$name", (row) => checkMutations(row, getOperation(row.route)));

    test.each(Object.entries(SOCKET_SCHEMAS))("%s", (event, zodSchema) => {
      const content = {
        "application/json": { schema: z.toJSONSchema(zodSchema, { io: "input" }) },
      };
      return checkMutations(getRow(listSocketEventRows(fixture), event), {
        requestBody: { content },
      });
    });
  });

  describe.each([
    "companies.save",
    "jobs.update",
    "dayBlocks.create",
    "badges.upload",
    "sessions.requestCode",
  ])("%s refuses a body that is", (rowName) => {
    const row = getRow(procedureRows, rowName);
    const operation = getOperation(row.route);

    test.each([
      ["truncated JSON", "application/json", '{"role":'],
      ["a JSON array", "application/json", "[1]"],
      ["a JSON string", "application/json", '"text"'],
      ["deeply nested JSON", "application/json", "[".repeat(50_000) + "]".repeat(50_000)],
      ["plain text", "text/plain", "text"],
      ["binary data", "application/octet-stream", "\0\x01"],
      ["an event stream", "text/event-stream", "data: 1\n\n"],
      ["a form without a boundary", "multipart/form-data", "text"],
      ["a truncated form", "multipart/form-data; boundary=x", "--x\r\nContent-"],
    ])("%s", async (label, contentType, body) => {
      const { token } = getAllowedAccount(fixture, row);

      const response = await fetch(
        server.url + API_BASE_PATH + splitInput(operation, row.input).path,
        {
          method: operation.method.toUpperCase(),
          headers: { authorization: `Bearer ${token}`, "content-type": contentType },
          body,
        },
      );

      expectReadableRefusal({ status: response.status, body: await response.json() }, label);
    });
  });

  describe("a plain route", () => {
    const plainRows = listPlainRouteRows(fixture);
    const BAD_PATH_SEGMENTS = ["%00", "%ff", "%", "a.b.c", "%2e%2e%2f", "a".repeat(5000)];

    test.each(plainRows.filter(({ route }) => route.includes(":")))(
      "refuses a bad path parameter in $name",
      async (row) => {
        for (const segment of BAD_PATH_SEGMENTS) {
          const url = row.route.replace(/^\w+ /, "").replace(/:\w+/, segment);

          expect.soft((await row.send(fixture.accounts.crew.token, { url })).status, url).toBe(404);
        }
      },
    );

    test("refuses a signed callback with a bad id", async () => {
      const row = getRow(plainRows, "POST /api/callbacks/payment-provider");

      for (const id of ["a\0b", "", ...WRONG_TYPES.filter((value) => typeof value !== "string")]) {
        const callback = signCallback(SANDBOX_CALLBACK_SECRET, {
          type: "payout_account.updated",
          data: { id },
        });

        expect.soft((await row.send(undefined, callback)).status, callback.body).toBe(400);
      }
    });

    test.each(["send", "resend", "verify"])(
      "refuses bad text in the hosted page's %s form",
      async (intent) => {
        const row = getRow(plainRows, "POST /sign-in/app");

        for (const text of STRINGS) {
          const body = new URLSearchParams({ intent, email: text, code: text });

          expect.soft((await row.send(undefined, { ...row.input, body })).status, text).toBe(400);
        }
      },
    );
  });
}
