import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon, type IconComponent } from "./icon";
import { Text } from "./text";

export function Note({ icon, children }: { icon: IconComponent; children: ReactNode }) {
  return (
    <View className="flex-row gap-2.5">
      <Icon icon={icon} />
      <Text variant="caption" className="min-w-0 flex-1">
        {children}
      </Text>
    </View>
  );
}
