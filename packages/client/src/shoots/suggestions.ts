import { useState } from "react";

import { useClient } from "../context";
import { countActiveFilters, type CrewFilters } from "../crew/filters";
import { NO_FILTERED_CREW, NO_SUGGESTED_CREW } from "../crew/labels";
import { getSuggestedCrewQuery } from "../crew/queries";
import { findJobStatusNote } from "../jobs/details";
import { usePagedList } from "../paging";
import { useNow, useToday } from "../time/hooks";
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
    const draft = offers.findDraft(role.id, crew.userId);
    const isChosen = draft !== undefined;
    // Someone who can fill open dates is offered those. Anyone else is offered as a backup.
    const openDates = offerDates.filter((date) => openCounts.has(date));
    const dates = openDates.length > 0 ? openDates : offerDates;
    return {
      crew,
      tag: getCandidateTag(crew.userId, role, grid.rows),
      isChosen,
      canToggle: isChosen || (role.status === "open" && dates.length > 0),
      toggleLabel: `Choose ${crew.displayName}`,
      toggleChosen: () =>
        draft
          ? offers.removeDraft(draft)
          : offers.setDrafts([...offers.drafts, { jobId: role.id, crew, dates, kitIndexes: [] }]),
    };
  }

  return {
    list: { ...list, items: candidates.map(toSuggestion) },
    filters,
    setFilters,
    isFiltered,
    notice: findJobStatusNote(role, useToday()),
    emptyText: isFiltered ? NO_FILTERED_CREW : NO_SUGGESTED_CREW,
  };
}

export type Suggestion = ReturnType<typeof useRoleSuggestions>["list"]["items"][number];
