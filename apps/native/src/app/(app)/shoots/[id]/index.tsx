import { useLocalSearchParams } from "expo-router";

import { ShootOverview } from "@/components/shoots/shoot-overview";
import { ShootQueryScreen } from "@/components/shoots/shoot-query-screen";
import { SkeletonLines, SkeletonRows } from "@/components/ui/skeleton";

export default function ShootScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <ShootQueryScreen
      id={id}
      title="Shoot"
      skeleton={
        <>
          <SkeletonLines lineCount={3} />
          <SkeletonRows hasAvatar />
        </>
      }
    >
      {(shoot) => <ShootOverview key={id} shoot={shoot} />}
    </ShootQueryScreen>
  );
}
