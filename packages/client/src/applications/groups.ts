import type { Applicant } from "@dailies/api/types.gen";

function isApplicantActive({ status }: Pick<Applicant, "status">): boolean {
  return status === "applied" || status === "pencilled";
}

/** Splits `applicants` into `active`, which a job's `applicantCount` counts, and `closed`. */
export function groupApplicants<Item extends Pick<Applicant, "status">>(
  applicants: readonly Item[],
) {
  return {
    active: applicants.filter(isApplicantActive),
    closed: applicants.filter((applicant) => !isApplicantActive(applicant)),
  };
}
