import { accountsContract } from "./accounts";
import { alertPrefsContract } from "./alert-prefs";
import { applicationsContract } from "./applications";
import { auditContract } from "./audit";
import { badgesContract } from "./badges";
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
import { dayBlocksContract } from "./day-blocks";
import { diaryContract } from "./diary";
import { invoicesContract } from "./invoices";
import { jobsContract } from "./jobs";
import { negotiationsContract } from "./negotiations";
import { notificationsContract } from "./notifications";
import { outsidePencilsContract } from "./outside-pencils";
import { paymentsContract } from "./payments";
import { payoutsContract } from "./payouts";
import { pencilsContract } from "./pencils";
import { profilesContract } from "./profiles";
import { rateMinimumsContract } from "./rate-minimums";
import { refundsContract } from "./refunds";
import { reviewsContract } from "./reviews";
import { sessionsContract } from "./sessions";
import { shootsContract } from "./shoots";
import { threadsContract } from "./threads";

export const contract = {
  accounts: accountsContract,
  alertPrefs: alertPrefsContract,
  applications: applicationsContract,
  audit: auditContract,
  badges: badgesContract,
  bookings: bookingsContract,
  calendar: calendarContract,
  callSheets: callSheetsContract,
  calendarSources: calendarSourcesContract,
  cancellations: cancellationsContract,
  colleagues: colleaguesContract,
  companies: companiesContract,
  crew: crewContract,
  cvs: cvsContract,
  crewList: crewListContract,
  dayBlocks: dayBlocksContract,
  diary: diaryContract,
  invoices: invoicesContract,
  jobs: jobsContract,
  negotiations: negotiationsContract,
  notifications: notificationsContract,
  outsidePencils: outsidePencilsContract,
  payments: paymentsContract,
  payouts: payoutsContract,
  pencils: pencilsContract,
  profiles: profilesContract,
  rateMinimums: rateMinimumsContract,
  refunds: refundsContract,
  reviews: reviewsContract,
  sessions: sessionsContract,
  shoots: shootsContract,
  threads: threadsContract,
};
