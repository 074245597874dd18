import { IconUsers } from "@tabler/icons-react";
import { createFileRoute } from "@tanstack/react-router";

import { CrewResults } from "@/components/crew/crew-results";
import { CrewSearchControls } from "@/components/crew/crew-search-controls";
import { PostJobLink } from "@/components/jobs/post-job-link";
import { EmptyState } from "@/components/ui/empty-state";
import { PageHeader } from "@/components/ui/page-header";
import { COMMON_LABELS } from "@dailies/client/common-labels";
import { type CrewSearchFilters, parseCrewSearchFilters } from "@dailies/client/crew/filters";
import { NO_CREW } from "@dailies/client/crew/labels";
import { getCrewSearchQuery } from "@dailies/client/crew/queries";
import { useCrewSearch } from "@dailies/client/crew/search";
import { SCREEN_TITLES } from "@dailies/client/screen-titles";

export const Route = createFileRoute("/_app/crew/")({
  staticData: { role: "production" },
  validateSearch: (search): CrewSearchFilters => parseCrewSearchFilters(search),
  // The router passes unknown search parameters through, and they must not reach the API.
  loaderDeps: ({ search }) => parseCrewSearchFilters(search),
  loader: ({ context: { client }, deps: filters }) => {
    void client.queryClient.prefetchInfiniteQuery(getCrewSearchQuery(client, filters));
  },
  component: CrewSearchPage,
});

function CrewSearchPage() {
  const filters = Route.useLoaderDeps();
  const navigate = Route.useNavigate();
  const { list, postcodeError } = useCrewSearch(filters);
  const setFilters = (search: CrewSearchFilters) =>
    navigate({ search, replace: true, resetScroll: false });

  return (
    <>
      <PageHeader title={SCREEN_TITLES.findCrew} eyebrow={COMMON_LABELS.search} />
      <CrewSearchControls filters={filters} onChange={setFilters} postcodeError={postcodeError} />

      <CrewResults
        list={list}
        filters={filters}
        onChange={setFilters}
        empty={<EmptyState icon={IconUsers} action={<PostJobLink />} {...NO_CREW} />}
      />
    </>
  );
}
