import { useState } from "react";

import { useClient } from "../context";
import { countActiveFilters, type CrewFilters } from "../crew/filters";
import { NO_FILTERED_CREW, NO_SUGGESTED_CREW } from "../crew/labels";
import { getSuggestedCrewQuery } from "../crew/queries";
import { usePagedList } from "../paging";
import { useNow } from "../time/hooks";
import { type Candidate, getCandidateTag, listCandidates } from "./candidates";
import type { Crewing } from "./crewing";
import type { GridRow } from "./grid";

/** Lists the candidates for one role, each with the control that adds them to the draft offers. */
export function useRoleSuggestions({ role, openCounts }: GridRow, { grid, offers }: Crewing) {
  const [filters, setFilters] = useState<CrewFilters>({});
  const list = usePagedList(getSuggestedCrewQuery(useClient(), role.id, filters));
  const isFiltered = countActiveFilters(filters) > 0;
  const previousCrew = isFiltered ? [] : role.previousCrew;
  const candidates = listCandidates({ ...role, previousCrew }, list.items, useNow());

  function toSuggestion({ crew, offerDates }: Candidate) {
    const isChosen = offers.drafts.some(
      (draft) => draft.jobId === role.id && draft.crew.userId === crew.userId,
    );
    // Someone who can fill open dates is offered those. Anyone else is offered as a backup.
    const openDates = offerDates.filter((date) => openCounts.has(date));
    const dates = openDates.length > 0 ? openDates : offerDates;
    return {
      crew,
      tag: getCandidateTag(crew.userId, role, grid.rows),
      isChosen,
      canToggle: isChosen || dates.length > 0,
      toggleLabel: `Choose ${crew.displayName}`,
      toggleChosen: () =>
        isChosen
          ? offers.removeDraft(role.id, crew.userId)
          : offers.setDrafts([...offers.drafts, { jobId: role.id, crew, dates }]),
    };
  }

  return {
    list: { ...list, items: candidates.map(toSuggestion) },
    filters,
    setFilters,
    emptyText: isFiltered ? NO_FILTERED_CREW : NO_SUGGESTED_CREW,
  };
}

export type Suggestion = ReturnType<typeof useRoleSuggestions>["list"]["items"][number];
