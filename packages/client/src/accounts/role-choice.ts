import { useMutation } from "@tanstack/react-query";
import { useState } from "react";

import type { UserRole } from "@dailies/rules/accounts";

import { useClient } from "../context";

/** Once the role is saved, each app's navigation guard opens the matching setup screen. */
export function useRoleChoice() {
  const { http } = useClient();
  const [role, selectRole] = useState<UserRole | null>(null);
  const mutation = useMutation({
    mutationFn: (chosenRole: UserRole) => http.PATCH("/me", { body: { role: chosenRole } }),
  });
  return {
    role,
    selectRole,
    isSaving: mutation.isPending,
    saveRole(): void {
      if (role !== null) mutation.mutate(role);
    },
  };
}
