import { View } from "react-native";

import { LinkRow } from "@/components/ui/link-row";
import { Section } from "@/components/ui/section";
import { StatusTag } from "@/components/ui/status-tag";
import { Text } from "@/components/ui/text";
import {
  CALL_SHEET_LABELS,
  formatCall,
  getCallStatusTag,
} from "@dailies/client/call-sheets/labels";
import { useUpcomingCallSheets } from "@dailies/client/call-sheets/queries";

export function UpcomingCallSheets({ bookingId }: { bookingId?: string }) {
  const sheets = useUpcomingCallSheets(bookingId);
  if (sheets.length === 0) return null;
  return (
    <Section title={CALL_SHEET_LABELS.callSheets}>
      {sheets.map((sheet) => (
        <LinkRow key={sheet.id} href={`/call-sheets/${sheet.id}`} title={formatCall(sheet)}>
          <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1.5">
            <Text variant="caption" numberOfLines={1} className="shrink">
              {sheet.shootName}
            </Text>
            <StatusTag {...getCallStatusTag(sheet.status)} />
          </View>
        </LinkRow>
      ))}
    </Section>
  );
}
