import { expect, test } from "vitest";

import { requireSuccess } from "@dailies/test/fixtures";

import { listFields, setFieldValue } from "./fields";
import type { Fixture } from "./fixture";
import { getOperation } from "./operations";
import { getAllowedAccount, listProcedureRows } from "./rows";

const CONTACT_TEXT = "07700 900777 or zed@example.org";
const CONTACT_PATTERN = /07700 900777|zed@example/;

/** Fields that refuse free text. */
const PARSED_FIELD_PATTERN =
  /\.(phone|postcode|homePostcode|vatNumber|showreelUrl|url)$|^pencils\.offer\.kit/;

/** Any other text field must be masked before it is stored. */
const UNMASKED_FIELDS = new Set([
  // Only the writer's own side reads these.
  "calendarSources.save.name",
  "calendarSources.subscribe.name",
  "crewList.save.note",
  "dayBlocks.create.note",
  "outsidePencils.create.note",
  // Only staff read this.
  "reports.create.details",
  // The other side reads these only after payment.
  "callSheets.send.address",
  "callSheets.send.notes",
  "companies.save.billingAddress",
  "jobs.create.poNumber",
  "jobs.update.poNumber",
  "profiles.save.tradingAddress",
  "profiles.save.tradingName",
  "shoots.create.poNumber",
  "shoots.update.poNumber",
]);

export function defineMaskingTests(fixture: Fixture): void {
  const { database } = fixture;
  const { crew, production } = fixture.accounts;
  const maskedFields = listProcedureRows(fixture)
    .filter((row) => row.name === row.route && getOperation(row.route).method !== "get")
    .flatMap((row) =>
      listFields(getOperation(row.route), row.input)
        .filter(({ schema }) => schema.maxLength && !schema.format && !schema.pattern)
        .map(({ path }) => ({ label: [row.route, ...path].join("."), row, path })),
    )
    .filter(({ label }) => !PARSED_FIELD_PATTERN.test(label) && !UNMASKED_FIELDS.has(label));

  test.each(maskedFields)("are not stored from $label", async ({ row, path }) => {
    const input = setFieldValue(row.input, path, CONTACT_TEXT);

    expect(await row.send(getAllowedAccount(fixture, row).token, input)).toMatchObject({
      status: 200,
    });
    expect(await database.listTablesMatching(CONTACT_PATTERN)).toEqual([]);
  });

  test("are stored from a private note", async () => {
    await requireSuccess(production.put(`/crew-list/${crew.userId}`, { note: CONTACT_TEXT }));

    expect(await database.listTablesMatching(CONTACT_PATTERN)).toEqual(["public.saved_crew"]);
  });
}
