import type { ReactNode } from "react";
import { View } from "react-native";

import { openPath } from "@/components/navigation/open-path";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";

interface AmountRowProps {
  href: string;
  title: string;
  amount: string;
  subtitle: string;
  reference?: string;
  date: string;
  /** The status tag. */
  children: ReactNode;
}

/** A list row for a booking or an invoice. */
export function AmountRow({
  href,
  title,
  amount,
  subtitle,
  reference,
  date,
  children,
}: AmountRowProps) {
  return (
    <Card className="gap-0.5 py-3.5" onPress={() => openPath(href)}>
      <View className="flex-row gap-3">
        <Text variant="strong" numberOfLines={2} className="flex-1">
          {title}
        </Text>
        <Text variant="strong" className="tabular-nums">
          {amount}
        </Text>
      </View>
      <Text variant="caption" numberOfLines={2}>
        {subtitle}
      </Text>
      {reference ? <Text variant="caption">{reference}</Text> : null}
      <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1.5">
        <Text variant="caption" className="grow basis-36">
          {date}
        </Text>
        <View>{children}</View>
      </View>
    </Card>
  );
}
