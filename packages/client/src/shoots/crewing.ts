import { useMutation } from "@tanstack/react-query";
import { useState } from "react";

import type { PencilResult, Shoot, ShootRole } from "@dailies/api/types.gen";
import { sortUniqueDates } from "@dailies/rules/dates";
import { LIMITS } from "@dailies/rules/limits";
import type { ExpiryHours } from "@dailies/rules/pencils";
import { getGradeName } from "@dailies/rules/roles";
import { formatCount, formatList } from "@dailies/rules/text";

import { useClient } from "../context";
import { getSuggestedCrewQuery } from "../crew/queries";
import { readData } from "../http/read-data";
import { describeOfferExpiry } from "../pencils/offer-terms";
import { useNow } from "../time/hooks";
import { chooseBestMatches, listCandidates } from "./candidates";
import { buildGrid, countOpenPlaces, type DraftOffer, type Grid } from "./grid";

type ShowResults = (results: PencilResult[]) => void;

function useDraftOffers(shoot: Shoot, showResults: ShowResults) {
  const { http } = useClient();
  const now = useNow();
  const [storedDrafts, setDrafts] = useState<DraftOffer[]>([]);
  const [expiresInHours, setExpiresInHours] = useState<ExpiryHours>(48);
  // A colleague can cancel a role while its draft is on screen.
  const drafts = storedDrafts.filter(({ jobId }) => shoot.roles.some(({ id }) => id === jobId));
  const offers = drafts.map(({ jobId, crew, dates }) => ({
    jobId,
    crewUserId: crew.userId,
    dates,
  }));
  const dates = sortUniqueDates(drafts.flatMap((draft) => draft.dates));

  const send = useMutation({
    mutationFn: () =>
      readData(
        http.POST("/shoots/{id}/pencils", {
          params: { path: { id: shoot.id } },
          body: { offers, expiresInHours },
        }),
      ),
    onSuccess({ results }) {
      setDrafts([]);
      showResults(results);
    },
  });

  return {
    drafts,
    setDrafts,
    removeDraft: (jobId: string, userId: string) =>
      setDrafts(drafts.filter((draft) => draft.jobId !== jobId || draft.crew.userId !== userId)),
    expiresInHours,
    setExpiresInHours,
    expiryHint:
      dates.length > 0
        ? describeOfferExpiry({ dates, callTime: shoot.callTime, expiresInHours }, now)
        : "",
    send,
    sendLabel: `Send ${formatCount(drafts.length, "pencil")}`,
  };
}

function useBestMatches(grid: Grid, { drafts, setDrafts }: ReturnType<typeof useDraftOffers>) {
  const client = useClient();
  const openRoles = grid.rows.filter((row) => countOpenPlaces(row) > 0).map((row) => row.role);

  async function loadCandidates(role: ShootRole) {
    if (!openRoles.includes(role)) return { role, candidates: [] };
    const query = getSuggestedCrewQuery(client, role.id, { grade: role.grade });
    const { pages } = await client.queryClient.fetchInfiniteQuery(query);
    const suggestedCrew = pages.flatMap((page) => page.items);
    return { role, candidates: listCandidates(role, suggestedCrew, client.clock.now()) };
  }

  const choose = useMutation({
    mutationFn: () => Promise.all(grid.rows.map((row) => loadCandidates(row.role))),
    meta: { skipsRefresh: true },
    onSuccess: (roles) => setDrafts(chooseBestMatches(roles, drafts).slice(0, LIMITS.pageSize)),
  });
  const openCount = grid.placeStates.filter((state) => state === "open").length;
  const openGrades = formatList(openRoles.map((role) => getGradeName(role.grade)));

  return {
    choose,
    isAvailable: openRoles.length > 0,
    isNextStep: grid.holdCount === 0 && drafts.length === 0,
    prompt: choose.isSuccess
      ? `Still open: ${openGrades}. Open a role to choose from other grades, or crew free for part of it.`
      : `${formatCount(openCount, "place")} open. Nothing is sent until you have checked the choices.`,
  };
}

function useReleases(shootId: string, { openPencils }: Grid, showResults: ShowResults) {
  const { http } = useClient();
  const [storedIds, setPencilIds] = useState<string[]>([]);
  const openIds = openPencils.map((pencil) => pencil.id);
  const pencilIds = openIds.filter((id) => storedIds.includes(id));
  const label = `Release ${formatCount(pencilIds.length, "pencil")}`;

  const send = useMutation({
    mutationFn: () =>
      readData(
        http.POST("/shoots/{id}/pencils/release", {
          params: { path: { id: shootId } },
          body: { pencilIds },
        }),
      ),
    onSuccess({ results }) {
      setPencilIds([]);
      showResults(results);
    },
  });

  return {
    pencilIds,
    setSelected: (id: string, isSelected: boolean) =>
      setPencilIds(isSelected ? [...pencilIds, id] : pencilIds.filter((other) => other !== id)),
    isAllSelected: pencilIds.length > 0 && pencilIds.length === openIds.length,
    setAllSelected: (isSelected: boolean) => setPencilIds(isSelected ? openIds : []),
    send,
    label,
    confirmation: {
      title: `${label}?`,
      description: "Each person will be told that you no longer need these days.",
      confirmLabel: "Release",
    },
  };
}

/** True once the pencil for `draft` exists, which a live update can show before `send` resolves. */
function isDraftSent({ jobId, crew, dates }: DraftOffer, shoot: Shoot): boolean {
  return shoot.roles
    .flatMap((role) => role.pencils)
    .filter((pencil) => pencil.jobId === jobId && pencil.crewUserId === crew.userId)
    .some((pencil) => pencil.dates.join() === dates.join());
}

/** The state of a shoot's screen: its grid, unsent offers, selected pencils and latest results. */
export function useCrewing(shoot: Shoot) {
  const [results, setResults] = useState<PencilResult[] | null>(null);
  const offers = useDraftOffers(shoot, setResults);
  const unsentDrafts = offers.drafts.filter((draft) => !isDraftSent(draft, shoot));
  const grid = buildGrid(shoot, unsentDrafts);
  return {
    grid,
    offers,
    bestMatches: useBestMatches(grid, offers),
    releases: useReleases(shoot.id, grid, setResults),
    results,
    dismissResults: () => setResults(null),
  };
}

export type Crewing = ReturnType<typeof useCrewing>;
