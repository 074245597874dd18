import type { ReportSubjectType } from "@dailies/rules/reports";

import { requireSuccess } from "./fixtures";
import type { TestUser } from "./server";

export const SUSPENSION_REASON = "Abusive messages.";

export function createReport(
  reporter: TestUser,
  subjectType: ReportSubjectType,
  subjectId: string,
  details = "",
) {
  return requireSuccess(
    reporter.post("/reports", { subjectType, subjectId, reason: "abuse", details }),
  );
}

export function suspendPerson(staff: TestUser, { userId }: TestUser) {
  return requireSuccess(
    staff.post(`/staff/people/${userId}/suspend`, { reason: SUSPENSION_REASON }),
  );
}
