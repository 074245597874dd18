import {
  listJobIdsWithApplications,
  listSentCallSheetDays,
} from "@dailies/db/queries/data-exports";

import { listApplicants } from "../applications/read";
import { getCallSheet } from "../call-sheets/read";
import { listColleagues } from "../colleagues/membership";
import { getCompany } from "../companies/company";
import type { ActorContext } from "../context";
import { listCrewList } from "../crew-list/crew-list";
import { listShoots } from "../shoots/read";
import { listAllPages } from "./all-pages";

async function exportApplicants(context: ActorContext, companyId: string) {
  const applicants = [];
  for (const id of await listJobIdsWithApplications(context.db, companyId)) {
    applicants.push(
      ...(await listAllPages(context, (_, page) => listApplicants(context, { ...page, id }))),
    );
  }
  return applicants;
}

async function exportCallSheets(context: ActorContext, companyId: string) {
  const callSheets = [];
  for (const { shootId, date } of await listSentCallSheetDays(context.db, companyId)) {
    callSheets.push(await getCallSheet(context, { id: shootId, date }));
  }
  return callSheets;
}

export async function exportProductionData(context: ActorContext) {
  const company = await getCompany(context);
  return {
    company,
    colleagues: await listColleagues(context),
    shoots: await listAllPages(context, listShoots),
    sentCallSheets: await exportCallSheets(context, company.id),
    applicants: await exportApplicants(context, company.id),
    crewList: await listAllPages(context, listCrewList),
  };
}
