import { View } from "react-native";
import { twMerge } from "tailwind-merge";

import { Card } from "./card";

export function Skeleton({ className }: { className: string }) {
  return <View className={twMerge("rounded-md bg-raised", className)} />;
}

export function SkeletonRows({ rowCount = 3 }: { rowCount?: number }) {
  return (
    <View className="gap-2.5">
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index}>
          <Skeleton className="h-4 w-3/5" />
          <Skeleton className="h-3.5 w-4/5" />
        </Card>
      ))}
    </View>
  );
}
