import { createReport } from "@dailies/core/reports/create";
import {
  dismissReport,
  hideReportedContent,
  listReports,
  suspendReportedPerson,
} from "@dailies/core/reports/resolve";

import { signedIn } from "../orpc/context";

const { reports } = signedIn;

export const reportsProcedures = {
  create: reports.create.handler(({ context, input }) => createReport(context, input)),
  list: reports.list.handler(({ context, input }) => listReports(context, input)),
  dismiss: reports.dismiss.handler(({ context, input }) => dismissReport(context, input.id)),
  hide: reports.hide.handler(({ context, input }) => hideReportedContent(context, input.id)),
  suspend: reports.suspend.handler(({ context, input }) => suspendReportedPerson(context, input)),
};
