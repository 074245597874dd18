import { useMutation } from "@tanstack/react-query";

import { useClient } from "../context";

export function useRemoveColleague(userId: string) {
  const { http } = useClient();
  return useMutation({
    mutationFn: () => http.DELETE("/colleagues/{userId}", { params: { path: { userId } } }),
  });
}

export function useLeaveCompany() {
  const { http } = useClient();
  return useMutation({ mutationFn: () => http.POST("/company/leave") });
}

export function useRevokeInvitation(id: string) {
  const { http } = useClient();
  return useMutation({
    mutationFn: () => http.DELETE("/colleagues/invitations/{id}", { params: { path: { id } } }),
  });
}

export function useDeclineInvitation(id: string) {
  const { http } = useClient();
  return useMutation({
    mutationFn: () => http.POST("/invitations/{id}/decline", { params: { path: { id } } }),
  });
}
