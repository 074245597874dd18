import { afterAll, beforeEach, describe, expect, test } from "vitest";

import { createVerifiedBadge, uploadBadge } from "@dailies/test/badges";
import {
  createCrew,
  createProduction,
  createStaff,
  listNotifications,
  requireSuccess,
} from "@dailies/test/fixtures";
import { startTestServer, type TestUser } from "@dailies/test/server";

/** The default expiry date, 30 June, ends at 23:00 UTC. */
const BEFORE_EXPIRY = "2027-06-30T22:50:00Z";
const AFTER_EXPIRY = "2027-06-30T23:00:00Z";

const server = await startTestServer();
afterAll(() => server.stop());
const staff = await createStaff(server);
const production = await createProduction(server);

let crew: TestUser;
beforeEach(async () => {
  await server.query("delete from badges");
  await server.setClock("2027-02-15T09:00:00Z", { runDueWork: false });
  crew = await createCrew(server, { payoutsEnabled: false });
});

function createPendingBadge(type = "insurance") {
  return requireSuccess(uploadBadge(crew, { type }));
}

function decideBadge(id: string, decision: string, reason = "The name does not match.") {
  return staff.post(`/staff/badges/${id}/${decision}`, { reason });
}

async function getOwnBadge(type = "insurance") {
  const { items } = await requireSuccess(crew.get("/badges"));
  return items.find((badge: any) => badge.type === type);
}

async function getPublicStatus(): Promise<string> {
  const { badges } = await requireSuccess(production.get(`/crew/${crew.userId}`));
  return badges.find((badge: any) => badge.type === "insurance").status;
}

async function isFoundByBadge(type = "insurance"): Promise<boolean> {
  const { items } = await requireSuccess(production.get(`/crew?badges=${type}&limit=100`));
  return items.some((item: any) => item.userId === crew.userId);
}

describe("verification", () => {
  test("new crew have four badges with the status none", async () => {
    expect((await crew.get("/badges")).body.items).toMatchObject(
      ["insurance", "dbs", "union", "licence"].map((type) => ({ type, status: "none" })),
    );
  });

  test("the public profile shows pending, then verified", async () => {
    const { id } = await createPendingBadge();
    expect(await getPublicStatus()).toBe("pending");
    await decideBadge(id, "approve");
    expect(await getPublicStatus()).toBe("verified");
  });

  test("a new upload takes a verified badge out of search", async () => {
    await createVerifiedBadge(crew, staff);
    expect(await isFoundByBadge()).toBe(true);
    await createPendingBadge();
    expect(await isFoundByBadge()).toBe(false);
  });

  test("a removed badge leaves neither a document nor a search match", async () => {
    const { documentUrl } = await createVerifiedBadge(crew, staff, { type: "union" });
    await requireSuccess(crew.delete("/badges/union"));
    expect((await crew.get(documentUrl)).status).toBe(404);
    expect(await isFoundByBadge("union")).toBe(false);
  });

  test("a rejection shows to its owner alone", async () => {
    await decideBadge((await createPendingBadge()).id, "reject");
    expect(await getOwnBadge()).toMatchObject({
      status: "rejected",
      reason: "The name does not match.",
    });
    expect(await getPublicStatus()).toBe("none");
  });

  test("a rejection needs a reason", async () => {
    const { body } = await decideBadge((await createPendingBadge()).id, "reject", " ");
    expect(body.fields).toEqual({ reason: "A reason is required." });
  });

  test("approving a replaced upload does not verify its replacement", async () => {
    const { id } = await createPendingBadge();
    await createPendingBadge();
    expect((await decideBadge(id, "approve")).body.code).toBe("badge_replaced");
    expect(await getPublicStatus()).toBe("pending");
  });

  test("only one of two concurrent decisions applies", async () => {
    const { id } = await createPendingBadge();
    const responses = await Promise.all([decideBadge(id, "approve"), decideBadge(id, "reject")]);
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  test("the queue pages oldest first", async () => {
    const first = await createPendingBadge("union");
    const second = await createPendingBadge("dbs");
    const firstPage = await requireSuccess(staff.get("/staff/badges?limit=1"));
    const secondPage = await requireSuccess(
      staff.get(`/staff/badges?cursor=${firstPage.nextCursor}`),
    );
    expect([...firstPage.items, ...secondPage.items]).toMatchObject([
      { id: first.id, crewUserId: crew.userId, type: "union" },
      { id: second.id, crewUserId: crew.userId, type: "dbs" },
    ]);
  });

  test("crew can neither list nor approve uploads", async () => {
    const { id } = await createPendingBadge();
    expect((await crew.get("/staff/badges")).status).toBe(403);
    expect((await crew.post(`/staff/badges/${id}/approve`)).status).toBe(403);
  });

  test("a decision is announced to the owner", async () => {
    await createVerifiedBadge(crew, staff);
    expect(await listNotifications(server, crew)).toMatchObject([
      { title: "Insurance verified", path: "/badges" },
    ]);
  });

  test("a decision is recorded in the audit log", async () => {
    await createVerifiedBadge(crew, staff);
    expect((await staff.get("/staff/audit?limit=1")).body.items).toMatchObject([
      { label: "Approved a badge", summary: "Tom Okafor · Insurance", staffEmail: staff.email },
    ]);
  });
});

describe("documents", () => {
  test("only the owner and staff can read one", async () => {
    const { documentUrl } = await createPendingBadge();
    const readers = [crew, staff, production, server.anonymous];
    const responses = await Promise.all(readers.map((reader) => reader.get(documentUrl)));
    expect(responses.map(({ status }) => status)).toEqual([200, 200, 404, 401]);
  });

  test("one cannot run as a page or stay in a cache", async () => {
    const { headers } = await staff.get((await createPendingBadge()).documentUrl);
    expect(Object.fromEntries(headers)).toMatchObject({
      "content-type": "application/pdf",
      "x-content-type-options": "nosniff",
      "content-security-policy": expect.stringContaining("default-src 'none'; sandbox"),
      "cache-control": "no-store",
    });
  });

  test("HTML named .pdf is refused, and the verified badge stays", async () => {
    await createVerifiedBadge(crew, staff);
    const document = new File(["<html><body>Policy</body></html>"], "policy.pdf", {
      type: "application/pdf",
    });
    expect((await uploadBadge(crew, { document })).body.fields.document).toContain(
      "can’t read that file",
    );
    expect(await getPublicStatus()).toBe("verified");
  });

  test("a file over 15 MB is refused", async () => {
    const document = new File([new Uint8Array(15 * 1024 * 1024 + 1)], "policy.pdf");
    expect((await uploadBadge(crew, { document })).body.message).toContain("15 MB");
  });

  test.each(["approve", "reject"])("a DBS certificate is deleted on %s", async (decision) => {
    await requireSuccess(decideBadge((await createPendingBadge("dbs")).id, decision));
    expect(
      await server.query("select id from files where owner_user_id = $1", [crew.userId]),
    ).toEqual([]);
  });
});

describe("expiry", () => {
  test.each(["", "2027-02-14", "2027-02-30"])(
    "insurance with the expiry date %j is refused",
    async (expiresOn) => {
      expect((await uploadBadge(crew, { expiresOn })).body.fields).toHaveProperty("expiresOn");
    },
  );

  test("a DBS check without an expiry date stays verified", async () => {
    await createVerifiedBadge(crew, staff, { type: "dbs", expiresOn: "" });
    await server.setClock(AFTER_EXPIRY);
    expect((await getOwnBadge("dbs")).status).toBe("verified");
    expect(await isFoundByBadge("dbs")).toBe(true);
  });

  test.each([
    [BEFORE_EXPIRY, "verified"],
    [AFTER_EXPIRY, "expired"],
  ])("at %s a badge reads as %s without the nightly task", async (now, expectedStatus) => {
    await createVerifiedBadge(crew, staff);
    await server.setClock(now, { runDueWork: false });
    expect(await getPublicStatus()).toBe(expectedStatus);
    expect(await isFoundByBadge()).toBe(expectedStatus === "verified");
  });

  test("an upload that expires while it waits cannot be approved", async () => {
    const { id } = await createPendingBadge();
    await server.setClock(AFTER_EXPIRY, { runDueWork: false });
    expect((await staff.get("/staff/badges")).body.items).toEqual([]);
    expect((await decideBadge(id, "approve")).status).toBe(409);
  });

  test("the nightly task announces an expiry once", async () => {
    await createVerifiedBadge(crew, staff);
    await server.setClock(AFTER_EXPIRY);
    await server.setClock("2027-07-02T09:00:00Z");
    expect(await listNotifications(server, crew, "badge_expired")).toHaveLength(1);
  });

  test("the owner is reminded once, 30 days before", async () => {
    await createVerifiedBadge(crew, staff);
    const reminderCounts = [];
    for (const date of ["2027-05-30", "2027-05-31", "2027-06-01"]) {
      await server.setClock(`${date}T09:00:00Z`);
      reminderCounts.push((await listNotifications(server, crew, "badge_expiring")).length);
    }
    expect(reminderCounts).toEqual([0, 1, 1]);
  });
});
