import { IconLayoutGrid } from "@tabler/icons-react";
import { createFileRoute, Link } from "@tanstack/react-router";

import { NewShootLink } from "@/components/shoots/new-shoot-link";
import { ButtonLink } from "@/components/ui/button";
import { CardList } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { PageHeader } from "@/components/ui/page-header";
import { PagedList } from "@/components/ui/paged-list";
import { ListSkeleton } from "@/components/ui/skeleton";
import type { ShootSummary } from "@dailies/api/types.gen";
import { useAccount } from "@dailies/client/accounts/queries";
import { useClient } from "@dailies/client/context";
import { usePagedList } from "@dailies/client/paging";
import { SCREEN_TITLES } from "@dailies/client/screen-titles";
import {
  describeShoot,
  formatShootCounts,
  NO_SHOOTS,
  SHOOT_LABELS,
} from "@dailies/client/shoots/labels";
import { getShootsQuery } from "@dailies/client/shoots/queries";
import { useToday } from "@dailies/client/time/hooks";

export const Route = createFileRoute("/_app/shoots/")({
  staticData: { role: "production" },
  loader: ({ context: { client } }) => {
    void client.queryClient.prefetchInfiniteQuery(getShootsQuery(client));
  },
  component: ShootsPage,
});

function ShootRow({ shoot }: { shoot: ShootSummary }) {
  const today = useToday();
  return (
    <li className="hover:bg-raised/50 flex items-center pr-4.5 transition-colors">
      <Link
        to="/shoots/$id"
        params={{ id: shoot.id }}
        className="flex min-w-0 flex-1 flex-wrap items-center gap-x-6 gap-y-1 px-4.5 py-3.5"
      >
        <div className="min-w-0 grow basis-56">
          <p className="text-[0.9375rem] font-semibold">{shoot.name}</p>
          <p className="text-muted mt-0.5 text-[0.8125rem]">{describeShoot(shoot, today)}</p>
        </div>
        <p className="text-[0.8125rem]">{formatShootCounts(shoot)}</p>
      </Link>
      <ButtonLink to="/shoots/new" search={{ templateId: shoot.id }} size="sm">
        {SHOOT_LABELS.reuse}
      </ButtonLink>
    </li>
  );
}

function ShootsPage() {
  const { company } = useAccount();
  const list = usePagedList(getShootsQuery(useClient()));
  const newShootLink = <NewShootLink variant="primary" />;
  return (
    <>
      <PageHeader
        title={SCREEN_TITLES.shoots}
        eyebrow={company?.name}
        actions={list.items.length > 0 && newShootLink}
      />
      <PagedList
        list={list}
        skeleton={<ListSkeleton hasAvatar={false} />}
        empty={<EmptyState icon={IconLayoutGrid} action={newShootLink} {...NO_SHOOTS} />}
      >
        {(shoots) => (
          <CardList aria-label={SCREEN_TITLES.shoots}>
            {shoots.map((shoot) => (
              <ShootRow key={shoot.id} shoot={shoot} />
            ))}
          </CardList>
        )}
      </PagedList>
    </>
  );
}
