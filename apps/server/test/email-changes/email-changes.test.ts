import { afterAll, afterEach, describe, expect, test, vi } from "vitest";

import { grantStaffAccess } from "@dailies/db/queries/staff-access";
import { DAY_MS, MINUTE_MS } from "@dailies/rules/dates";
import { createColleague, createInvitation } from "@dailies/test/colleagues";
import {
  createPaidBooking,
  createProduction,
  createStaff,
  requireSuccess,
} from "@dailies/test/fixtures";
import { suspendPerson } from "@dailies/test/moderation";
import { startTestServer } from "@dailies/test/server";
import { openThread, sendMessages } from "@dailies/test/threads";

import { listTablesContaining } from "../deletions/helpers";
import {
  createEmail,
  createIncorrectCode,
  requestBrowserCode,
  runConcurrently,
} from "../sessions/helpers";
import { changeEmail, requestEmailChange } from "./helpers";

const server = await startTestServer();
afterAll(() => server.stop());
afterEach(() => vi.useRealTimers());
const staff = await createStaff(server);

async function startChange(newEmail?: string) {
  const user = await server.signIn();
  return { user, ...(await requestEmailChange(server, user, newEmail)) };
}

async function signInByMail(email: string) {
  const body = await requestBrowserCode(server, email);
  return requireSuccess(server.anonymous.post("/sign-in/browser", body));
}

async function createBarredEmail(): Promise<string> {
  const user = await server.signIn();
  await suspendPerson(staff, user);
  await requireSuccess(user.delete("/me"));
  return user.email;
}

describe("a confirmed change", () => {
  test("lets the new address sign in to the account", async () => {
    const user = await server.signIn();
    const newEmail = await changeEmail(server, user);
    expect((await signInByMail(newEmail)).userId).toBe(user.userId);
  });

  test("frees the old address for a new account", async () => {
    const user = await server.signIn();
    await changeEmail(server, user);
    expect((await signInByMail(user.email)).userId).not.toBe(user.userId);
  });

  test("stores the address in lower case and without spaces", async () => {
    const { confirm } = await startChange("Sam@Example.com ");
    expect((await confirm()).body.email).toBe("sam@example.com");
  });

  test("is reported to the old address", async () => {
    const user = await server.signIn();
    const newEmail = await changeEmail(server, user);
    expect((await server.readMail(user.email)).at(-1)).toMatchObject({
      subject: "Your Dailies e-mail address has changed",
      text: expect.stringContaining(newEmail),
    });
  });

  test("is reported even if another change is requested at once", async () => {
    const user = await server.signIn();
    await changeEmail(server, user);
    await requireSuccess(user.post("/me/email-change", { email: createEmail() }));
    expect((await server.readMail(user.email)).at(-1)!.subject).toContain("has changed");
  });

  test("leaves the old address in no table", async () => {
    const user = await server.signIn();
    await changeEmail(server, user);
    await server.drainTasks();
    expect(await listTablesContaining(server, [user.email])).toEqual([]);
  });

  test("ends every session but the one that confirmed", async () => {
    const user = await server.signIn();
    const otherDevice = await server.signIn(user.email);
    const socket = await server.connectSocket(otherDevice);
    await changeEmail(server, user);

    expect((await user.get("/me")).status).toBe(200);
    expect((await otherDevice.get("/me")).status).toBe(401);
    await expect.poll(() => socket.connected).toBe(false);
  });

  test.each(["old", "new"])("cancels a sign-in code for the %s address", async (address) => {
    const { user, newEmail, confirm } = await startChange();
    const signIn = await requestBrowserCode(server, address === "old" ? user.email : newEmail);
    await requireSuccess(confirm());
    expect((await server.anonymous.post("/sign-in/browser", signIn)).body.code).toBe(
      "code_expired",
    );
  });

  test("updates the contact details of a paid booking", async () => {
    const { crew, production, booking } = await createPaidBooking(server);
    const newEmail = await changeEmail(server, crew);
    expect((await production.get(`/bookings/${booking.id}`)).body.contact.email).toBe(newEmail);
  });

  test("leaves an issued invoice unchanged", async () => {
    const { crew } = await createPaidBooking(server);
    const { items } = await requireSuccess(crew.get("/invoices"));
    const downloadPdf = () => requireSuccess<Buffer>(crew.get(`/invoices/${items[0].id}/pdf`));
    const issuedPdf = await downloadPdf();
    await changeEmail(server, crew);
    expect(issuedPdf.equals(await downloadPdf())).toBe(true);
  });

  test("redirects mail that was waiting to be sent", async () => {
    const scenario = await createPaidBooking(server);
    const { crew, production } = scenario;
    await sendMessages(server, production, await openThread(production, scenario), "Gate code 41");
    await server.advanceClock(MINUTE_MS);
    const newEmail = await changeEmail(server, crew);
    await server.advanceClock(DAY_MS);

    const mails = (await server.readMail()).filter(({ text }) => text.includes("Gate code 41"));
    expect(mails.map((mail) => mail.to)).toEqual([newEmail]);
  });
});

describe.each(["oldEmailCode", "newEmailCode"] as const)("%s", (field) => {
  test("is refused by field when it is incorrect", async () => {
    const { user, codes, confirm } = await startChange();
    const response = await confirm({ [field]: createIncorrectCode(codes[field]) });

    expect(Object.keys(response.body.fields)).toEqual([field]);
    expect((await user.get("/me")).body.email).toBe(user.email);
  });

  test.each([
    [4, 200],
    [5, 400],
  ])("after %i concurrent incorrect attempts gives status %i", async (attemptCount, status) => {
    const { codes, confirm } = await startChange();
    await runConcurrently(attemptCount, () =>
      confirm({ [field]: createIncorrectCode(codes[field]) }),
    );
    expect((await confirm()).status).toBe(status);
  });

  test("is not a sign-in code", async () => {
    const { user, newEmail, codes } = await startChange();
    const email = field === "oldEmailCode" ? user.email : newEmail;
    const response = await server.anonymous.post("/sign-in/browser", { email, code: codes[field] });
    expect(response.status).toBe(400);
  });
});

describe("the codes", () => {
  test("expire after ten minutes", async () => {
    const { confirm } = await startChange();
    vi.setSystemTime(Date.now() + 10 * MINUTE_MS);
    expect((await confirm()).body.code).toBe("code_expired");
  });

  test("work once when they are sent concurrently", async () => {
    const { confirm } = await startChange();
    const responses = await runConcurrently(3, () => confirm());
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400, 400]);
  });

  test("are replaced by a later request", async () => {
    const { user, confirm } = await startChange();
    await requestEmailChange(server, user);
    expect((await confirm()).body.code).toBe("code_incorrect");
  });

  test("are stored only hashed or encrypted", async () => {
    const { codes } = await startChange();
    const rows = await server.query(
      "select value from verifications union all select data::text from pgboss.job",
    );
    expect(JSON.stringify(rows)).not.toMatch(
      new RegExp(`\\b(${codes.oldEmailCode}|${codes.newEmailCode})\\b`),
    );
  });

  test("reach the new address without the old one", async () => {
    const { user, newEmail } = await startChange();
    expect(JSON.stringify(await server.readMail(newEmail))).not.toContain(user.email);
  });
});

describe.each([
  ["has an account", async () => (await server.signIn()).email, "address_taken"],
  ["was granted staff access", async () => staff.email, "address_taken"],
  ["is barred", createBarredEmail, "address_barred"],
])("a new address that %s", (_label, getEmail, refusalCode) => {
  /** Returns every response that someone who cannot read the mail of `email` can obtain. */
  async function probeAddress(email: string) {
    const { codes, confirm } = await startChange(email);
    const bodies = [];
    for (let index = 0; index < 7; index++) {
      bodies.push((await confirm({ newEmailCode: createIncorrectCode(codes.newEmailCode) })).body);
    }
    return bodies;
  }

  test("is answered like an unused one until its code is given", async () => {
    expect(await probeAddress(await getEmail())).toEqual(await probeAddress(createEmail()));
  });

  test("is refused once its code is given, and changes nothing", async () => {
    const { user, confirm } = await startChange(await getEmail());
    const otherDevice = await server.signIn(user.email);

    expect((await confirm()).body.code).toBe(refusalCode);
    expect((await otherDevice.get("/me")).body.email).toBe(user.email);
  });
});

test("the present address is refused as the new one", async () => {
  const user = await server.signIn();
  const response = await user.post("/me/email-change", { email: user.email.toUpperCase() });
  expect(response.body.fields.email).toBe("That is already your e-mail address.");
});

test("concurrent requests by several users for one address all succeed", async () => {
  const email = createEmail();
  const users = await runConcurrently(3, () => server.signIn());
  const responses = await Promise.all(
    users.map((user) => user.post("/me/email-change", { email })),
  );
  expect(responses.map(({ status }) => status)).toEqual([200, 200, 200]);
});

test("of two users who confirm one address concurrently, the later requester gets it", async () => {
  const earlier = await startChange();
  const later = await startChange(earlier.newEmail);
  const responses = await Promise.all([earlier.confirm(), later.confirm()]);
  expect(responses.map(({ status }) => status)).toEqual([400, 200]);
});

describe("a pending change", () => {
  test("is refused after a suspension", async () => {
    const { user, confirm } = await startChange();
    await suspendPerson(staff, user);
    expect((await confirm()).body.code).toBe("suspended");
  });

  test("is refused after a grant of staff access", async () => {
    const { user, confirm } = await startChange();
    await grantStaffAccess(server.context.db, user.email, server.clock.now());
    expect((await confirm()).body.message).toContain("staff access is tied to this address");
  });

  test("is erased with the account", async () => {
    const { user, newEmail } = await startChange();
    await requireSuccess(user.delete("/me"));
    expect(await listTablesContaining(server, [user.email, newEmail])).toEqual([]);
  });
});

describe("an invitation", () => {
  test("to the old address does not follow the account", async () => {
    const user = await server.signIn();
    await createInvitation(await createProduction(server), user);
    await changeEmail(server, user);
    expect((await user.get("/invitations")).body.items).toEqual([]);
  });

  test("to the new address can be accepted", async () => {
    const user = await server.signIn();
    const email = createEmail();
    const { id } = await createInvitation(await createProduction(server), { email });
    await changeEmail(server, user, email);
    expect((await user.post(`/invitations/${id}/accept`, { name: "Asha Rao" })).status).toBe(200);
  });

  test("to the new address from the user's own company ends", async () => {
    const owner = await createProduction(server);
    const colleague = await createColleague(server, owner);
    const email = createEmail();
    await createInvitation(owner, { email });
    await changeEmail(server, colleague, email);
    expect((await owner.get("/colleagues")).body.invitations).toEqual([]);
  });
});
