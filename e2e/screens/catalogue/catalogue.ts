import { ACCOUNT_SCREENS } from "./accounts";
import { BOOKING_SCREENS } from "./bookings";
import { CREW_SCREENS } from "./crew";
import { INBOX_SCREENS } from "./inbox";
import { JOB_SCREENS } from "./jobs";
import { SHOOT_SCREENS } from "./shoots";
import { STAFF_SCREENS } from "./staff";

export const SCREENS_BY_GROUP = {
  accounts: ACCOUNT_SCREENS,
  crew: CREW_SCREENS,
  jobs: JOB_SCREENS,
  shoots: SHOOT_SCREENS,
  bookings: BOOKING_SCREENS,
  inbox: INBOX_SCREENS,
  staff: STAFF_SCREENS,
};
