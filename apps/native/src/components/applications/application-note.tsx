import { View } from "react-native";

import { ExpandableText } from "@/components/ui/expandable-text";

export function ApplicationNote({ note }: { note: string }) {
  return (
    <View className="border-input border-l-2 pl-3">
      <ExpandableText text={note} previewLength={160} variant="caption" />
    </View>
  );
}
