import { listPayableHolds, useOpenJobPencils } from "../pencils/open-pencils";

/** Returns the step that pays for a job's holds, or null if it has none. */
export function useHoldPrompt(jobId: string) {
  const holds = listPayableHolds(useOpenJobPencils(jobId).items);
  const [hold] = holds;
  if (!hold) return null;
  if (holds.length === 1) {
    return {
      text: `${hold.crew.displayName} accepted your pencil. Pay to book them.`,
      label: "Review and pay",
      path: `/pencils/${hold.id}/pay`,
    };
  }
  return {
    text: `${holds.length} pencils have been accepted. Pay to book the crew you want.`,
    label: "Choose who to book",
    path: `/jobs/${jobId}?tab=pencils`,
  };
}
