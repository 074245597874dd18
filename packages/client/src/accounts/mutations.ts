import { useMutation } from "@tanstack/react-query";

import type { UserRole } from "@dailies/rules/accounts";

import { useClient } from "../context";
import { readData } from "../http/read-data";

export function useChooseRole() {
  const { http } = useClient();
  return useMutation({
    mutationFn: (role: UserRole) => readData(http.PATCH("/me", { body: { role } })),
  });
}
