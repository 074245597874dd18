import type { Review } from "@dailies/api/types.gen";

import { useAccount, useIsCrew } from "../accounts/queries";
import { getBlockConfirmation } from "../blocks/labels";
import { useBlock } from "../blocks/mutations";
import type { ReportSubject } from "./labels";

export interface SafetyTarget {
  /** A company when the user is crew, and a crew member when the user is a production. */
  counterpart: { id: string; name: string; isDeleted?: boolean };
  /** When set, the report is of this job instead of `counterpart`. */
  jobId?: string;
}

export function useSafetyActions({ counterpart, jobId }: SafetyTarget, onBlocked: () => unknown) {
  const isCrew = useIsCrew();
  const subject: ReportSubject = jobId
    ? { subjectType: "job", subjectId: jobId }
    : { subjectType: isCrew ? "production" : "crew", subjectId: counterpart.id };
  return {
    subject,
    block: useBlock(counterpart.id, onBlocked),
    blockLabel: isCrew ? "Block production" : "Block person",
    confirmation: getBlockConfirmation(counterpart.name, isCrew),
  };
}

export function useCanReportReview({ author, isHidden }: Review): boolean {
  const { id, company, isSuspended } = useAccount();
  const isOwnReview = author?.id === (company?.id ?? id);
  return !isOwnReview && !isHidden && !isSuspended;
}
