import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import { View } from "react-native";

import { LinkRow } from "@/components/ui/link-row";
import { QueryScreen } from "@/components/ui/query-boundary";
import { Screen } from "@/components/ui/screen";
import { Section } from "@/components/ui/section";
import { StatusTag } from "@/components/ui/status-tag";
import { Text } from "@/components/ui/text";
import type { CallSheetDay } from "@dailies/api/types.gen";
import {
  CALL_SHEET_LABELS,
  CALL_SHEET_TEXT,
  describeCallSheetDay,
  getCallSheetDayTag,
} from "@dailies/client/call-sheets/labels";
import { getCallSheetDaysQuery } from "@dailies/client/call-sheets/queries";
import { useClient } from "@dailies/client/context";
import { formatLongDay } from "@dailies/rules/date-format";

function DayRow({ shootId, day }: { shootId: string; day: CallSheetDay }) {
  const tag = getCallSheetDayTag(day);
  return (
    <LinkRow href={`/shoots/${shootId}/call-sheets/${day.date}`} title={formatLongDay(day.date)}>
      <View className="mt-0.5 flex-row flex-wrap items-center gap-x-2.5 gap-y-1">
        {tag && <StatusTag {...tag} />}
        <Text variant="caption">{describeCallSheetDay(day)}</Text>
      </View>
    </LinkRow>
  );
}

export default function CallSheetDaysScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useQuery(getCallSheetDaysQuery(useClient(), id));
  return (
    <QueryScreen title={CALL_SHEET_LABELS.callSheets} query={query}>
      {({ shootName, days }) => (
        <Screen
          eyebrow={shootName}
          title={CALL_SHEET_LABELS.callSheets}
          subtitle={CALL_SHEET_TEXT.daysDescription}
        >
          <Section title="Days">
            {days.map((day) => (
              <DayRow key={day.date} shootId={id} day={day} />
            ))}
          </Section>
        </Screen>
      )}
    </QueryScreen>
  );
}
