import type { BookingDetail } from "@dailies/api/bookings";
import { listShootPencilViews } from "@dailies/db/queries/shoots";

import { openBooking } from "../bookings/open";
import type { ActorContext } from "../context";
import { catchRefusal, Refusal } from "../refusal";
import { requireOwnShoot } from "./require-shoot";

/** Opens the booking of every held pencil. One that ends during the call is omitted. */
export async function openShootBookings(
  context: ActorContext,
  shootId: string,
): Promise<{ bookings: BookingDetail[] }> {
  await requireOwnShoot(context, shootId);
  const pencils = await listShootPencilViews(context.db, shootId, context.clock.now());
  const bookings: BookingDetail[] = [];
  for (const pencil of pencils.filter(({ status }) => status === "held")) {
    const result = await catchRefusal(openBooking(context, pencil.id));
    if (!(result instanceof Refusal)) bookings.push(result);
  }
  return { bookings };
}
