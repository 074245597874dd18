import { readFileSync } from "node:fs";

import { SAMPLE_CALENDAR_URL } from "@dailies/dev-server/outside-calendars";
import { CALL_SHEET_INPUT } from "@dailies/test/call-sheets";
import { buildPencilInput, COMPANY_INPUT, JOB_INPUT, PROFILE_INPUT } from "@dailies/test/fixtures";
import { getRateCardPath } from "@dailies/test/rate-cards";
import { CREDIT_INPUT } from "@dailies/test/reviews";
import { SHOOT_INPUT } from "@dailies/test/shoots";
import { buildMessageInput } from "@dailies/test/threads";

import { type Fixture, RATE_MINIMUM } from "./fixture";

export type Input = Record<string, unknown>;

const FREE_DATE = "2027-05-04";
const EMPTY_CALENDAR = "BEGIN:VCALENDAR\r\nVERSION:2.0\r\nEND:VCALENDAR\r\n";

/** Returns valid input by row name. It combines path parameters with the query or body. */
export function buildInputs(fixture: Fixture): Record<string, Input> {
  const { accounts, company, job, shoot, thread, message, unpaidPair } = fixture;
  const { offeredPencil, heldPencil, paidBooking } = fixture;
  const { department, grade, dayRatePence } = JOB_INPUT;
  const crewUserId = accounts.crew.userId;
  const reason = "Plans have changed.";
  const dates = [FREE_DATE];
  const dateRange = { from: "2027-02-01", to: "2027-03-31" };
  const role = { department, grade, dayRatePence };
  const shootDay = { id: shoot.id, date: shoot.dates[0] };
  const callTimes = { [paidBooking.id]: "06:00" };
  const offer = { jobId: thread.jobId, crewUserId: accounts.otherCrew.userId, dates: shoot.dates };

  return {
    "accounts.update": { name: "Sam Reid", phone: "07700 900999" },
    "alertPrefs.save": { enabled: true, mail: { jobs: false }, pushToken: "new-device" },
    "applications.create": { id: fixture.jobWithoutApplicants.id, note: "I am free." },
    "applications.list": { id: job.id },
    "applications.decline": { id: fixture.application.id },
    "applications.withdraw": { id: fixture.application.id },
    "badges.upload": { type: "licence", expiresOn: "2028-01-01", document: fixture.document },
    "badges.remove": { type: "insurance" },
    "badges.approve": { id: fixture.badge.id },
    "badges.reject": { id: fixture.badge.id, reason },
    "blocks.create": { id: crewUserId },
    "blocks.remove": { id: crewUserId },
    "blocks.create (company)": { id: company.id },
    "bookings.open": { pencilId: heldPencil.id },
    "bookings.get": { id: paidBooking.id },
    "bookings.get (unpaid pair)": { id: unpaidPair.booking.id },
    "calendar.get": dateRange,
    "calendar.markUnavailable": { date: FREE_DATE },
    "calendar.clearUnavailable": { date: FREE_DATE },
    "calendarSources.preview": { file: new File([EMPTY_CALENDAR], "calendar.ics") },
    "calendarSources.save": { kind: "file", name: "Work", dates },
    "calendarSources.subscribe": { name: "Work", url: SAMPLE_CALENDAR_URL },
    "calendarSources.updateDates": { id: fixture.deviceSource.id, dates },
    "calendarSources.refresh": { id: fixture.subscription.id },
    "calendarSources.remove": { id: fixture.subscription.id },
    "callSheets.listDays": { id: shoot.id },
    "callSheets.exportCostReport": { id: shoot.id },
    "callSheets.getDay": shootDay,
    "callSheets.remind": shootDay,
    "callSheets.send": { ...shootDay, ...CALL_SHEET_INPUT, callTimes },
    "callSheets.get": { id: fixture.callSheetId },
    "callSheets.getPdf": { id: fixture.callSheetId },
    "callSheets.confirm": { id: fixture.callSheetId, revision: 1 },
    "cancellations.request": { id: fixture.reviewableBooking.id, reason },
    "cancellations.answer": { id: paidBooking.id, isAgreed: true, answer: "Get well soon." },
    "cancellations.withdraw": { id: paidBooking.id },
    "cancellations.decline": { id: paidBooking.id, reason },
    "colleagues.invite": { email: "invited@example.com" },
    "colleagues.remove": { userId: accounts.colleague.userId },
    "colleagues.acceptInvitation": { id: fixture.invitation.id, name: "Sam Reid" },
    "colleagues.declineInvitation": { id: fixture.invitation.id },
    "colleagues.revokeInvitation": { id: fixture.invitation.id },
    "companies.save": COMPANY_INPUT,
    "crew.search": { postcode: JOB_INPUT.postcode },
    "crew.listSuggested": { id: fixture.unlistedJob.id },
    "crew.get": { userId: crewUserId },
    "crew.get (for a job)": { userId: accounts.applicant.userId, jobId: job.id },
    "crewList.get": { userId: crewUserId },
    "crewList.remove": { userId: crewUserId },
    "crewList.save": { userId: crewUserId, note: "Book again." },
    "cvs.saveBio": { bio: "Ten years in drama." },
    "cvs.savePhoto": { photo: fixture.photo },
    "cvs.addCredit": CREDIT_INPUT,
    "cvs.editCredit": { ...CREDIT_INPUT, id: fixture.credit.id },
    "cvs.removeCredit": { id: fixture.credit.id },
    "dayBlocks.create": { kind: "dates", dates },
    "dayBlocks.create (weekly)": {
      kind: "weekly",
      weekdays: [0],
      from: FREE_DATE,
      to: "2027-05-31",
    },
    "dayBlocks.remove": { id: fixture.dayBlock.id },
    "diary.getTotals": { date: FREE_DATE },
    "emailChanges.request": { email: "visitor@example.com" },
    "emailChanges.confirm": fixture.emailChange.codes,
    "invoices.exportCsv": dateRange,
    "invoices.get": { id: fixture.crewInvoice.id },
    "invoices.getPdf": { id: fixture.crewInvoice.id },
    "invoices.get (commission)": { id: fixture.commissionInvoice.id },
    "invoices.getPdf (commission)": { id: fixture.commissionInvoice.id },
    "jobs.create": JOB_INPUT,
    "jobs.get": { id: job.id },
    "jobs.addPlace": { id: job.id },
    "jobs.cancel": { id: job.id },
    "jobs.get (unlisted)": { id: fixture.unlistedJob.id },
    "jobs.get (draft)": { id: fixture.draftJob.id },
    "jobs.update": { ...JOB_INPUT, id: job.id },
    "negotiations.challenge": { id: fixture.laterPencil.id },
    "negotiations.requestRenewal": { id: offeredPencil.id, hours: 24 },
    "negotiations.reoffer": { id: fixture.releasedPencil.id },
    "negotiations.acceptRenewal": { id: heldPencil.id },
    "negotiations.declineRenewal": { id: heldPencil.id },
    "negotiations.counter": { id: offeredPencil.id, dates: [offeredPencil.dates[0]], dayRatePence },
    "outsidePencils.create": { note: "A promo", dates },
    "outsidePencils.convert": { id: fixture.outsidePencil.id },
    "outsidePencils.remove": { id: fixture.outsidePencil.id },
    "payments.openCheckout": { bookingIds: [fixture.unpaidBooking.id] },
    "payments.settleCheckout": { id: fixture.checkout.id },
    "pencils.offer": buildPencilInput(job, accounts.crew),
    "pencils.get": { id: offeredPencil.id },
    "pencils.release": { id: offeredPencil.id },
    "pencils.accept": { id: offeredPencil.id },
    "pencils.decline": { id: offeredPencil.id },
    "pencils.get (unpaid pair)": { id: unpaidPair.pencil.id },
    "profiles.save": { ...PROFILE_INPUT, kit: [{ name: "Monitor", dailyHirePence: 50_00 }] },
    "rateMinimums.save": RATE_MINIMUM,
    "rateMinimums.remove": { grade, effectiveFrom: RATE_MINIMUM.effectiveFrom },
    "rateMinimums.preview": { file: new File([readFileSync(getRateCardPath("clean"))], "a.csv") },
    "rateMinimums.import": { rows: [RATE_MINIMUM] },
    "refunds.getBooking": { id: paidBooking.id },
    "refunds.dismissRefusal": { id: paidBooking.id },
    "refunds.refund": { id: paidBooking.id, reason },
    "reports.create": {
      subjectType: "crew",
      subjectId: accounts.applicant.userId,
      reason: "abuse",
    },
    "reports.create (message)": { subjectType: "message", subjectId: message.id, reason: "abuse" },
    "reports.dismiss": { id: fixture.report.id },
    "reports.hide": { id: fixture.report.id },
    "reports.suspend": { id: fixture.report.id, reason },
    "reviews.create": { id: fixture.reviewableBooking.id, stars: 5, text: "A good day." },
    "reviews.listOfCrew": { userId: crewUserId },
    "reviews.listOfCompany": { id: company.id },
    "reviews.getCompanyRating": { id: company.id },
    "sessions.requestCode": { email: "visitor@example.com" },
    "sessions.signInBrowser": fixture.browserSignIn,
    "sessions.signInApp": { code: fixture.appSignIn.code, verifier: fixture.appSignIn.verifier },
    "shoots.create": SHOOT_INPUT,
    "shoots.create (from a template)": {
      ...SHOOT_INPUT,
      roles: [{ ...role, templateJobId: job.id }],
    },
    "shoots.get": { id: shoot.id },
    "shoots.openBookings": { id: shoot.id },
    "shoots.update": { id: shoot.id, name: "Summer commercial", postcode: shoot.postcode },
    "shoots.addRole": { id: shoot.id, ...role },
    "shoots.offerPencils": { id: shoot.id, offers: [offer], expiresInHours: 24 },
    "shoots.releasePencils": { id: shoot.id, pencilIds: [fixture.shootPencil.id] },
    "shoots.previewMove": { id: shoot.id, dates },
    "shoots.move": { id: shoot.id, dates, expiresInHours: 24 },
    "suspensions.listPeople": { query: PROFILE_INPUT.displayName },
    "suspensions.suspend": { id: accounts.applicant.userId, reason },
    "suspensions.reinstate": { id: fixture.suspendedUser.userId },
    "threads.open": { jobId: thread.jobId, crewUserId },
    "threads.get": { id: thread.id },
    "threads.listMessages": { id: thread.id },
    "threads.markRead": { id: thread.id, sequence: 1 },
    "threads.get (unpaid pair)": { id: unpaidPair.thread.id },
    "threads.listMessages (unpaid pair)": { id: unpaidPair.thread.id },
    "thread:join": { threadId: thread.id },
    "message:send": buildMessageInput(thread, "See you there."),
  };
}
