import { accountsContract } from "./accounts";
import { alertPrefsContract } from "./alert-prefs";
import { applicationsContract } from "./applications";
import { bookingsContract } from "./bookings";
import { calendarContract } from "./calendar";
import { companiesContract } from "./companies";
import { crewContract } from "./crew";
import { jobsContract } from "./jobs";
import { notificationsContract } from "./notifications";
import { paymentsContract } from "./payments";
import { payoutsContract } from "./payouts";
import { pencilsContract } from "./pencils";
import { profilesContract } from "./profiles";
import { rateMinimumsContract } from "./rate-minimums";
import { sessionsContract } from "./sessions";
import { threadsContract } from "./threads";

export const contract = {
  accounts: accountsContract,
  alertPrefs: alertPrefsContract,
  applications: applicationsContract,
  bookings: bookingsContract,
  calendar: calendarContract,
  companies: companiesContract,
  crew: crewContract,
  jobs: jobsContract,
  notifications: notificationsContract,
  payments: paymentsContract,
  payouts: payoutsContract,
  pencils: pencilsContract,
  profiles: profilesContract,
  rateMinimums: rateMinimumsContract,
  sessions: sessionsContract,
  threads: threadsContract,
};
