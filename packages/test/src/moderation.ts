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

/** Reports a job and has `staff` hide it, which cancels it and leaves its paid bookings. */
export async function hideJob(staff: TestUser, reporter: TestUser, jobId: string) {
  const report = await createReport(reporter, "job", jobId);
  await requireSuccess(staff.post(`/staff/reports/${report.id}/hide`));
}

export function suspendPerson(staff: TestUser, { userId }: TestUser) {
  return requireSuccess(
    staff.post(`/staff/people/${userId}/suspend`, { reason: SUSPENSION_REASON }),
  );
}
