import { openBooking } from "@dailies/core/bookings/open";
import { openCheckout } from "@dailies/core/payments/open-checkout";
import { settleCheckout } from "@dailies/core/payments/settle";

import type { Demo } from "./demo";
import { type DemoJob, postJob } from "./jobs";
import { createHeldPencil } from "./pencils";

type BookingRow = [
  productionLogin: string,
  crewLogin: string,
  title: string,
  firstDayOffset: number,
  dayCount: number,
];

/** Oldest first, so that the records are created in the order of their dates. */
const PAST_BOOKINGS: BookingRow[] = [
  ["larkfield", "priya", "Short film, coastal unit", -45, 4],
  ["northlight", "tom", "Supermarket commercial", -38, 2],
  ["northlight", "priya", "Trainer launch film", -30, 3],
  ["quayside", "sian", "Period drama, dailies", -24, 2],
  ["northlight", "dana", "Charity appeal", -17, 1],
  ["larkfield", "tom", "Brand film, two days", -5, 2],
];

const UPCOMING_BOOKINGS: BookingRow[] = [
  ["larkfield", "marek", "Live session, one take", 5, 1],
  ["northlight", "tom", "Comedy pilot, studio week", 14, 4],
];

export async function createPaidBooking(demo: Demo, job: DemoJob, crewLogin: string) {
  const { production } = job;
  const pencil = await createHeldPencil(demo, job, crewLogin);
  const { id } = await openBooking(production, pencil.id);
  const checkout = await openCheckout(production, { bookingIds: [id], client: "web" });
  await demo.completeProviderPage(checkout.url);
  await settleCheckout(production, checkout.id);
  return { id, job, production, crew: await demo.signIn(crewLogin) };
}

export async function createBookedJob(demo: Demo, row: BookingRow) {
  const [productionLogin, crewLogin, title, firstDayOffset, dayCount] = row;
  const daysAgo = Math.max(0, -firstDayOffset) + 4;
  demo.setHoursAgo(daysAgo * 24);
  const dates = demo.listDates(firstDayOffset, dayCount);
  return createPaidBooking(
    demo,
    await postJob(demo, productionLogin, { title, dates, poNumber: `PO-${2100 + firstDayOffset}` }),
    crewLogin,
  );
}

/** Creates jobs that are already filled. Returns their paid bookings with both parties' contexts. */
export async function seedBookings(demo: Demo) {
  const past = [];
  for (const row of PAST_BOOKINGS) past.push(await createBookedJob(demo, row));
  const upcoming = [];
  for (const row of UPCOMING_BOOKINGS) upcoming.push(await createBookedJob(demo, row));
  return { past, upcoming };
}
