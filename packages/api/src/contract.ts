import { accountsContract } from "./accounts";
import { alertPrefsContract } from "./alert-prefs";
import { applicationsContract } from "./applications";
import { auditContract } from "./audit";
import { badgesContract } from "./badges";
import { blocksContract } from "./blocks";
import { bookingsContract } from "./bookings";
import { calendarContract } from "./calendar";
import { calendarSourcesContract } from "./calendar-sources";
import { callSheetsContract } from "./call-sheets";
import { cancellationsContract } from "./cancellations";
import { colleaguesContract } from "./colleagues";
import { companiesContract } from "./companies";
import { crewContract } from "./crew";
import { crewListContract } from "./crew-list";
import { cvsContract } from "./cvs";
import { dataExportsContract } from "./data-exports";
import { dayBlocksContract } from "./day-blocks";
import { deletionsContract } from "./deletions";
import { diaryContract } from "./diary";
import { emailChangesContract } from "./email-changes";
import { invoicesContract } from "./invoices";
import { jobsContract } from "./jobs";
import { legalContract } from "./legal";
import { negotiationsContract } from "./negotiations";
import { notificationsContract } from "./notifications";
import { outsidePencilsContract } from "./outside-pencils";
import { paymentsContract } from "./payments";
import { payoutsContract } from "./payouts";
import { pencilsContract } from "./pencils";
import { profilesContract } from "./profiles";
import { rateMinimumsContract } from "./rate-minimums";
import { refundsContract } from "./refunds";
import { reportsContract } from "./reports";
import { reviewsContract } from "./reviews";
import { sessionsContract } from "./sessions";
import { shootsContract } from "./shoots";
import { staffQueuesContract } from "./staff-queues";
import { suspensionsContract } from "./suspensions";
import { threadsContract } from "./threads";

export const contract = {
  accounts: accountsContract,
  alertPrefs: alertPrefsContract,
  applications: applicationsContract,
  audit: auditContract,
  badges: badgesContract,
  blocks: blocksContract,
  bookings: bookingsContract,
  calendar: calendarContract,
  calendarSources: calendarSourcesContract,
  callSheets: callSheetsContract,
  cancellations: cancellationsContract,
  colleagues: colleaguesContract,
  companies: companiesContract,
  crew: crewContract,
  crewList: crewListContract,
  cvs: cvsContract,
  dataExports: dataExportsContract,
  dayBlocks: dayBlocksContract,
  deletions: deletionsContract,
  diary: diaryContract,
  emailChanges: emailChangesContract,
  invoices: invoicesContract,
  jobs: jobsContract,
  legal: legalContract,
  negotiations: negotiationsContract,
  notifications: notificationsContract,
  outsidePencils: outsidePencilsContract,
  payments: paymentsContract,
  payouts: payoutsContract,
  pencils: pencilsContract,
  profiles: profilesContract,
  rateMinimums: rateMinimumsContract,
  refunds: refundsContract,
  reports: reportsContract,
  reviews: reviewsContract,
  sessions: sessionsContract,
  shoots: shootsContract,
  staffQueues: staffQueuesContract,
  suspensions: suspensionsContract,
  threads: threadsContract,
};
