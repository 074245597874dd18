import { listAuditEntries } from "@dailies/core/audit/read";

import { signedIn } from "../orpc/context";

export const auditProcedures = {
  list: signedIn.audit.list.handler(({ context, input }) => listAuditEntries(context, input)),
};
