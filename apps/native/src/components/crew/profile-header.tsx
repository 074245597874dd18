import { View } from "react-native";

import { ConfirmationLabel } from "@/components/diary/confirmation-label";
import { Avatar } from "@/components/ui/avatar";
import { Rating } from "@/components/ui/rating";
import { ScreenHeader } from "@/components/ui/screen-header";
import type { CrewProfile } from "@dailies/api/types.gen";
import { describeCrew } from "@dailies/client/crew/labels";

export function ProfileHeader({ crew }: { crew: CrewProfile }) {
  return (
    <View className="flex-row gap-4">
      <View className="flex-1 gap-1">
        <ScreenHeader title={crew.displayName} subtitle={describeCrew(crew)} />
        <Rating average={crew.ratingAvg} count={crew.ratingCount} />
        <ConfirmationLabel confirmedAt={crew.diaryConfirmedAt} />
      </View>
      <Avatar id={crew.userId} name={crew.displayName} photoUrl={crew.photoUrl} size={76} />
    </View>
  );
}
