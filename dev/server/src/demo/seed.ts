import { eq } from "drizzle-orm";

import type { Context } from "@dailies/core/context";
import { runTransaction } from "@dailies/core/transaction";
import { users } from "@dailies/db/schema/accounts";

import type { MovableClock } from "../clock";
import { seedApplications } from "./applications";
import { seedBadges } from "./badges";
import { seedBookings } from "./bookings";
import { seedCalendars } from "./calendar";
import { seedCallSheets } from "./call-sheets";
import { seedCancellations } from "./cancellations";
import { seedColleagues } from "./colleagues";
import { seedCompanies } from "./companies";
import { seedCrewList } from "./crew-list";
import { seedCvs } from "./cvs";
import { createDemo, type Demo, getDemoEmail } from "./demo";
import { seedDiaries } from "./diary";
import { seedJobs } from "./jobs";
import { seedPencils } from "./pencils";
import { seedProfiles } from "./profiles";
import { seedReports } from "./reports";
import { seedReviewedJobs, seedReviews } from "./reviews";
import { seedShoots } from "./shoots";
import { seedRateMinimums, seedStaff, STAFF_LOGIN } from "./staff";
import { seedThreads } from "./threads";

const ACCOUNT_AGE_HOURS = 60 * 24;

async function seedSubjects(demo: Demo): Promise<void> {
  demo.setHoursAgo(ACCOUNT_AGE_HOURS);
  await seedStaff(demo);
  await seedCompanies(demo);
  await seedProfiles(demo);
  await seedBadges(demo);
  await seedCvs(demo);
  await seedReviewedJobs(demo);
  const bookings = await seedBookings(demo);
  await seedReviews(demo, bookings.past);
  await seedCancellations(demo);
  const jobs = await seedJobs(demo);
  await seedApplications(demo, jobs);
  await seedPencils(demo, jobs);
  await seedCallSheets(demo, await seedShoots(demo));
  await seedColleagues(demo);
  await seedCrewList(demo);
  await seedThreads(demo, jobs);
  await seedReports(demo);

  demo.setHoursAgo(0);
  await seedCalendars(demo);
  await seedDiaries(demo);
  await seedRateMinimums(demo);
}

/**
 * Adds the demo data unless it exists, and returns whether it did. One transaction holds the whole
 * run, so a failure leaves nothing behind and a running server cannot expire a backdated pencil.
 */
export function seedDemo(context: Context, clock: MovableClock): Promise<boolean> {
  return runTransaction(context, async (tx) => {
    const staffCount = await tx.db.$count(users, eq(users.email, getDemoEmail(STAFF_LOGIN)));
    if (staffCount > 0) return false;
    const demo = createDemo(tx, clock);
    await seedSubjects(demo);
    demo.setHoursAgo(0);
    return true;
  });
}
