import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

import { afterAll, beforeAll, describe, expect, test } from "vitest";

import { restoreDatabase } from "@dailies/test/dumps";
import { requireSuccess } from "@dailies/test/fixtures";
import { startTestServer, type TestServer } from "@dailies/test/server";

import { readAllTables } from "./tables";

/** Each file is a backup of `npm run demo` in one release, named after that release's last migration. */
const RELEASES_DIRECTORY = join(import.meta.dirname, "releases");

describe.each(readdirSync(RELEASES_DIRECTORY))("after an upgrade from %s", (fileName) => {
  let server: TestServer;
  let releasedTables: Awaited<ReturnType<typeof readAllTables>>;

  beforeAll(async () => {
    const database = await restoreDatabase(readFileSync(join(RELEASES_DIRECTORY, fileName)));
    releasedTables = await readAllTables(database);
    server = await startTestServer({ database });
  });
  afterAll(() => server.stop());

  test("every stored value is unchanged", async () => {
    expect(releasedTables.bookings).not.toEqual([]);
    expect(await readAllTables(server.database)).toMatchObject(releasedTables);
  });

  test.each([
    ["tom@example.com", "/pencils"],
    ["tom@example.com", "/notifications"],
    ["tom@example.com", "/threads"],
    ["tom@example.com", "/invoices"],
    ["northlight@example.com", "/jobs"],
    ["northlight@example.com", "/shoots"],
    ["northlight@example.com", "/bookings"],
    ["northlight@example.com", "/crew-list"],
    ["northlight@example.com", "/notifications"],
    ["verifier@example.com", "/staff/audit"],
  ])("%s can read %s", async (email, path) => {
    const user = await server.signIn(email);
    expect((await requireSuccess(user.get(path))).items.length).toBeGreaterThan(0);
  });

  test("a stored invoice renders as a PDF", async () => {
    const crew = await server.signIn("tom@example.com");
    const { items } = await requireSuccess(crew.get("/invoices"));
    const response = await crew.get(`/invoices/${items[0].id}/pdf`);
    expect(response.headers.get("content-type")).toBe("application/pdf");
  });
});
