import { useSuspenseQuery } from "@tanstack/react-query";
import { createFileRoute } from "@tanstack/react-router";

import { BadgesSection } from "@/components/badges/profile-badges";
import { CrewListSection } from "@/components/crew-list/crew-list-section";
import { ProfileHeader } from "@/components/crew/profile-header";
import {
  AvailabilitySection,
  ContactSection,
  DetailsSection,
  KitSection,
  ShowreelSection,
} from "@/components/crew/profile-sections";
import { ProfileSkeleton } from "@/components/crew/profile-skeleton";
import { CvSections } from "@/components/cvs/cv-sections";
import { PreviewNotice } from "@/components/cvs/preview-notice";
import { SafetyActions } from "@/components/reports/safety-actions";
import { CrewReviews } from "@/components/reviews/crew-reviews";
import { loadRole } from "@/lib/session-hint";
import { useAccount } from "@dailies/client/accounts/queries";
import { useClient } from "@dailies/client/context";
import { getCrewListEntryQuery } from "@dailies/client/crew-list/queries";
import { getCrewProfileQuery } from "@dailies/client/crew/queries";
import { getCrewReviewsQuery } from "@dailies/client/reviews/queries";
import { parseTextParam } from "@dailies/client/url-params";

export const Route = createFileRoute("/_app/crew/$userId")({
  validateSearch: (search): { jobId?: string } => ({ jobId: parseTextParam(search.jobId) }),
  loaderDeps: ({ search }) => search,
  loader: async ({ context: { client }, params, deps }) => {
    void client.queryClient.prefetchInfiniteQuery(getCrewReviewsQuery(client, params.userId));
    if ((await loadRole(client)) === "production") {
      void client.queryClient.prefetchQuery(getCrewListEntryQuery(client, params.userId));
    }
    await client.queryClient.ensureQueryData(
      getCrewProfileQuery(client, params.userId, deps.jobId),
    );
  },
  pendingComponent: ProfileSkeleton,
  component: CrewProfilePage,
});

function CrewProfilePage() {
  const { userId } = Route.useParams();
  const { jobId } = Route.useSearch();
  const isProduction = useAccount().role === "production";
  const { data: crew } = useSuspenseQuery(getCrewProfileQuery(useClient(), userId, jobId));
  return (
    <div className="mx-auto max-w-5xl">
      <PreviewNotice crew={crew} />
      <ProfileHeader crew={crew} jobId={jobId} />
      <div className="grid grid-cols-1 items-start gap-3.5 md:grid-cols-[minmax(0,1fr)_20rem] md:grid-rows-[auto_1fr] md:gap-x-6">
        <AvailabilitySection crew={crew} />
        <div className="flex flex-col gap-3.5 md:row-span-2">
          <DetailsSection crew={crew} />
          <BadgesSection crew={crew} />
          <ShowreelSection crew={crew} />
          <ContactSection crew={crew} />
          <CrewListSection userId={userId} />
        </div>
        <div className="flex flex-col gap-3.5">
          <CvSections crew={crew} />
          <KitSection crew={crew} />
          <CrewReviews userId={userId} />
          {isProduction && <SafetyActions counterpart={{ id: userId, name: crew.displayName }} />}
        </div>
      </div>
    </div>
  );
}
