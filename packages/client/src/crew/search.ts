import { useClient } from "../context";
import { ApiError } from "../http/api-error";
import { usePagedList } from "../paging";
import type { CrewSearchFilters } from "./filters";
import { getCrewSearchQuery } from "./queries";

/** A postcode that the server refuses belongs beside its field, and leaves the list empty. */
export function useCrewSearch(filters: CrewSearchFilters) {
  const list = usePagedList(getCrewSearchQuery(useClient(), filters));
  const postcodeError = list.error instanceof ApiError ? list.error.fields.postcode : undefined;
  return { list: postcodeError === undefined ? list : { ...list, error: null }, postcodeError };
}
