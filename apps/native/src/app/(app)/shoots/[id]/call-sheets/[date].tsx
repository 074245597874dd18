import IconUsers from "@tabler/icons-react-native/IconUsers";
import { useQuery } from "@tanstack/react-query";
import { router, useLocalSearchParams } from "expo-router";

import { CallSheetForm } from "@/components/call-sheets/call-sheet-form";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { QueryScreen } from "@/components/ui/query-boundary";
import { Screen } from "@/components/ui/screen";
import { FormSkeleton } from "@/components/ui/skeleton";
import type { CallSheet } from "@dailies/api/types.gen";
import {
  CALL_SHEET_LABELS,
  formatCallSheetEyebrow,
  NOBODY_BOOKED,
} from "@dailies/client/call-sheets/labels";
import { getCallSheetQuery } from "@dailies/client/call-sheets/queries";
import { useClient } from "@dailies/client/context";
import { formatLongDay } from "@dailies/rules/date-format";

function UnbookedDay({ sheet }: { sheet: CallSheet }) {
  const action = (
    <Button
      label={CALL_SHEET_LABELS.bookCrew}
      onPress={() => router.dismissTo(`/shoots/${sheet.shootId}`)}
    />
  );
  return (
    <Screen eyebrow={formatCallSheetEyebrow(sheet.shootName)} title={formatLongDay(sheet.date)}>
      <EmptyState icon={IconUsers} action={action} {...NOBODY_BOOKED} />
    </Screen>
  );
}

export default function CallSheetScreen() {
  const params = useLocalSearchParams<{ id: string; date: string }>();
  const query = useQuery(getCallSheetQuery(useClient(), params));
  return (
    <QueryScreen title={CALL_SHEET_LABELS.callSheet} query={query} skeleton={<FormSkeleton />}>
      {(sheet) =>
        sheet.calls.length > 0 ? <CallSheetForm sheet={sheet} /> : <UnbookedDay sheet={sheet} />
      }
    </QueryScreen>
  );
}
