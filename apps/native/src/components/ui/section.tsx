import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "./text";

export function Section({ title, children }: { title: string; children?: ReactNode }) {
  return (
    <View className="gap-2.5">
      <Text variant="eyebrow" role="heading">
        {title}
      </Text>
      {children}
    </View>
  );
}
