import { useMutation } from "@tanstack/react-query";

import type { Pencil } from "@dailies/api/types.gen";

import { useClient } from "../context";
import { readData } from "../http/read-data";

export type NegotiationStep = "challenge" | "renewal/accept" | "renewal/decline" | "reoffer";

/** `onReplaced` receives the id of the new pencil that a re-offer creates. */
export function useNegotiationStep(
  { id }: Pencil,
  step: NegotiationStep,
  onReplaced?: (pencilId: string) => unknown,
) {
  const { http } = useClient();
  return useMutation({
    mutationFn: () => readData(http.POST(`/pencils/{id}/${step}`, { params: { path: { id } } })),
    onSuccess(result) {
      if (result.id !== id) onReplaced?.(result.id);
    },
  });
}
