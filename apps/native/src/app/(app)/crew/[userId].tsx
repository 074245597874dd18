import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";

import { ProfileHeader } from "@/components/crew/profile-header";
import {
  AvailabilitySection,
  BadgesSection,
  ContactSection,
  KitSection,
  ShowreelSection,
} from "@/components/crew/profile-sections";
import { OfferButton } from "@/components/pencils/offer-button";
import { DetailList } from "@/components/ui/detail-list";
import { QueryScreen } from "@/components/ui/query-boundary";
import { Screen } from "@/components/ui/screen";
import { useAccount } from "@dailies/client/accounts/queries";
import { useClient } from "@dailies/client/context";
import { listCrewDetails } from "@dailies/client/crew/labels";
import { getCrewProfileQuery } from "@dailies/client/crew/queries";

export default function CrewProfileScreen() {
  const { userId, jobId } = useLocalSearchParams<{ userId: string; jobId?: string }>();
  const isProduction = useAccount().role === "production";
  const query = useQuery(getCrewProfileQuery(useClient(), userId, jobId));
  return (
    <QueryScreen title="Crew profile" query={query}>
      {(crew) => (
        <Screen footer={isProduction && <OfferButton crew={crew} jobId={jobId} />}>
          <ProfileHeader crew={crew} />
          <DetailList details={listCrewDetails(crew)} />
          <AvailabilitySection crew={crew} />
          <BadgesSection crew={crew} />
          <ShowreelSection crew={crew} />
          <KitSection crew={crew} />
          <ContactSection crew={crew} />
        </Screen>
      )}
    </QueryScreen>
  );
}
