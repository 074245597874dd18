import { View } from "react-native";

import { Text } from "@/components/ui/text";

export function ApplicationNote({ note }: { note: string }) {
  return (
    <View className="border-input border-l-2 pl-3">
      <Text variant="caption">{note}</Text>
    </View>
  );
}
