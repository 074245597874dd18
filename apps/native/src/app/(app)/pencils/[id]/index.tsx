import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";

import { HistorySection } from "@/components/history/history-section";
import { PriceSection } from "@/components/payments/price-section";
import { PayoutPrompt } from "@/components/payouts/payout-prompt";
import { CounterpartSection } from "@/components/pencils/counterpart-section";
import { PencilActions } from "@/components/pencils/pencil-actions";
import { PencilSummary } from "@/components/pencils/pencil-summary";
import { TermsSection } from "@/components/pencils/terms-section";
import { QueryScreen } from "@/components/ui/query-boundary";
import { Screen } from "@/components/ui/screen";
import { DetailSkeleton } from "@/components/ui/skeleton";
import type { PencilDetail } from "@dailies/api/types.gen";
import { useClient } from "@dailies/client/context";
import { usePriceTable } from "@dailies/client/payments/price-lines";
import { isPencilActive, usePrimaryAction } from "@dailies/client/pencils/actions";
import { describePencil, PENCIL_LABELS } from "@dailies/client/pencils/labels";
import { getPencilQuery } from "@dailies/client/pencils/queries";
import { useToday } from "@dailies/client/time/hooks";
import { isPencilOpen } from "@dailies/rules/pencils";

function PencilSections({ pencil }: { pencil: PencilDetail }) {
  const subtitle = describePencil(pencil, useToday());
  const priceTable = usePriceTable(pencil);
  const hasActions = usePrimaryAction(pencil) !== null || isPencilActive(pencil);
  const isOpen = isPencilOpen(pencil.status);
  return (
    <Screen
      eyebrow={PENCIL_LABELS.pencil}
      title={pencil.job.title}
      subtitle={subtitle}
      footer={hasActions && <PencilActions pencil={pencil} />}
    >
      <PencilSummary pencil={pencil} />
      {isOpen && <PayoutPrompt />}
      {isOpen && <PriceSection table={priceTable} />}
      <CounterpartSection pencil={pencil} />
      <TermsSection pencil={pencil} />
      <HistorySection events={pencil.history} />
    </Screen>
  );
}

export default function PencilScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useQuery(getPencilQuery(useClient(), id));
  return (
    <QueryScreen title={PENCIL_LABELS.pencil} query={query} skeleton={<DetailSkeleton />}>
      {(pencil) => <PencilSections pencil={pencil} />}
    </QueryScreen>
  );
}
