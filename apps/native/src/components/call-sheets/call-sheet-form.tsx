import IconBell from "@tabler/icons-react-native/IconBell";
import IconCopy from "@tabler/icons-react-native/IconCopy";
import IconLock from "@tabler/icons-react-native/IconLock";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Avatar } from "@/components/ui/avatar";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { FormScreen } from "@/components/ui/form-screen";
import { Note } from "@/components/ui/note";
import { Section } from "@/components/ui/section";
import { StatusTag } from "@/components/ui/status-tag";
import { Text } from "@/components/ui/text";
import { TextField } from "@/components/ui/text-field";
import { Touchable } from "@/components/ui/touchable";
import { useDevice } from "@/device/device";
import type { CallSheet, CrewCall } from "@dailies/api/types.gen";
import {
  CALL_SHEET_FIELDS,
  CALL_SHEET_LABELS,
  CALL_SHEET_TEXT,
  describeSending,
  formatCallSheetEyebrow,
  getCallStatusTag,
  getCallTimeField,
} from "@dailies/client/call-sheets/labels";
import { useRemindCrew } from "@dailies/client/call-sheets/mutations";
import { useCallSheetForm } from "@dailies/client/call-sheets/sheet-form";
import { useNow } from "@dailies/client/time/hooks";
import { formatLongDay } from "@dailies/rules/date-format";
import { getGradeName } from "@dailies/rules/roles";

import { CallSheetPdfLink } from "./pdf-link";

function CallCard({ call, children }: { call: CrewCall; children: ReactNode }) {
  const { crew, contact } = call;
  return (
    <Card>
      <Touchable
        role="link"
        className="flex-row gap-3"
        onPress={() => router.navigate(`/bookings/${call.bookingId}`)}
      >
        <Avatar id={crew.userId} name={crew.displayName} photoUrl={crew.photoUrl} />
        <View className="flex-1">
          <View className="flex-row flex-wrap justify-between gap-x-2">
            <Text variant="strong" className="shrink">
              {crew.displayName}
            </Text>
            <StatusTag {...getCallStatusTag(call.status)} />
          </View>
          <Text variant="caption">{getGradeName(call.grade)}</Text>
          {contact?.phone ? <Text variant="caption">{contact.phone}</Text> : null}
          {contact && <Text variant="caption">{contact.email}</Text>}
        </View>
      </Touchable>
      {children}
    </Card>
  );
}

export function CallSheetForm({ sheet }: { sheet: CallSheet }) {
  const { toasts } = useDevice();
  const { form, ...editor } = useCallSheetForm(sheet, toasts.showSuccess);
  const reminder = useRemindCrew(sheet, toasts.showSuccess);
  return (
    <FormScreen
      form={form}
      eyebrow={formatCallSheetEyebrow(sheet.shootName)}
      title={formatLongDay(sheet.date)}
      subtitle={describeSending(sheet, useNow())}
      submitLabel={editor.submitLabel}
      isSubmitDisabled={!editor.canSubmit}
      footer={
        <Text variant="caption" className="text-center">
          {editor.submitNote}
        </Text>
      }
    >
      {editor.canRemind && (
        <Button
          label={CALL_SHEET_LABELS.remind}
          icon={IconBell}
          variant="secondary"
          size="small"
          isPending={reminder.isPending}
          onPress={() => reminder.mutate()}
        />
      )}
      <form.Field name="address">
        {(field) => <TextField field={field} multiline {...CALL_SHEET_FIELDS.address} />}
      </form.Field>
      <form.Field name="notes">
        {(field) => <TextField field={field} multiline isOptional {...CALL_SHEET_FIELDS.notes} />}
      </form.Field>
      <Section title={CALL_SHEET_LABELS.calls}>
        {sheet.calls.map((call, index) => (
          <CallCard key={call.bookingId} call={call}>
            <form.Field name={`callTimes.${call.bookingId}`} defaultValue={call.callTime ?? ""}>
              {(field) => (
                <TextField
                  field={field}
                  {...getCallTimeField(call)}
                  keyboardType="numbers-and-punctuation"
                />
              )}
            </form.Field>
            {index === 0 && editor.canCopyFirstCallTime && (
              <Button
                label={CALL_SHEET_TEXT.copyLabel}
                icon={IconCopy}
                variant="secondary"
                size="small"
                onPress={editor.copyFirstCallTime}
              />
            )}
          </CallCard>
        ))}
      </Section>
      <Note icon={IconLock}>{CALL_SHEET_TEXT.privacyNote}</Note>
      {sheet.sent && <CallSheetPdfLink id={sheet.sent.id} />}
    </FormScreen>
  );
}
