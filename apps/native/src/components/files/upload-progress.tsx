import { View } from "react-native";

import { Text } from "@/components/ui/text";
import { describeUploadProgress } from "@dailies/client/files/use-upload";

export function UploadProgress({ percent }: { percent: number }) {
  const label = describeUploadProgress(percent);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="gap-1.5"
    >
      <View className="bg-raised h-1.5 overflow-hidden rounded-full">
        <View className="bg-primary h-full" style={{ width: `${percent}%` }} />
      </View>
      <Text variant="caption">{label}</Text>
    </View>
  );
}
