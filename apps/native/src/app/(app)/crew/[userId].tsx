import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import { View } from "react-native";

import { BadgesSection } from "@/components/badges/profile-badges";
import { CrewListSection } from "@/components/crew-list/crew-list-section";
import { ProfileHeader } from "@/components/crew/profile-header";
import {
  AvailabilitySection,
  ContactSection,
  KitSection,
  ShowreelSection,
} from "@/components/crew/profile-sections";
import { CvSections } from "@/components/cvs/cv-sections";
import { PreviewNotice } from "@/components/cvs/preview-notice";
import { OfferButton } from "@/components/pencils/offer-button";
import { SafetyActions } from "@/components/reports/safety-actions";
import { CrewReviews } from "@/components/reviews/crew-reviews";
import { MessageButton } from "@/components/threads/message-button";
import { DetailList } from "@/components/ui/detail-list";
import { QueryScreen } from "@/components/ui/query-boundary";
import { Screen } from "@/components/ui/screen";
import { SkeletonLines, SkeletonRows } from "@/components/ui/skeleton";
import type { CrewProfile } from "@dailies/api/types.gen";
import { useAccount } from "@dailies/client/accounts/queries";
import { useClient } from "@dailies/client/context";
import { getCrewListEntryQuery } from "@dailies/client/crew-list/queries";
import { listCrewDetails } from "@dailies/client/crew/labels";
import { useActionJobIds } from "@dailies/client/crew/profile-actions";
import { getCrewProfileQuery } from "@dailies/client/crew/queries";
import { usePagedList } from "@dailies/client/paging";
import { getCrewReviewsQuery } from "@dailies/client/reviews/queries";

function ProfileActions({ crew, jobId }: { crew: CrewProfile; jobId?: string }) {
  const { messageJobId, offerJobId } = useActionJobIds(jobId);
  return (
    <View className="flex-row flex-wrap gap-2">
      <MessageButton
        crewGrade={crew.grade}
        crewUserId={crew.userId}
        jobId={messageJobId}
        className="grow"
      />
      <OfferButton crew={crew} jobId={offerJobId} className="grow-2" />
    </View>
  );
}

export default function CrewProfileScreen() {
  const { userId, jobId } = useLocalSearchParams<{ userId: string; jobId?: string }>();
  const isProduction = useAccount().role === "production";
  const client = useClient();
  const crewListQuery = useQuery({
    ...getCrewListEntryQuery(useClient(), userId),
    enabled: isProduction,
  });
  const query = useQuery(getCrewProfileQuery(client, userId, jobId));
  const reviews = usePagedList(getCrewReviewsQuery(client, userId));
  return (
    <QueryScreen
      title="Crew profile"
      query={query}
      skeleton={
        <>
          <SkeletonRows rowCount={1} hasAvatar />
          <SkeletonLines lineCount={5} />
        </>
      }
    >
      {(crew) => (
        <Screen footer={isProduction && <ProfileActions crew={crew} jobId={jobId} />}>
          <PreviewNotice crew={crew} />
          <ProfileHeader crew={crew} />
          <DetailList details={listCrewDetails(crew)} />
          <AvailabilitySection crew={crew} />
          <BadgesSection crew={crew} />
          <CvSections crew={crew} />
          <ShowreelSection crew={crew} />
          <KitSection crew={crew} />
          <ContactSection crew={crew} />
          {isProduction && <CrewListSection query={crewListQuery} />}
          <CrewReviews list={reviews} />
          {isProduction && <SafetyActions counterpart={{ id: userId, name: crew.displayName }} />}
        </Screen>
      )}
    </QueryScreen>
  );
}
