import IconDeviceMobile from "@tabler/icons-react-native/IconDeviceMobile";
import IconLink from "@tabler/icons-react-native/IconLink";
import IconUpload from "@tabler/icons-react-native/IconUpload";
import { useQuery } from "@tanstack/react-query";
import { View } from "react-native";

import { SourceRow } from "@/components/calendar-sources/source-row";
import { FeedSection } from "@/components/diary/feed-section";
import { EmptyState } from "@/components/ui/empty-state";
import { LinkRow } from "@/components/ui/link-row";
import { QueryBoundary } from "@/components/ui/query-boundary";
import { Screen } from "@/components/ui/screen";
import { Section } from "@/components/ui/section";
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
import { SCREEN_TITLES } from "@dailies/client/screen-titles";

export default function LinkedCalendarsScreen() {
  const query = useQuery(getDiaryQuery(useClient()));
  return (
    <Screen
      eyebrow={SCREEN_TITLES.calendar}
      title={DIARY_LABELS.linkedCalendars}
      subtitle={SOURCES_DESCRIPTION}
    >
      <QueryBoundary query={query}>
        {({ sources, feedUrl }) => (
          <>
            <View className="gap-2.5">
              <LinkRow
                icon={IconDeviceMobile}
                href="/diary/phone-calendars"
                title="Choose phone calendars"
              />
              <LinkRow icon={IconLink} href="/diary/subscribe" title={SUBSCRIPTION_TEXT.title} />
              <LinkRow icon={IconUpload} href="/diary/import" title={IMPORT_TEXT.title} />
            </View>
            <Section title={SOURCES_TITLE}>
              {sources.map((source) => (
                <SourceRow key={source.id} source={source} />
              ))}
              {sources.length === 0 && <EmptyState icon={IconLink} {...NO_SOURCES} />}
            </Section>
            <FeedSection feedUrl={feedUrl} />
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
