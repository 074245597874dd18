import { IconLink, IconUpload } from "@tabler/icons-react";
import { useSuspenseQuery } from "@tanstack/react-query";
import { createFileRoute } from "@tanstack/react-router";

import { SourceRow } from "@/components/calendar-sources/source-row";
import { DiaryPage } from "@/components/diary/diary-page";
import { FeedSection } from "@/components/diary/feed-section";
import { NarrowPageSkeleton } from "@/components/shell/narrow-page-skeleton";
import { ButtonLink } from "@/components/ui/button";
import { DetailSection } from "@/components/ui/detail-layout";
import { EmptyState } from "@/components/ui/empty-state";
import { ListSkeleton } from "@/components/ui/skeleton";
import {
  IMPORT_TEXT,
  NO_SOURCES,
  SOURCES_DESCRIPTION,
  SOURCES_TITLE,
  SUBSCRIPTION_TEXT,
} from "@dailies/client/calendar-sources/labels";
import { useClient } from "@dailies/client/context";
import { DIARY_LABELS } from "@dailies/client/diary/labels";
import { getDiaryQuery } from "@dailies/client/diary/queries";

export const Route = createFileRoute("/_app/diary/calendars")({
  staticData: { role: "crew" },
  loader: ({ context: { client } }) => client.queryClient.ensureQueryData(getDiaryQuery(client)),
  pendingComponent: () => (
    <NarrowPageSkeleton>
      <ListSkeleton hasAvatar={false} />
    </NarrowPageSkeleton>
  ),
  component: LinkedCalendarsPage,
});

function LinkedCalendarsPage() {
  const { sources, feedUrl } = useSuspenseQuery(getDiaryQuery(useClient())).data;
  return (
    <DiaryPage title={DIARY_LABELS.linkedCalendars} description={SOURCES_DESCRIPTION}>
      <div className="flex flex-wrap gap-2 max-sm:*:grow">
        <ButtonLink variant="primary" icon={IconLink} to="/diary/subscribe">
          {SUBSCRIPTION_TEXT.title}
        </ButtonLink>
        <ButtonLink icon={IconUpload} to="/diary/import">
          {IMPORT_TEXT.title}
        </ButtonLink>
      </div>
      <DetailSection title={SOURCES_TITLE}>
        {sources.map((source) => (
          <SourceRow key={source.id} source={source} />
        ))}
        {sources.length === 0 && <EmptyState icon={IconLink} {...NO_SOURCES} />}
      </DetailSection>
      <FeedSection feedUrl={feedUrl} />
    </DiaryPage>
  );
}
