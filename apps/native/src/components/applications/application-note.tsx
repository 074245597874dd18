import { View } from "react-native";

import { ExpandableText } from "@/components/ui/expandable-text";
import { NOTE_PREVIEW_LENGTH } from "@dailies/client/applications/labels";

export function ApplicationNote({ note }: { note: string }) {
  return (
    <View className="border-input border-l-2 pl-3">
      <ExpandableText text={note} previewLength={NOTE_PREVIEW_LENGTH} variant="caption" />
    </View>
  );
}
