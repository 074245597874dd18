import { type ReactNode } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/text";

interface SetupSectionProps {
  title: string;
  description: string;
  children: ReactNode;
}

export function SetupSection({ title, description, children }: SetupSectionProps) {
  return (
    <View className="border-line mt-1 gap-4 border-t pt-5">
      <View className="gap-0.5">
        <Text variant="heading" role="heading">
          {title}
        </Text>
        <Text variant="caption">{description}</Text>
      </View>
      {children}
    </View>
  );
}
