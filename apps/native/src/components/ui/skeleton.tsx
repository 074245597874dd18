import { View } from "react-native";
import { twMerge } from "tailwind-merge";

import { Card } from "./card";

export function Skeleton({ className }: { className: string }) {
  return <View className={twMerge("rounded-md bg-raised", className)} />;
}

export function SkeletonRows({ rowCount = 3, hasAvatar = false }) {
  return (
    <View className="gap-2.5">
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} className="flex-row items-center">
          {hasAvatar && <Skeleton className="size-11 rounded-full" />}
          <View className="flex-1 gap-3">
            <Skeleton className="h-4 w-3/5" />
            <Skeleton className="h-3.5 w-4/5" />
          </View>
        </Card>
      ))}
    </View>
  );
}

/** The shape of a card of labelled values, such as a `DetailList` or `PriceLines`. */
export function SkeletonLines({ lineCount = 4 }) {
  return (
    <Card className="gap-5">
      {Array.from({ length: lineCount }, (_, index) => (
        <View key={index} className="flex-row justify-between">
          <Skeleton className="h-4 w-2/5" />
          <Skeleton className="h-4 w-1/5" />
        </View>
      ))}
    </Card>
  );
}

/** The shape of a record's screen: its status, the other party and its terms. */
export function DetailSkeleton() {
  return (
    <>
      <Card>
        <Skeleton className="h-6 w-16" />
        <Skeleton className="h-5 w-3/5" />
        <Skeleton className="h-3.5 w-4/5" />
      </Card>
      <SkeletonRows rowCount={1} hasAvatar />
      <SkeletonLines />
    </>
  );
}

export function FormSkeleton({ fieldCount = 4 }) {
  return Array.from({ length: fieldCount }, (_, index) => (
    <View key={index} className="gap-2">
      <Skeleton className="h-4 w-28" />
      <Skeleton className="rounded-control h-12" />
    </View>
  ));
}
