import type { CrewListEntry } from "@dailies/api/types.gen";
import { getGradeName } from "@dailies/rules/roles";
import { formatCount } from "@dailies/rules/text";

import { SCREEN_TITLES } from "../screen-titles";

export const CREW_LIST_TEXT = {
  title: SCREEN_TITLES.crewList,
  description: "People you have saved, and everyone you have booked.",
  filterLabel: "Our crew list",
  availabilityLabel: "See who is free",
  removeLabel: "Remove from list",
};

export const EMPTY_CREW_LIST = {
  title: "Your crew list is empty",
  description: "Save someone from their profile. Everyone you book is added for you.",
};

export const PRIVATE_NOTE_FIELD = {
  label: "Private note",
  hint: "Only you and your colleagues see it.",
};

export function describeCrewListEntry({ isSaved, bookingCount }: CrewListEntry): string {
  if (bookingCount > 0) return `${formatCount(bookingCount, "booking")} with you`;
  return isSaved ? "Saved, not booked yet" : "Not on your crew list";
}

/** Example: "1st AC · Watford". */
export function formatGradeAndTown({ grade, town }: { grade: string; town: string }): string {
  return `${getGradeName(grade)} · ${town}`;
}

export function getRemoveEntryConfirmation({ displayName }: CrewListEntry) {
  return {
    title: `Remove ${displayName} from your crew list?`,
    description: "Your company’s note about them is deleted too.",
    confirmLabel: "Remove",
  };
}
