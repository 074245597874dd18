import { useEffect, useRef } from "react";

import { useClient } from "../context";

/** Discards cached responses, offline copies included, when the account leaves the company `companyId`. */
export function useCompanyCacheReset(companyId: string | undefined): void {
  const { queryClient } = useClient();
  const previousCompanyId = useRef(companyId);
  useEffect(() => {
    const hasLeft =
      previousCompanyId.current !== undefined && previousCompanyId.current !== companyId;
    previousCompanyId.current = companyId;
    if (hasLeft) {
      void queryClient.resetQueries({ predicate: ({ queryKey }) => queryKey[1] !== "/me" });
    }
  }, [companyId, queryClient]);
}
