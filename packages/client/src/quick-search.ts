import { keepPreviousData, useQuery } from "@tanstack/react-query";

import { useAccount } from "./accounts/queries";
import { useClient } from "./context";
import { getErrorMessage } from "./http/api-error";
import { useDebouncedValue } from "./use-debounced-value";

const RESULT_COUNT = 5;

/** Finds the user's jobs by title and, for a production, crew by name or role. */
export function useQuickSearch(query: string) {
  const { api } = useClient();
  const isProduction = useAccount().role === "production";
  const debouncedQuery = useDebouncedValue(query);
  const isTyping = debouncedQuery !== query;

  const jobsQuery = useQuery(
    api.queryOptions(
      "get",
      isProduction ? "/jobs" : "/feed",
      { params: { query: { query: debouncedQuery, limit: RESULT_COUNT } } },
      { placeholderData: keepPreviousData },
    ),
  );
  const crewQuery = useQuery(
    api.queryOptions(
      "get",
      "/crew",
      { params: { query: { query, limit: RESULT_COUNT } } },
      { enabled: isProduction && query !== "" && !isTyping },
    ),
  );

  function getEmptyText(): string {
    if (isTyping || jobsQuery.isLoading || crewQuery.isLoading) return "Searching…";
    const error = jobsQuery.error ?? crewQuery.error;
    return error ? getErrorMessage(error) : "Nothing matches. Try another word.";
  }

  // The previous query's results stay while they match, so that the list does not flicker.
  const jobs = (jobsQuery.data?.items ?? []).filter((job) =>
    job.title.toLowerCase().includes(query.toLowerCase()),
  );
  return {
    jobs,
    crew: crewQuery.data?.items ?? [],
    emptyText: getEmptyText(),
  };
}
