import IconBan from "@tabler/icons-react-native/IconBan";
import IconFlag from "@tabler/icons-react-native/IconFlag";
import { router } from "expo-router";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { ConfirmButton } from "@/components/ui/confirm-button";
import { getReportLabel } from "@dailies/client/reports/labels";
import { type SafetyTarget, useSafetyActions } from "@dailies/client/reports/safety-actions";

import { openReportScreen } from "./report-link";

export function SafetyActions(target: SafetyTarget) {
  const { subject, block, blockLabel, confirmation } = useSafetyActions(target, () =>
    router.replace("/blocked"),
  );
  if (target.counterpart.isDeleted) return null;
  return (
    <View className="flex-row flex-wrap justify-center">
      <Button
        label={getReportLabel(subject.subjectType)}
        icon={IconFlag}
        variant="ghost"
        size="small"
        onPress={() => openReportScreen(subject)}
      />
      <ConfirmButton
        label={blockLabel}
        icon={IconBan}
        variant="ghost"
        size="small"
        confirmation={confirmation}
        isPending={block.isPending}
        onConfirm={block.mutate}
      />
    </View>
  );
}
