import type { StaffQueueCounts } from "@dailies/api/staff-queues";
import { countPendingBadges } from "@dailies/db/queries/badges";
import { countStaffBookings } from "@dailies/db/queries/refunds";
import { countOpenReports } from "@dailies/db/queries/reports";

import { assertStaff } from "../access";
import type { ActorContext } from "../context";
import { getToday } from "../ports/clock";

export async function countStaffQueues({
  db,
  actor,
  clock,
}: ActorContext): Promise<StaffQueueCounts> {
  assertStaff(actor);
  return {
    badges: await countPendingBadges(db, actor.userId, getToday(clock)),
    cancellations: await countStaffBookings(db, "cancellations", clock.now()),
    attention: await countStaffBookings(db, "attention", clock.now()),
    reports: await countOpenReports(db, actor),
  };
}
