import { useSuspenseQuery } from "@tanstack/react-query";

import { EntryRow } from "@/components/calendar/entry-row";
import { UpcomingCallSheets } from "@/components/call-sheets/upcoming-call-sheets";
import { CvPrompt } from "@/components/cvs/cv-prompt";
import { ConfirmationCard } from "@/components/diary/confirmation-card";
import { JobFeed } from "@/components/jobs/job-feed";
import { PayoutPrompt } from "@/components/payouts/payout-prompt";
import { OpenPencils } from "@/components/pencils/open-pencils";
import { RatePrompt } from "@/components/profiles/rate-prompt";
import { ReviewPrompt } from "@/components/reviews/review-prompt";
import { DetailLayout, DetailSection } from "@/components/ui/detail-layout";
import { PageHeader } from "@/components/ui/page-header";
import { useClient } from "@dailies/client/context";
import { useCrewHome } from "@dailies/client/home/crew-home";
import { getProfileQuery } from "@dailies/client/profiles/queries";
import { SCREEN_TITLES } from "@dailies/client/screen-titles";

const STATUS_CLASSES = {
  free: "text-free",
  pencilled: "text-primary",
  booked: "text-booked",
  unavailable: "text-muted",
};

export function CrewHome() {
  const { dateLabel, status, nextBooking } = useCrewHome();
  const { data: profile } = useSuspenseQuery(getProfileQuery(useClient()));
  const heading = status && (
    <>
      {status.prefix} <span className={STATUS_CLASSES[status.state]}>{status.word}</span>{" "}
      {status.suffix}
    </>
  );

  return (
    <>
      <PageHeader title={SCREEN_TITLES.home} eyebrow={dateLabel} heading={heading} />
      <div className="mb-7 flex flex-col gap-2.5 empty:hidden">
        {profile && <RatePrompt profile={profile} />}
        <PayoutPrompt />
      </div>
      <DetailLayout
        summary={
          <>
            <UpcomingCallSheets />
            <OpenPencils />
            <ConfirmationCard isHiddenUnlessStale />
            {nextBooking && (
              <DetailSection title={nextBooking.heading}>
                <EntryRow entry={nextBooking.entry} />
              </DetailSection>
            )}
            <ReviewPrompt />
            <CvPrompt />
          </>
        }
      >
        {profile && <JobFeed travelRadiusMiles={profile.travelRadiusMiles} />}
      </DetailLayout>
    </>
  );
}
