import { useMutation } from "@tanstack/react-query";

import type { ShootRole } from "@dailies/api/types.gen";
import { LIMITS } from "@dailies/rules/limits";
import { getGradeName } from "@dailies/rules/roles";
import { formatCount, formatList } from "@dailies/rules/text";

import { useClient } from "../context";
import { getSuggestedCrewQuery } from "../crew/queries";
import { chooseBestMatches, listCandidates } from "./candidates";
import type { DraftOffers } from "./draft-offers";
import { countOpenPlaces, type Grid } from "./grid";

export function useBestMatches(grid: Grid, { drafts, setDrafts }: DraftOffers) {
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
