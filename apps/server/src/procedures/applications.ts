import { applyToJob } from "@dailies/core/applications/apply";
import { declineApplication, withdrawApplication } from "@dailies/core/applications/close";
import { listApplicants } from "@dailies/core/applications/read";

import { signedIn } from "../orpc/context";

export const applicationsProcedures = {
  create: signedIn.applications.create.handler(({ context, input }) => applyToJob(context, input)),
  list: signedIn.applications.list.handler(({ context, input }) => listApplicants(context, input)),
  withdraw: signedIn.applications.withdraw.handler(({ context, input }) =>
    withdrawApplication(context, input.id),
  ),
  decline: signedIn.applications.decline.handler(({ context, input }) =>
    declineApplication(context, input.id),
  ),
};
