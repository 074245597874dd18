import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";

import { ShootPayment } from "@/components/shoots/shoot-payment";
import { QueryScreen } from "@/components/ui/query-boundary";
import { SkeletonLines, SkeletonRows } from "@/components/ui/skeleton";
import { useClient } from "@dailies/client/context";
import { PAYMENT_TITLE } from "@dailies/client/payments/labels";
import { getShootBookingsQuery } from "@dailies/client/shoots/queries";

export default function PayShootScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  // The default selection is computed once, so each visit must wait for current holds.
  const query = useQuery({ ...getShootBookingsQuery(useClient(), id), gcTime: 0 });
  return (
    <QueryScreen
      title={PAYMENT_TITLE}
      query={query}
      skeleton={
        <>
          <SkeletonRows rowCount={2} />
          <SkeletonLines lineCount={3} />
        </>
      }
    >
      {(data) => <ShootPayment {...data} />}
    </QueryScreen>
  );
}
