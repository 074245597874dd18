import IconAlertTriangle from "@tabler/icons-react-native/IconAlertTriangle";
import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import type { Pencil } from "@dailies/api/types.gen";
import { useOutsidePencilWarning } from "@dailies/client/outside-pencils/warning";

export function OutsidePencilWarning({ pencil }: { pencil: Pencil }) {
  const warning = useOutsidePencilWarning(pencil);
  if (!warning) return null;
  return (
    <View className="bg-primary-tint rounded-control w-full flex-row gap-2.5 p-3">
      <Icon icon={IconAlertTriangle} color="primary" />
      {/* The warning can sit in a pinned footer, which does not scroll. */}
      <Text className="flex-1 text-sm" numberOfLines={4}>
        {warning}
      </Text>
    </View>
  );
}
