import { useMutation } from "@tanstack/react-query";

import type { Pencil } from "@dailies/api/types.gen";

import { useIsCrew } from "../accounts/queries";
import { useClient } from "../context";

function usePencilTransition(id: string, transition: "accept" | "decline" | "release") {
  const { http } = useClient();
  return useMutation({
    mutationFn: () => http.POST(`/pencils/{id}/${transition}`, { params: { path: { id } } }),
  });
}

export function useAcceptPencil(pencil: Pencil) {
  return usePencilTransition(pencil.id, "accept");
}

/** Returns the user's way to end `pencil`: crew decline it, and a production releases it. */
export function useEndPencil(pencil: Pencil) {
  const isCrew = useIsCrew();
  const mutation = usePencilTransition(pencil.id, isCrew ? "decline" : "release");
  const label = isCrew ? "Decline" : "Release";
  return {
    mutation,
    label,
    confirmation: {
      title: `${label} this pencil?`,
      description: isCrew
        ? `${pencil.company.name} will be told, and would need to pencil you again to book you.`
        : `${pencil.crew.displayName} will be told that you no longer need these days.`,
      confirmLabel: `${label} pencil`,
    },
  };
}
