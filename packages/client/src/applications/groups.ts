import type { Applicant } from "@dailies/api/types.gen";
import { ACTIVE_APPLICATION_STATUSES } from "@dailies/rules/applications";

function isApplicantActive({ status }: Pick<Applicant, "status">): boolean {
  return ACTIVE_APPLICATION_STATUSES.includes(status);
}

/** The server lists every active applicant first, so `active` is complete once `closed` has any. */
export function groupApplicants<Item extends Pick<Applicant, "status">>(
  applicants: readonly Item[],
) {
  return {
    active: applicants.filter(isApplicantActive),
    closed: applicants.filter((applicant) => !isApplicantActive(applicant)),
  };
}
