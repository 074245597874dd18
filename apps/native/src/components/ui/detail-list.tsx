import { View } from "react-native";

import { Card } from "./card";
import { Text } from "./text";

export function DetailList({ details }: { details: readonly { label: string; value: string }[] }) {
  return (
    <Card>
      {details.map(({ label, value }, index) => (
        <View key={index} accessible className="flex-row gap-4">
          <Text variant="muted" className="max-w-[60%]">
            {label}
          </Text>
          <Text className="flex-1 text-right">{value}</Text>
        </View>
      ))}
    </Card>
  );
}
