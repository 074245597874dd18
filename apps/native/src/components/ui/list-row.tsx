import IconChevronRight from "@tabler/icons-react-native/IconChevronRight";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Card } from "./card";
import { Icon, type IconComponent } from "./icon";
import { Text } from "./text";

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconComponent;
  leading?: ReactNode;
  /** Defaults to a chevron when `onPress` is set. */
  trailing?: ReactNode;
  /** Rendered below the subtitle. */
  children?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  children,
  onPress,
}: ListRowProps) {
  return (
    <Card className="flex-row items-center py-3.5" onPress={onPress}>
      {icon && <Icon icon={icon} size={22} />}
      {leading}
      <View className="flex-1 gap-0.5">
        <Text variant="strong">{title}</Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
        {children}
      </View>
      {trailing ?? (onPress && <Icon icon={IconChevronRight} />)}
    </Card>
  );
}
