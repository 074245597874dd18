import IconBuildingBank from "@tabler/icons-react-native/IconBuildingBank";
import IconCurrencyPound from "@tabler/icons-react-native/IconCurrencyPound";
import IconLock from "@tabler/icons-react-native/IconLock";
import { usePrefetchQuery, useQuery } from "@tanstack/react-query";
import { View } from "react-native";

import { EarningsSection } from "@/components/invoices/earnings-section";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Note } from "@/components/ui/note";
import { QueryScreen } from "@/components/ui/query-boundary";
import { Screen } from "@/components/ui/screen";
import { SkeletonLines, SkeletonRows } from "@/components/ui/skeleton";
import { StatusTag } from "@/components/ui/status-tag";
import { Text } from "@/components/ui/text";
import { useDevice } from "@/device/device";
import type { PayoutStatus } from "@dailies/api/types.gen";
import { useClient } from "@dailies/client/context";
import { getInvoiceTotalsQuery } from "@dailies/client/invoices/queries";
import { PAYOUT_NOTES, summarisePayouts } from "@dailies/client/payouts/labels";
import { useStartOnboarding } from "@dailies/client/payouts/mutations";
import { getPayoutStatusQuery } from "@dailies/client/payouts/queries";
import { SCREEN_TITLES } from "@dailies/client/screen-titles";

function PayoutSections({ payouts }: { payouts: PayoutStatus }) {
  const { payoutOnboarding } = useDevice();
  const onboarding = useStartOnboarding("app", (url) => payoutOnboarding.open(url));
  const { tone, status, title, description, action } = summarisePayouts(payouts);
  return (
    <Screen
      title={SCREEN_TITLES.payouts}
      footer={
        <Button {...action} isPending={onboarding.isPending} onPress={() => onboarding.mutate()} />
      }
    >
      <Card className="gap-2">
        <StatusTag tone={tone} label={status} />
        <Text variant="heading" role="heading">
          {title}
        </Text>
        <Text variant="muted">{description}</Text>
      </Card>
      <EarningsSection />
      <View className="gap-2.5">
        <Note icon={IconCurrencyPound}>{PAYOUT_NOTES.fullRate}</Note>
        <Note icon={IconBuildingBank}>{PAYOUT_NOTES.directPayment}</Note>
        <Note icon={IconLock}>{PAYOUT_NOTES.privacy}</Note>
      </View>
    </Screen>
  );
}

export default function PayoutsScreen() {
  const client = useClient();
  const query = useQuery(getPayoutStatusQuery(client));
  usePrefetchQuery(getInvoiceTotalsQuery(client));
  return (
    <QueryScreen
      title={SCREEN_TITLES.payouts}
      query={query}
      skeleton={
        <>
          <SkeletonRows rowCount={1} />
          <SkeletonLines lineCount={1} />
        </>
      }
    >
      {(payouts) => <PayoutSections payouts={payouts} />}
    </QueryScreen>
  );
}
