import { View } from "react-native";

import { Skeleton, SkeletonLines } from "@/components/ui/skeleton";

export function PaymentSkeleton() {
  return (
    <>
      <View className="flex-row items-center gap-3">
        <Skeleton className="size-11 rounded-full" />
        <Skeleton className="h-4 w-2/5" />
      </View>
      <SkeletonLines lineCount={7} />
    </>
  );
}
