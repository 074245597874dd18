import { IconBookmark } from "@tabler/icons-react";
import { createFileRoute, Link } from "@tanstack/react-router";

import { Avatar } from "@/components/ui/avatar";
import { ButtonLink } from "@/components/ui/button";
import { CardList } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { PageHeader } from "@/components/ui/page-header";
import { PagedList } from "@/components/ui/paged-list";
import type { CrewListEntry } from "@dailies/api/types.gen";
import { useAccount } from "@dailies/client/accounts/queries";
import { useClient } from "@dailies/client/context";
import {
  CREW_LIST_TEXT,
  describeCrewListEntry,
  EMPTY_CREW_LIST,
  formatGradeAndTown,
} from "@dailies/client/crew-list/labels";
import { getCrewListQuery } from "@dailies/client/crew-list/queries";
import { usePagedList } from "@dailies/client/paging";
import { SCREEN_TITLES } from "@dailies/client/screen-titles";
import { formatRate } from "@dailies/rules/money";

export const Route = createFileRoute("/_app/crew-list")({
  staticData: { role: "production" },
  loader: ({ context: { client } }) => {
    void client.queryClient.prefetchInfiniteQuery(getCrewListQuery(client));
  },
  component: CrewListPage,
});

function CrewListRow({ entry }: { entry: CrewListEntry }) {
  const { userId, displayName, photoUrl, note } = entry;
  return (
    <li>
      <Link
        to="/crew/$userId"
        params={{ userId }}
        className="hover:bg-raised flex gap-3 px-4 py-3.5"
      >
        <Avatar id={userId} name={displayName} photoUrl={photoUrl} />
        <div className="min-w-0 flex-1">
          <p className="flex justify-between gap-3 text-[0.9375rem] font-semibold">
            <span className="min-w-0">{displayName}</span>
            <span className="shrink-0 tabular-nums">{formatRate(entry.dayRatePence)}</span>
          </p>
          <p className="text-muted text-[0.8125rem]">{formatGradeAndTown(entry)}</p>
          <p className="text-muted text-[0.8125rem]">{describeCrewListEntry(entry)}</p>
          {note && (
            <p className="border-primary mt-2 line-clamp-3 border-l-2 pl-3 whitespace-pre-line">
              {note}
            </p>
          )}
        </div>
      </Link>
    </li>
  );
}

function CrewListPage() {
  const list = usePagedList(getCrewListQuery(useClient()));
  const availabilityLink = (
    <ButtonLink to="/crew" search={{ isInCrewList: true }} variant="primary">
      {CREW_LIST_TEXT.availabilityLabel}
    </ButtonLink>
  );
  const searchLink = (
    <ButtonLink to="/crew" variant="primary">
      {SCREEN_TITLES.findCrew}
    </ButtonLink>
  );
  return (
    <div className="mx-auto max-w-4xl">
      <PageHeader
        title={CREW_LIST_TEXT.title}
        eyebrow={useAccount().company?.name}
        actions={list.items.length > 0 && availabilityLink}
      >
        {CREW_LIST_TEXT.description}
      </PageHeader>
      <PagedList
        list={list}
        empty={<EmptyState icon={IconBookmark} action={searchLink} {...EMPTY_CREW_LIST} />}
      >
        {(entries) => (
          <CardList>
            {entries.map((entry) => (
              <CrewListRow key={entry.userId} entry={entry} />
            ))}
          </CardList>
        )}
      </PagedList>
    </div>
  );
}
