import type { ReactNode } from "react";
import { View } from "react-native";

import { Card } from "./card";
import { Icon, type IconComponent } from "./icon";
import { Text } from "./text";

interface EmptyStateProps {
  icon: IconComponent;
  title: string;
  description?: string;
  /** The control for the next step. */
  action?: ReactNode;
}

export function EmptyState({ icon, title, description, action }: EmptyStateProps) {
  return (
    <Card className="items-center px-6 py-8">
      <View className="bg-raised size-12 items-center justify-center rounded-full">
        <Icon icon={icon} size={24} />
      </View>
      <View className="gap-1 self-stretch">
        <Text variant="heading" className="text-center text-xl">
          {title}
        </Text>
        {description ? (
          <Text variant="caption" className="text-center">
            {description}
          </Text>
        ) : null}
      </View>
      {action}
    </Card>
  );
}
