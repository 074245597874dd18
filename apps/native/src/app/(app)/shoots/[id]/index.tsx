import { useLocalSearchParams } from "expo-router";

import { ShootOverview } from "@/components/shoots/shoot-overview";
import { ShootQueryScreen } from "@/components/shoots/shoot-query-screen";

export default function ShootScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <ShootQueryScreen id={id} title="Shoot">
      {(shoot) => <ShootOverview key={id} shoot={shoot} />}
    </ShootQueryScreen>
  );
}
