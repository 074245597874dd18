import { expect } from "vitest";

import type { Fixture } from "../access/fixture";
import type { Input } from "../access/inputs";
import { getOperation, isUpload } from "../access/operations";
import { getAllowedAccount, getRow, listProcedureRows, listSocketEventRows } from "../access/rows";

export function listUploadRowNames(fixture: Fixture): string[] {
  return listProcedureRows(fixture)
    .filter((row) => isUpload(getOperation(row.route)))
    .map((row) => row.name);
}

/** Returns a function that sends a row's valid input, with `overrides`, as a caller whom it allows. */
export function createRowSender(fixture: Fixture, serverUrl = fixture.server.url) {
  const rows = [
    ...listProcedureRows(fixture, serverUrl),
    ...listSocketEventRows(fixture, serverUrl),
  ];
  return (rowName: string, overrides: Input = {}) => {
    const row = getRow(rows, rowName);
    return row.send(getAllowedAccount(fixture, row).token, { ...row.input, ...overrides });
  };
}

export function buildRefusal(status: number, limitText: string) {
  return { status, body: { message: expect.stringContaining(limitText) } };
}
