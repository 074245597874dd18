import { createStaff, requireSuccess } from "./fixtures";
import type { TestServer } from "./server";

/** Refunds `booking` as a new member of staff, and waits for the resulting tasks. */
export async function refundBooking(server: TestServer, booking: { id: string }): Promise<void> {
  const staff = await createStaff(server);
  await requireSuccess(
    staff.post(`/staff/bookings/${booking.id}/refund`, { reason: "Shoot cancelled" }),
  );
  await server.drainTasks();
}
