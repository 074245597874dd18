import { useMutation } from "@tanstack/react-query";

import { LIMITS } from "@dailies/rules/limits";
import { formatCount } from "@dailies/rules/text";

import type { Client } from "../client";
import { useClient } from "../context";
import { readData } from "../http/read-data";
import { canOfferPencil } from "../pencils/actions";
import { useToday } from "../time/hooks";
import { chooseBestMatches, listCandidates } from "./candidates";
import type { DraftOffers } from "./draft-offers";
import { countOpenPlaces, type Grid, type GridRow } from "./grid";

/** Allows for suggested crew who have declined, or who are not free on every date. */
const SPARE_CANDIDATE_COUNT = 20;

/** Roles of one grade draw on the same people, so each needs enough candidates for them all. */
function getCandidateLimit(rows: readonly GridRow[], grade: string): number {
  const placeCount = rows
    .filter(({ role }) => role.grade === grade)
    .reduce((sum, { role }) => sum + role.places, 0);
  return Math.min(placeCount + SPARE_CANDIDATE_COUNT, LIMITS.pageSize);
}

/** Loads the candidates of each of `rows` that has an open place. */
export function loadRoleCandidates({ http, clock }: Client, rows: readonly GridRow[]) {
  async function loadCandidates(row: GridRow) {
    const { role } = row;
    if (countOpenPlaces(row) === 0) return { role, candidates: [] };
    const query = { grade: role.grade, limit: getCandidateLimit(rows, role.grade) };
    const params = { path: { id: role.id }, query };
    const { items } = await readData(http.GET("/jobs/{id}/suggested-crew", { params }));
    return { role, candidates: listCandidates(role, items, clock.now()) };
  }
  return Promise.all(rows.map(loadCandidates));
}

export function useBestMatches(grid: Grid, { drafts, setDrafts }: DraftOffers) {
  const client = useClient();
  const today = useToday();

  const choose = useMutation({
    mutationFn: () => loadRoleCandidates(client, grid.rows),
    meta: { skipsRefresh: true },
    onSuccess: (roles) => setDrafts(chooseBestMatches(roles, drafts).slice(0, LIMITS.pageSize)),
  });
  const openCount = grid.placeStates.filter((state) => state === "open").length;
  const openPlaces = formatCount(openCount, "place");

  return {
    choose,
    isAvailable: grid.rows.some(
      (row) => countOpenPlaces(row) > 0 && canOfferPencil(row.role, today),
    ),
    isNextStep: grid.holdCount === 0 && drafts.length === 0,
    prompt: choose.isSuccess
      ? `${openPlaces} still open. Open a role to choose from other grades, or crew free for part of it.`
      : `${openPlaces} open. Nothing is sent until you have checked the choices.`,
  };
}
