import type { ComponentProps } from "react";
import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { StatusTag } from "@/components/ui/status-tag";
import { Text } from "@/components/ui/text";
import type { BadgeType } from "@dailies/rules/badges";

import { BADGE_ICONS } from "./badge-icons";

interface BadgeHeadingProps {
  type: BadgeType;
  name: string;
  tag: ComponentProps<typeof StatusTag>;
}

export function BadgeHeading({ type, name, tag }: BadgeHeadingProps) {
  return (
    <View accessible className="flex-row items-center gap-2.5">
      <Icon icon={BADGE_ICONS[type]} size={22} />
      <Text variant="strong" className="flex-1">
        {name}
      </Text>
      <StatusTag {...tag} />
    </View>
  );
}
