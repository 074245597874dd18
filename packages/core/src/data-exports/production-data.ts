import {
  listCompanyPayments,
  listJobIdsWithApplications,
  listSentCallSheetDays,
} from "@dailies/db/queries/data-exports";
import { getPaymentOutcome } from "@dailies/rules/payments";

import { listApplicants } from "../applications/read";
import { getCallSheet } from "../call-sheets/read";
import { listColleagues } from "../colleagues/membership";
import { getCompany } from "../companies/company";
import type { ActorContext } from "../context";
import { listCrewList } from "../crew-list/crew-list";
import { listShoots } from "../shoots/read";
import { iterateAllPages } from "./all-pages";

async function* exportApplicants(context: ActorContext, companyId: string) {
  for (const id of await listJobIdsWithApplications(context.db, companyId)) {
    yield* iterateAllPages(context, (_, page) => listApplicants(context, { ...page, id }));
  }
}

async function* exportCallSheets(context: ActorContext, companyId: string) {
  for (const { shootId, date } of await listSentCallSheetDays(context.db, companyId)) {
    yield await getCallSheet(context, { id: shootId, date });
  }
}

async function* exportPayments(context: ActorContext, companyId: string) {
  const payments = iterateAllPages(context, ({ db }, page) =>
    listCompanyPayments(db, companyId, page),
  );
  for await (const payment of payments) yield { ...payment, outcome: getPaymentOutcome(payment) };
}

export async function exportProductionData(context: ActorContext) {
  const company = await getCompany(context);
  return {
    company,
    colleagues: await listColleagues(context),
    shoots: iterateAllPages(context, listShoots),
    sentCallSheets: exportCallSheets(context, company.id),
    applicants: exportApplicants(context, company.id),
    payments: exportPayments(context, company.id),
    crewList: iterateAllPages(context, listCrewList),
  };
}
