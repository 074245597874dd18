import { useQuery } from "@tanstack/react-query";

import type { Invitation } from "@dailies/api/types.gen";

import type { Client } from "../client";
import { useClient } from "../context";

export function getColleaguesQuery({ api }: Client) {
  return api.queryOptions("get", "/colleagues");
}

export function getOwnInvitationsQuery({ api }: Client) {
  return api.queryOptions("get", "/invitations");
}

/** Returns the invitations to the signed-in address, or an empty list until they have loaded. */
export function useOwnInvitations(): Invitation[] {
  return useQuery(getOwnInvitationsQuery(useClient())).data?.items ?? [];
}
