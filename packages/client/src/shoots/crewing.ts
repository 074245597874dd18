import { useState } from "react";

import type { PencilResult, Shoot } from "@dailies/api/types.gen";
import { areDatesEqual, haveDatesPassed } from "@dailies/rules/dates";

import { useToday } from "../time/hooks";
import { useBestMatches } from "./best-matches";
import { useDraftOffers } from "./draft-offers";
import { buildGrid, type DraftOffer } from "./grid";
import { useKitEditor } from "./kit-editor";
import { useReleases } from "./releases";

/** True once the pencil for `draft` exists, which a live update can show before `send` resolves. */
function isDraftSent({ jobId, crew, dates }: DraftOffer, shoot: Shoot): boolean {
  return shoot.roles
    .flatMap((role) => role.pencils)
    .filter((pencil) => pencil.jobId === jobId && pencil.crewUserId === crew.userId)
    .some((pencil) => areDatesEqual(pencil.dates, dates));
}

/** The state of a shoot's screen: its grid, unsent offers, selected pencils and latest results. */
export function useCrewing(shoot: Shoot) {
  const [results, setResults] = useState<PencilResult[] | null>(null);
  const [selectedJobId, setSelectedJobId] = useState<string>();
  const offers = useDraftOffers(shoot, setResults);
  const unsentDrafts = offers.drafts.filter((draft) => !isDraftSent(draft, shoot));
  const grid = buildGrid(shoot, unsentDrafts);
  return {
    grid,
    selectedRow: grid.rows.find((row) => row.role.id === selectedJobId),
    setSelectedJobId,
    canAddRole: !haveDatesPassed(shoot.dates, useToday()),
    offers,
    kitEditor: useKitEditor(offers),
    bestMatches: useBestMatches(grid, offers),
    releases: useReleases(shoot.id, grid, setResults),
    results,
    dismissResults: () => setResults(null),
  };
}

export type Crewing = ReturnType<typeof useCrewing>;
