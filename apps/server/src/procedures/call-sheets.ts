import { exportCostReport } from "@dailies/core/call-sheets/cost-report";
import {
  confirmCallSheet,
  getCrewCallSheet,
  listCrewCallSheets,
} from "@dailies/core/call-sheets/crew";
import { renderCallSheetPdf } from "@dailies/core/call-sheets/pdf";
import { getCallSheet, listCallSheetDays } from "@dailies/core/call-sheets/read";
import { remindUnconfirmedCrew, sendCallSheet } from "@dailies/core/call-sheets/send";

import { signedIn, signedInOrSuspended } from "../orpc/context";

const { callSheets } = signedIn;
/** A suspended crew member's paid bookings stand, so their call sheets stay reachable. */
const receivedSheets = signedInOrSuspended.callSheets;

export const callSheetsProcedures = {
  listDays: callSheets.listDays.handler(({ context, input }) =>
    listCallSheetDays(context, input.id),
  ),
  getDay: callSheets.getDay.handler(({ context, input }) => getCallSheet(context, input)),
  send: callSheets.send.handler(({ context, input }) => sendCallSheet(context, input)),
  remind: callSheets.remind.handler(({ context, input }) => remindUnconfirmedCrew(context, input)),
  exportCostReport: callSheets.exportCostReport.handler(({ context, input }) =>
    exportCostReport(context, input.id),
  ),
  list: receivedSheets.list.handler(({ context }) => listCrewCallSheets(context)),
  get: receivedSheets.get.handler(({ context, input }) => getCrewCallSheet(context, input.id)),
  confirm: receivedSheets.confirm.handler(({ context, input }) => confirmCallSheet(context, input)),
  getPdf: receivedSheets.getPdf.handler(({ context, input }) =>
    renderCallSheetPdf(context, input.id),
  ),
};
