import { LIMITS } from "@dailies/rules/limits";
import { DEPARTMENTS } from "@dailies/rules/roles";
import { createCertificate, uploadBadge } from "@dailies/test/badges";
import { requireSuccess } from "@dailies/test/fixtures";
import { createReport } from "@dailies/test/moderation";
import type { TestUser } from "@dailies/test/server";

import type { Records } from "./records";
import { TODAY } from "./sizes";
import type { Seed } from "./users";

/** Fills the staff console with rate minimums, and with a badge and a report for each applicant. */
export async function createStaffRows(seed: Seed, { job }: Records, applicants: TestUser[]) {
  const { size, staff } = seed;
  const rows = DEPARTMENTS.flatMap((department) =>
    department.grades.map((grade) => ({
      department: department.id,
      grade: grade.id,
      minDayRatePence: 300_00,
      effectiveFrom: TODAY,
    })),
  ).slice(0, size.rowCount);
  await requireSuccess(staff.post("/staff/rate-minimums/import", { rows }));

  const document = await createCertificate();
  for (const applicant of applicants) {
    await requireSuccess(uploadBadge(applicant, { document }));
    await createReport(applicant, "job", job.id, size.buildText(LIMITS.noteLength));
  }
}
