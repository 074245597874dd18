import { afterAll, beforeEach, describe, expect, test } from "vitest";

import { createColleague } from "@dailies/test/colleagues";
import {
  createCrew,
  createHeldPencil,
  createPaidBooking,
  createProduction,
  createStaff,
  listNotifications,
  requireSuccess,
} from "@dailies/test/fixtures";
import { createReport, hideJob, suspendPerson, SUSPENSION_REASON } from "@dailies/test/moderation";
import { startTestServer } from "@dailies/test/server";
import { createThread, listMessageTexts, sendMessages } from "@dailies/test/threads";

import { requestAppCode, requestBrowserCode } from "../sessions/helpers";

const server = await startTestServer();
const staff = await createStaff(server);
afterAll(() => server.stop());
beforeEach(async () => {
  await server.setClock("2027-02-15T09:00:00Z", { runDueWork: false });
});

async function createMessageReport() {
  const scenario = await createThread(server);
  const { message } = await sendMessages(server, scenario.crew, scenario.thread, "Pay up or else");
  return {
    ...scenario,
    message,
    report: await createReport(scenario.production, "message", message.id),
  };
}

async function listAuditActions(entryCount: number): Promise<string[]> {
  const { items } = await requireSuccess(staff.get(`/staff/audit?limit=${entryCount}`));
  return items.map((entry: any) => entry.action);
}

describe("a report", () => {
  test("reaches staff with the content and both people", async () => {
    const { crew, production } = await createMessageReport();
    expect((await staff.get("/staff/reports")).body.items[0]).toMatchObject({
      content: "Pay up or else",
      reporter: { id: production.userId },
      reportedPerson: { id: crew.userId, name: "Tom Okafor" },
    });
  });

  test("is stored once when repeated", async () => {
    const { production, message, report } = await createMessageReport();
    expect((await createReport(production, "message", message.id)).id).toBe(report.id);
  });

  test("of a message in another pair's thread answers 404", async () => {
    const { message } = await createMessageReport();
    await expect(createReport(await createCrew(server), "message", message.id)).rejects.toThrow(
      "404",
    );
  });

  test("is decided only by staff", async () => {
    const { production, report } = await createMessageReport();
    expect((await production.get("/staff/reports")).status).toBe(403);
    for (const action of ["dismiss", "hide", "suspend"]) {
      expect(
        (await production.post(`/staff/reports/${report.id}/${action}`, { reason: "No." })).status,
      ).toBe(403);
    }
  });

  test.each([
    ["dismiss", "dismissed", ["report.dismiss"]],
    ["hide", "upheld", ["report.hide"]],
    ["suspend", "upheld", ["report.uphold", "person.suspend"]],
  ])("is closed and audited by %s", async (action, expectedStatus, expectedActions) => {
    const { report } = await createMessageReport();
    const response = await staff.post(`/staff/reports/${report.id}/${action}`, {
      reason: "Threats.",
    });
    expect(response.body.status).toBe(expectedStatus);
    expect(await listAuditActions(expectedActions.length)).toEqual(expectedActions);
  });
});

describe("hiding", () => {
  test("a message replaces its text", async () => {
    const { production, thread, report } = await createMessageReport();
    await requireSuccess(staff.post(`/staff/reports/${report.id}/hide`));
    expect(await listMessageTexts(production, thread)).toEqual([
      "This message was removed by Dailies.",
    ]);
  });

  test("a job removes its text and releases its pencils", async () => {
    const { crew, job, pencil } = await createHeldPencil(server);
    await hideJob(staff, crew, job.id);
    expect((await crew.get(`/pencils/${pencil.id}`)).body).toMatchObject({
      status: "released",
      job: { title: "Job removed by Dailies", status: "cancelled" },
    });
  });

  test("a job does not let its company's last member leave a paid booking", async () => {
    const { crew, production, job } = await createPaidBooking(server);
    await hideJob(staff, crew, job.id);
    expect((await production.post("/company/leave")).body.code).toBe("company_has_work");
  });

  test("a review removes it from the rating", async () => {
    const { crew, production, booking } = await createPaidBooking(server);
    await server.setClock("2027-03-05T09:00:00Z");
    const review = await requireSuccess(
      production.post(`/bookings/${booking.id}/reviews`, { stars: 1, text: "Rude." }),
    );
    const report = await createReport(crew, "review", review.id);
    await requireSuccess(staff.post(`/staff/reports/${report.id}/hide`));
    expect((await production.get(`/crew/${crew.userId}`)).body.ratingCount).toBe(0);
    expect((await crew.get("/reviews/received")).body.items).toEqual([]);
  });
});

describe("a suspension", () => {
  test("refuses requests and closes sockets at once", async () => {
    const crew = await createCrew(server);
    const socket = await server.connectSocket(crew);
    await suspendPerson(staff, crew);
    expect((await crew.get("/feed")).body.code).toBe("suspended");
    await expect.poll(() => socket.connected).toBe(false);
  });

  test("shows its reason to the person", async () => {
    const crew = await createCrew(server);
    await suspendPerson(staff, crew);
    expect((await crew.get("/me")).body).toMatchObject({
      isSuspended: true,
      suspensionReason: SUSPENSION_REASON,
    });
  });

  test("hides a crew member until reinstatement", async () => {
    const production = await createProduction(server);
    const crew = await createCrew(server, { displayName: "Wilfred Ash" });
    await suspendPerson(staff, crew);
    expect((await production.get("/crew?query=wilfred")).body.items).toEqual([]);
    await requireSuccess(staff.post(`/staff/people/${crew.userId}/reinstate`));
    expect((await production.get("/crew?query=wilfred")).body.items).toHaveLength(1);
    expect(await listAuditActions(2)).toEqual(["person.reinstate", "person.suspend"]);
  });

  test("ends a crew member's pencil and notifies the production", async () => {
    const { crew, production, pencil } = await createHeldPencil(server);
    await suspendPerson(staff, crew);
    expect(await listNotifications(server, production, "pencil_declined")).toMatchObject([
      { pencilId: pencil.id },
    ]);
  });

  test("ends the jobs and pencils of a company with no other member", async () => {
    const { crew, production, pencil } = await createHeldPencil(server);
    await suspendPerson(staff, production);
    expect((await crew.get(`/pencils/${pencil.id}`)).body).toMatchObject({
      status: "released",
      job: { status: "cancelled" },
    });
  });

  test("of a colleague ends no company work", async () => {
    const { crew, production, pencil } = await createHeldPencil(server);
    await suspendPerson(staff, await createColleague(server, production));
    expect((await crew.get(`/pencils/${pencil.id}`)).body.status).toBe("held");
  });

  test("leaves paid bookings, invoices, export and deletion reachable", async () => {
    const { crew, booking } = await createPaidBooking(server);
    await suspendPerson(staff, crew);
    for (const path of [`/bookings/${booking.id}`, "/invoices", "/me/export", "/me/deletion"]) {
      expect(JSON.stringify(await requireSuccess(crew.get(path)))).toContain(booking.id);
    }
  });

  test("keeps a refund from reopening the company's job", async () => {
    const { production, job, booking } = await createPaidBooking(server);
    await suspendPerson(staff, production);
    await requireSuccess(staff.post(`/staff/bookings/${booking.id}/refund`, { reason: "Fraud." }));
    expect((await staff.get(`/jobs/${job.id}`)).body.status).toBe("cancelled");
  });

  test("is only for staff to make, end or list", async () => {
    const { crew, production } = await createHeldPencil(server);
    expect((await production.get("/staff/people")).status).toBe(403);
    for (const action of ["suspend", "reinstate"]) {
      expect(
        (await production.post(`/staff/people/${crew.userId}/${action}`, { reason: "No." })).status,
      ).toBe(403);
    }
  });
});

describe("the address of an account deleted while suspended", () => {
  async function createBarredEmail(): Promise<string> {
    const crew = await createCrew(server);
    await suspendPerson(staff, crew);
    await requireSuccess(crew.delete("/me"));
    return crew.email;
  }

  async function signInWithCode(email: string) {
    return server.anonymous.post("/sign-in/browser", await requestBrowserCode(server, email));
  }

  test("is not revealed to someone who only asks for a code", async () => {
    const email = await createBarredEmail();
    expect((await server.anonymous.post("/sign-in/codes", { email })).status).toBe(200);
  });

  test("cannot sign in on the website", async () => {
    const email = await createBarredEmail();
    expect(await signInWithCode(email.toUpperCase())).toMatchObject({
      status: 403,
      body: { code: "address_barred" },
    });
    expect(await server.query("select id from users where email = $1", [email])).toEqual([]);
  });

  test("cannot sign in on the app's hosted page", async () => {
    const { submitForm, email, code } = await requestAppCode(server, await createBarredEmail());
    const response = await submitForm({ intent: "verify", email, code });
    expect(response.headers.get("content-type")).toContain("text/html");
    expect(await response.text()).toContain("That address cannot be used");
  });

  test("can be found and unbarred by staff", async () => {
    const email = await createBarredEmail();
    const { items } = await requireSuccess(staff.get(`/staff/people?query=${email}`));
    await requireSuccess(staff.post(`/staff/people/${items[0].id}/reinstate`));
    expect((await signInWithCode(email)).status).toBe(200);
  });
});
