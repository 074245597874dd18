import { SAMPLE_CALENDAR_URL } from "@dailies/dev-server/outside-calendars";
import { createCertificate, uploadBadge } from "@dailies/test/badges";
import { createBookedShoot, sendCallSheet } from "@dailies/test/call-sheets";
import { createInvitation } from "@dailies/test/colleagues";
import {
  createHeldPencil,
  createJob,
  createOfferedPencil,
  createOpenCheckout,
  createPaidBooking,
  createUnpaidBooking,
  requireSuccess,
} from "@dailies/test/fixtures";
import { createReport, suspendPerson } from "@dailies/test/moderation";
import { createPhoto } from "@dailies/test/photos";
import { createReview, CREDIT_INPUT } from "@dailies/test/reviews";
import { startTestServer, type TestServer, type TestServerOptions } from "@dailies/test/server";
import { inspectDatabase } from "@dailies/test/snapshot";
import { openThread, sendMessages } from "@dailies/test/threads";

import { requestEmailChange } from "../email-changes/helpers";
import { requestAppCode, requestBrowserCode } from "../sessions/helpers";
import { type Accounts, createAccounts, PRIVATE_TEXT } from "./accounts";

export const RATE_MINIMUM = {
  department: "camera",
  grade: "1st-ac",
  minDayRatePence: 300_00,
  effectiveFrom: "2027-01-01",
};

async function createCrewRecords({ crew, staff }: Accounts) {
  const photo = new File([new Uint8Array(await createPhoto())], "photo.jpg");
  const photoForm = new FormData();
  photoForm.set("photo", photo);
  const document = await createCertificate();
  const unionCard = await requireSuccess(uploadBadge(crew, { type: "union", document }));
  await requireSuccess(
    staff.post(`/staff/badges/${unionCard.id}/reject`, { reason: PRIVATE_TEXT.badgeReason }),
  );
  const createRecord = (path: string, input: object) => requireSuccess(crew.post(path, input));

  return {
    photo,
    document,
    cv: await requireSuccess(crew.put("/profile/photo", photoForm)),
    badge: await requireSuccess(uploadBadge(crew, { document })),
    diary: await requireSuccess(crew.put("/diary/feed")),
    credit: await createRecord("/profile/credits", CREDIT_INPUT),
    dayBlock: await createRecord("/day-blocks", {
      kind: "dates",
      dates: ["2027-02-20"],
      note: PRIVATE_TEXT.dayBlockNote,
    }),
    outsidePencil: await createRecord("/outside-pencils", {
      dates: ["2027-02-21"],
      note: PRIVATE_TEXT.outsidePencilNote,
    }),
    deviceSource: await createRecord("/calendar/sources", {
      kind: "device",
      name: PRIVATE_TEXT.calendarName,
      dates: ["2027-02-22"],
    }),
    subscription: await createRecord("/calendar/subscriptions", {
      name: PRIVATE_TEXT.calendarName,
      url: SAMPLE_CALENDAR_URL,
    }),
  };
}

/** Moves the clock past two paid bookings, has both sides review one, and returns the other. */
async function createReviewableBooking(server: TestServer, { crew, production }: Accounts) {
  const bookDate = (date: string) =>
    createPaidBooking(server, { crew, production, jobInput: { dates: [date] } });
  const reviewed = await bookDate("2027-02-16");
  const reviewable = await bookDate("2027-02-17");
  await server.setClock("2027-02-18T09:00:00Z");
  await createReview(crew, reviewed.booking);
  await createReview(production, reviewed.booking);
  return reviewable.booking;
}

/** `crew` and `otherProduction` have everything short of a paid booking. */
async function createUnpaidPairRecords(server: TestServer, { crew, otherProduction }: Accounts) {
  const scenario = await createUnpaidBooking(server, {
    crew,
    production: otherProduction,
    jobInput: { title: PRIVATE_TEXT.otherJobTitle, dates: ["2027-03-15"], isUnlisted: true },
  });
  const thread = await openThread(crew, scenario);
  for (const sender of [crew, otherProduction]) {
    await sendMessages(server, sender, thread, `Reach me on ${sender.phone} or ${sender.email}`);
  }
  return { pencil: scenario.pencil, booking: scenario.booking, thread };
}

async function createPencilRecords(server: TestServer, { crew, production, applicant }: Accounts) {
  const buildOptions = (jobInput: Record<string, unknown>) => ({ crew, production, jobInput });
  const job = await createJob(production, {
    dates: ["2027-03-10"],
    poNumber: PRIVATE_TEXT.poNumber,
  });
  await requireSuccess(applicant.post(`/jobs/${job.id}/applications`, { note: applicant.phone }));
  const offered = await createOfferedPencil(
    server,
    buildOptions({ dates: ["2027-03-15", "2027-03-16"], isUnlisted: true }),
  );
  const held = await createOpenCheckout(server, buildOptions({ dates: ["2027-03-18"] }));
  await requireSuccess(production.post(`/pencils/${held.pencil.id}/renewal`, { hours: 24 }));
  const later = await createHeldPencil(server, buildOptions({ dates: ["2027-03-15"] }));
  const released = await createOfferedPencil(server, buildOptions({ dates: ["2027-03-19"] }));
  await requireSuccess(production.post(`/pencils/${released.pencil.id}/release`));

  return {
    job,
    application: await requireSuccess(crew.post(`/jobs/${job.id}/applications`)),
    jobWithoutApplicants: released.job,
    unlistedJob: offered.job,
    draftJob: await createJob(production, { title: PRIVATE_TEXT.draftTitle, status: "draft" }),
    offeredPencil: offered.pencil,
    /** Held, and behind the unpaid pair's. */
    laterPencil: later.pencil,
    /** Has a renewal request, `unpaidBooking` and `checkout`. */
    heldPencil: held.pencil,
    unpaidBooking: held.booking,
    checkout: held.checkout,
    releasedPencil: released.pencil,
  };
}

async function createShootRecords(server: TestServer, { crew, production, applicant }: Accounts) {
  const scenario = await createBookedShoot(server, { crew, production });
  const { shoot, job, booking } = scenario;
  const hold = await createHeldPencil(server, { crew: applicant, production, job });
  await requireSuccess(crew.post(`/bookings/${booking.id}/cancellation`, { reason: "Unwell." }));
  const thread = await openThread(crew, scenario);
  const { message } = await sendMessages(server, crew, thread, PRIVATE_TEXT.message);
  const findInvoice = (issuer: string) =>
    booking.invoices.find((invoice: { issuer: string }) => invoice.issuer === issuer);

  return {
    shoot,
    shootPencil: hold.pencil,
    /** Upcoming, with an open cancellation request from `crew`. */
    paidBooking: booking,
    crewInvoice: findInvoice("crew"),
    commissionInvoice: findInvoice("operator"),
    callSheetId: await sendCallSheet(scenario),
    thread,
    message,
    report: await createReport(production, "message", message.id, PRIVATE_TEXT.reportDetails),
  };
}

/** Starts a server that holds every kind of record, each in a state that its routes accept. */
export async function startFixture(options: TestServerOptions = {}) {
  const server = await startTestServer(options);
  const accounts = await createAccounts(server);
  const suspendedUser = await server.signIn();
  await suspendPerson(accounts.moderator, suspendedUser);
  await requireSuccess(accounts.staff.put("/staff/rate-minimums", RATE_MINIMUM));
  const note = PRIVATE_TEXT.crewListNote;
  await requireSuccess(accounts.production.put(`/crew-list/${accounts.crew.userId}`, { note }));

  const records = {
    server,
    accounts,
    suspendedUser,
    company: await requireSuccess(accounts.production.get("/company")),
    reviewableBooking: await createReviewableBooking(server, accounts),
    unpaidPair: await createUnpaidPairRecords(server, accounts),
    ...(await createCrewRecords(accounts)),
    ...(await createPencilRecords(server, accounts)),
    ...(await createShootRecords(server, accounts)),
    invitation: await createInvitation(accounts.production, accounts.noRole),
    browserSignIn: await requestBrowserCode(server),
    appSignIn: await requestAppCode(server),
    emailChange: await requestEmailChange(server, accounts.crew),
  };
  // Sends the delayed notifications of unread messages, which would otherwise write during a test.
  await server.setClock("2027-02-18T10:00:00Z");
  // The mailed codes expire in real time, and must outlast a slow run.
  for (const table of ["sign_in_requests", "email_changes", "verifications"]) {
    await server.query(`update ${table} set expires_at = now() + interval '1 day'`);
  }
  const database = await inspectDatabase(server);
  return { ...records, database, snapshot: await database.takeSnapshot() };
}

export type Fixture = Awaited<ReturnType<typeof startFixture>>;
