import { IconPencil } from "@tabler/icons-react";
import { createFileRoute } from "@tanstack/react-router";

import { CrewPencilCard } from "@/components/pencils/crew-pencil-card";
import { PencilCardsSkeleton } from "@/components/pencils/pencil-cards-skeleton";
import { BackLink } from "@/components/ui/back-link";
import { ButtonLink } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { ExpandableList } from "@/components/ui/expandable-list";
import { PageHeader } from "@/components/ui/page-header";
import { PagedList } from "@/components/ui/paged-list";
import { CREW_JOB_LABELS } from "@dailies/client/jobs/crew-jobs";
import { NO_OPEN_PENCILS, PENCIL_LABELS } from "@dailies/client/pencils/labels";
import { getOpenPencilsQuery, useOpenPencils } from "@dailies/client/pencils/open-pencils";
import { SCREEN_TITLES } from "@dailies/client/screen-titles";

const INITIAL_CARD_COUNT = 20;

export const Route = createFileRoute("/_app/pencils/")({
  staticData: { role: "crew" },
  loader: ({ context: { client } }) => {
    void client.queryClient.prefetchInfiniteQuery(getOpenPencilsQuery(client));
  },
  component: OpenPencilsPage,
});

function OpenPencilsPage() {
  const list = useOpenPencils();
  const emptyAction = <ButtonLink to="/home">{CREW_JOB_LABELS.seeMatching}</ButtonLink>;
  return (
    <div className="mx-auto max-w-4xl">
      <PageHeader
        title={PENCIL_LABELS.openPencils}
        eyebrow={<BackLink to="/home">{SCREEN_TITLES.home}</BackLink>}
      />
      <PagedList
        list={list}
        skeleton={<PencilCardsSkeleton />}
        empty={<EmptyState icon={IconPencil} action={emptyAction} {...NO_OPEN_PENCILS} />}
      >
        {(pencils) => (
          <div className="grid grid-cols-1 gap-2.5 md:grid-cols-2 [&>button]:col-span-full">
            <ExpandableList items={pencils} initialCount={INITIAL_CARD_COUNT}>
              {(pencil) => <CrewPencilCard key={pencil.id} pencil={pencil} />}
            </ExpandableList>
          </div>
        )}
      </PagedList>
    </div>
  );
}
