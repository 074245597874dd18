import { View } from "react-native";

import { Text } from "@/components/ui/text";
import type { Pencil } from "@dailies/api/types.gen";
import { useNegotiationNotices } from "@dailies/client/negotiations/notices";

import { StepButton } from "./step-button";

export function NegotiationNotices({ pencil }: { pencil: Pencil }) {
  return useNegotiationNotices(pencil).map(({ text, actions }) => (
    <View key={`${pencil.id} ${text}`} className="rounded-control bg-primary-tint gap-3 p-3">
      <Text className="text-sm">{text}</Text>
      {actions.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {actions.map((action) => (
            <StepButton key={action.step} pencil={pencil} size="small" {...action} />
          ))}
        </View>
      )}
    </View>
  ));
}
