import { useMutation } from "@tanstack/react-query";

import type { BadgeType } from "@dailies/rules/badges";

import { useClient } from "../context";

export function useRemoveBadge(type: BadgeType) {
  const { http } = useClient();
  return useMutation({
    mutationFn: () => http.DELETE("/badges/{type}", { params: { path: { type } } }),
  });
}

export function useApproveBadge(id: string, onSuccess: () => void) {
  const { http } = useClient();
  return useMutation({
    mutationFn: () => http.POST("/staff/badges/{id}/approve", { params: { path: { id } } }),
    onSuccess,
  });
}
