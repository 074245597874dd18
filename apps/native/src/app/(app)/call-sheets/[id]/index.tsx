import IconClipboardCheck from "@tabler/icons-react-native/IconClipboardCheck";
import { useLocalSearchParams } from "expo-router";
import { View } from "react-native";

import { ContactDetails } from "@/components/bookings/contact-details";
import { CallSheetPdfLink } from "@/components/call-sheets/pdf-link";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { LinkRow } from "@/components/ui/link-row";
import { QueryScreen } from "@/components/ui/query-boundary";
import { Screen } from "@/components/ui/screen";
import { Section } from "@/components/ui/section";
import { DetailSkeleton } from "@/components/ui/skeleton";
import { StatusTag } from "@/components/ui/status-tag";
import { Text } from "@/components/ui/text";
import type { CrewCallSheet } from "@dailies/api/types.gen";
import { BOOKING_LABELS } from "@dailies/client/bookings/labels";
import {
  CALL_SHEET_FIELDS,
  CALL_SHEET_LABELS,
  describeCallConfirmation,
  formatCallRole,
  formatCallSheetEyebrow,
  getCallStatusTag,
  getContactTitle,
} from "@dailies/client/call-sheets/labels";
import { useConfirmCallSheet } from "@dailies/client/call-sheets/mutations";
import { useOfflineCallSheetQuery } from "@dailies/client/call-sheets/queries";
import { useIsOnline } from "@dailies/client/http/use-is-online";
import { useNow } from "@dailies/client/time/hooks";
import { formatLongDay } from "@dailies/rules/date-format";

function CallSheetSections({ sheet }: { sheet: CrewCallSheet }) {
  const confirmation = useConfirmCallSheet(sheet);
  const isOnline = useIsOnline();
  const footer = sheet.status !== "confirmed" && (
    <Button
      label={CALL_SHEET_LABELS.confirm}
      disabled={!isOnline}
      isPending={confirmation.isPending}
      onPress={() => confirmation.mutate()}
    />
  );
  return (
    <Screen
      eyebrow={formatCallSheetEyebrow(sheet.companyName)}
      title={formatLongDay(sheet.date)}
      subtitle={formatCallRole(sheet)}
      footer={footer}
    >
      <Card>
        <View className="flex-row flex-wrap justify-between gap-2">
          <View accessible>
            <Text variant="eyebrow">{CALL_SHEET_LABELS.ownCall}</Text>
            <Text variant="title" className="tabular-nums">
              {sheet.callTime}
            </Text>
          </View>
          <StatusTag {...getCallStatusTag(sheet.status)} />
        </View>
        <Text variant="caption">{describeCallConfirmation(sheet, useNow())}</Text>
      </Card>
      <Section title={CALL_SHEET_FIELDS.address.label}>
        <Card>
          <Text variant="strong" selectable>
            {sheet.address}
          </Text>
        </Card>
      </Section>
      {sheet.contact && (
        <Section title={getContactTitle(sheet.contact.name)}>
          <ContactDetails contact={sheet.contact} />
        </Section>
      )}
      {sheet.notes ? (
        <Section title={CALL_SHEET_FIELDS.notes.label}>
          <Card>
            <Text selectable>{sheet.notes}</Text>
          </Card>
        </Section>
      ) : null}
      <Section title="More">
        <CallSheetPdfLink id={sheet.id} />
        <LinkRow
          href={`/bookings/${sheet.bookingId}`}
          icon={IconClipboardCheck}
          title={BOOKING_LABELS.view}
        />
      </Section>
    </Screen>
  );
}

export default function CrewCallSheetScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryScreen
      title={CALL_SHEET_LABELS.callSheet}
      query={useOfflineCallSheetQuery(id)}
      skeleton={<DetailSkeleton />}
    >
      {(sheet) => <CallSheetSections sheet={sheet} />}
    </QueryScreen>
  );
}
