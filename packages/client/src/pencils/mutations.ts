import { useMutation } from "@tanstack/react-query";

import type { Pencil } from "@dailies/api/types.gen";

import { useIsCrew } from "../accounts/queries";
import { useClient } from "../context";

function usePencilTransition(
  id: string,
  transition: "accept" | "decline" | "release",
  onSuccess?: () => void,
) {
  const { http } = useClient();
  return useMutation({
    mutationFn: () => http.POST(`/pencils/{id}/${transition}`, { params: { path: { id } } }),
    onSuccess,
  });
}

/** A held pencil can leave the visible part of a list, so `onSuccess` receives a confirmation. */
export function useAcceptPencil(pencil: Pencil, onSuccess: (message: string) => void) {
  return usePencilTransition(pencil.id, "accept", () =>
    onSuccess(`You’re holding these days for ${pencil.company.name}`),
  );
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
