import { View } from "react-native";

import { ConfirmationLabel } from "@/components/diary/confirmation-label";
import { Avatar } from "@/components/ui/avatar";
import { Rating } from "@/components/ui/rating";
import { ScreenHeader } from "@/components/ui/screen-header";
import { Text } from "@/components/ui/text";
import type { CrewProfile } from "@dailies/api/types.gen";
import { describeCrew } from "@dailies/client/crew/labels";

import { VerifiedBadges } from "./verified-badges";

export function ProfileHeader({ crew }: { crew: CrewProfile }) {
  return (
    <View className="gap-3">
      <ScreenHeader title={crew.displayName} />
      <View className="flex-row items-center gap-4">
        <Avatar id={crew.userId} name={crew.displayName} photoUrl={crew.photoUrl} size={76} />
        <View className="flex-1 gap-0.5">
          <Text>{describeCrew(crew)}</Text>
          <Rating average={crew.ratingAvg} count={crew.ratingCount} />
          <ConfirmationLabel confirmedAt={crew.diaryConfirmedAt} />
          <VerifiedBadges types={crew.verifiedBadges} />
        </View>
      </View>
    </View>
  );
}
