import { useMutation } from "@tanstack/react-query";

import type { Application, Job } from "@dailies/api/types.gen";

import { useClient } from "../context";

/** Returns true while `application` can be withdrawn, declined or answered with a pencil. */
export function isApplicationPending(job: Job, application: Pick<Application, "status">): boolean {
  return job.status === "open" && application.status === "applied";
}

export function useWithdrawApplication(id: string) {
  const { http } = useClient();
  return useMutation({
    mutationFn: () => http.POST("/applications/{id}/withdraw", { params: { path: { id } } }),
  });
}

export function useDeclineApplication(id: string) {
  const { http } = useClient();
  return useMutation({
    mutationFn: () => http.POST("/applications/{id}/decline", { params: { path: { id } } }),
  });
}
