import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";

import { EntryRow } from "@/components/calendar/entry-row";
import { UpcomingCallSheets } from "@/components/call-sheets/upcoming-call-sheets";
import { JobFeed } from "@/components/jobs/job-feed";
import { NotificationsButton } from "@/components/notifications/notifications-button";
import { PayoutPrompt } from "@/components/payouts/payout-prompt";
import { OpenPencils } from "@/components/pencils/open-pencils";
import { RatePrompt } from "@/components/profiles/rate-prompt";
import { QueryScreen } from "@/components/ui/query-boundary";
import { Section } from "@/components/ui/section";
import { SkeletonRows } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import type { Profile } from "@dailies/api/types.gen";
import { useClient } from "@dailies/client/context";
import { useCrewHome } from "@dailies/client/home/crew-home";
import { prefetchCrewHome } from "@dailies/client/home/queries";
import { getProfileQuery } from "@dailies/client/profiles/queries";
import { SCREEN_TITLES } from "@dailies/client/screen-titles";
import { useToday } from "@dailies/client/time/hooks";
import { formatLongDay } from "@dailies/rules/date-format";

import { CrewPrompt } from "./crew-prompt";

const STATUS_CLASSES = {
  free: "text-free",
  pencilled: "text-primary",
  booked: "text-booked",
  unavailable: "text-muted",
};

function CrewHomeSections({ profile }: { profile: Profile }) {
  const { dateLabel, status, nextBooking } = useCrewHome();
  const title = status && (
    <>
      {status.prefix}{" "}
      <Text variant="title" className={STATUS_CLASSES[status.state]}>
        {status.word}
      </Text>{" "}
      {status.suffix}
    </>
  );

  return (
    <JobFeed
      travelRadiusMiles={profile.travelRadiusMiles}
      eyebrow={dateLabel}
      title={title ?? SCREEN_TITLES.home}
      action={<NotificationsButton />}
      prompt={<CrewPrompt />}
    >
      <RatePrompt profile={profile} />
      <PayoutPrompt />
      <UpcomingCallSheets />
      <OpenPencils />
      {nextBooking && (
        <Section title={nextBooking.heading}>
          <EntryRow entry={nextBooking.entry} />
        </Section>
      )}
    </JobFeed>
  );
}

export function CrewHome() {
  const client = useClient();
  useEffect(() => prefetchCrewHome(client), [client]);
  const profileQuery = useQuery(getProfileQuery(client));
  const dateLabel = formatLongDay(useToday());
  const skeleton = (
    <>
      <SkeletonRows rowCount={2} hasAvatar />
      <SkeletonRows />
    </>
  );
  return (
    <QueryScreen
      query={profileQuery}
      eyebrow={dateLabel}
      title={SCREEN_TITLES.home}
      skeleton={skeleton}
    >
      {(profile) => profile && <CrewHomeSections profile={profile} />}
    </QueryScreen>
  );
}
