import { accountsProcedures } from "../procedures/accounts";
import { alertPrefsProcedures } from "../procedures/alert-prefs";
import { applicationsProcedures } from "../procedures/applications";
import { auditProcedures } from "../procedures/audit";
import { badgesProcedures } from "../procedures/badges";
import { blocksProcedures } from "../procedures/blocks";
import { bookingsProcedures } from "../procedures/bookings";
import { calendarProcedures } from "../procedures/calendar";
import { calendarSourcesProcedures } from "../procedures/calendar-sources";
import { callSheetsProcedures } from "../procedures/call-sheets";
import { cancellationsProcedures } from "../procedures/cancellations";
import { colleaguesProcedures } from "../procedures/colleagues";
import { companiesProcedures } from "../procedures/companies";
import { crewProcedures } from "../procedures/crew";
import { crewListProcedures } from "../procedures/crew-list";
import { cvsProcedures } from "../procedures/cvs";
import { dataExportsProcedures } from "../procedures/data-exports";
import { dayBlocksProcedures } from "../procedures/day-blocks";
import { deletionsProcedures } from "../procedures/deletions";
import { diaryProcedures } from "../procedures/diary";
import { emailChangesProcedures } from "../procedures/email-changes";
import { invoicesProcedures } from "../procedures/invoices";
import { jobsProcedures } from "../procedures/jobs";
import { legalProcedures } from "../procedures/legal";
import { negotiationsProcedures } from "../procedures/negotiations";
import { notificationsProcedures } from "../procedures/notifications";
import { outsidePencilsProcedures } from "../procedures/outside-pencils";
import { paymentsProcedures } from "../procedures/payments";
import { payoutsProcedures } from "../procedures/payouts";
import { pencilsProcedures } from "../procedures/pencils";
import { profilesProcedures } from "../procedures/profiles";
import { rateMinimumsProcedures } from "../procedures/rate-minimums";
import { refundsProcedures } from "../procedures/refunds";
import { reportsProcedures } from "../procedures/reports";
import { reviewsProcedures } from "../procedures/reviews";
import { sessionsProcedures } from "../procedures/sessions";
import { shootsProcedures } from "../procedures/shoots";
import { staffQueuesProcedures } from "../procedures/staff-queues";
import { suspensionsProcedures } from "../procedures/suspensions";
import { threadsProcedures } from "../procedures/threads";
import { os } from "./context";

export const router = os.router({
  accounts: accountsProcedures,
  alertPrefs: alertPrefsProcedures,
  applications: applicationsProcedures,
  audit: auditProcedures,
  badges: badgesProcedures,
  blocks: blocksProcedures,
  bookings: bookingsProcedures,
  calendar: calendarProcedures,
  calendarSources: calendarSourcesProcedures,
  callSheets: callSheetsProcedures,
  cancellations: cancellationsProcedures,
  colleagues: colleaguesProcedures,
  companies: companiesProcedures,
  crew: crewProcedures,
  crewList: crewListProcedures,
  cvs: cvsProcedures,
  dataExports: dataExportsProcedures,
  dayBlocks: dayBlocksProcedures,
  deletions: deletionsProcedures,
  diary: diaryProcedures,
  emailChanges: emailChangesProcedures,
  invoices: invoicesProcedures,
  jobs: jobsProcedures,
  legal: legalProcedures,
  negotiations: negotiationsProcedures,
  notifications: notificationsProcedures,
  outsidePencils: outsidePencilsProcedures,
  payments: paymentsProcedures,
  payouts: payoutsProcedures,
  pencils: pencilsProcedures,
  profiles: profilesProcedures,
  rateMinimums: rateMinimumsProcedures,
  refunds: refundsProcedures,
  reports: reportsProcedures,
  reviews: reviewsProcedures,
  sessions: sessionsProcedures,
  shoots: shootsProcedures,
  staffQueues: staffQueuesProcedures,
  suspensions: suspensionsProcedures,
  threads: threadsProcedures,
});
