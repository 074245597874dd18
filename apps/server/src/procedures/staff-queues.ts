import { countStaffQueues } from "@dailies/core/staff-queues/count";

import { signedIn } from "../orpc/context";

export const staffQueuesProcedures = {
  count: signedIn.staffQueues.count.handler(({ context }) => countStaffQueues(context)),
};
