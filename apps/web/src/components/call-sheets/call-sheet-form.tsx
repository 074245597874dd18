import { IconBell, IconCopy, IconSend } from "@tabler/icons-react";
import type { ReactNode } from "react";
import { toast } from "sonner";

import { Avatar } from "@/components/ui/avatar";
import { Button } from "@/components/ui/button";
import { Card, CardList } from "@/components/ui/card";
import { DetailLayout, DetailSection } from "@/components/ui/detail-layout";
import { Form, FormFooter, SubmitButton } from "@/components/ui/form";
import { TextareaField, TextField } from "@/components/ui/text-field";
import { UnsavedChangesGuard } from "@/components/ui/unsaved-changes-guard";
import type { CallSheet, CrewCall } from "@dailies/api/types.gen";
import { listContactLinks } from "@dailies/client/bookings/contact";
import {
  CALL_SHEET_FIELDS,
  CALL_SHEET_LABELS,
  CALL_SHEET_TEXT,
  getCallTimeField,
} from "@dailies/client/call-sheets/labels";
import { useRemindCrew } from "@dailies/client/call-sheets/mutations";
import { useCallSheetForm } from "@dailies/client/call-sheets/sheet-form";
import { useIsOnline } from "@dailies/client/http/use-is-online";
import { getGradeName } from "@dailies/rules/roles";

import { CallStatusTag } from "./call-status-tag";

function CallRow({ call, children }: { call: CrewCall; children: ReactNode }) {
  const { crew, contact } = call;
  return (
    <li aria-label={crew.displayName} className="flex flex-wrap items-center gap-3 px-4 py-3.5">
      <Avatar id={crew.userId} name={crew.displayName} photoUrl={crew.photoUrl} />
      <div className="min-w-0 grow basis-48">
        <p className="text-[0.9375rem] font-semibold">{crew.displayName}</p>
        <p className="text-muted flex flex-wrap gap-x-3 text-[0.8125rem]/6">
          {getGradeName(call.grade)}
          {contact &&
            listContactLinks(contact).map(({ kind, value, url }) => (
              <a
                key={kind}
                href={url}
                className="hover:text-foreground wrap-anywhere underline underline-offset-4"
              >
                {value}
              </a>
            ))}
        </p>
      </div>
      <CallStatusTag status={call.status} />
      {children}
    </li>
  );
}

export function CallSheetForm({ sheet }: { sheet: CallSheet }) {
  const { form, ...editor } = useCallSheetForm(sheet, toast.success);
  const isOnline = useIsOnline();
  const reminder = useRemindCrew(sheet, toast.success);
  const details = (
    <DetailSection title="The day">
      <Card className="flex flex-col gap-5">
        <form.Field name="address">
          {(field) => <TextareaField field={field} {...CALL_SHEET_FIELDS.address} />}
        </form.Field>
        <form.Field name="notes">
          {(field) => <TextareaField field={field} isOptional {...CALL_SHEET_FIELDS.notes} />}
        </form.Field>
      </Card>
    </DetailSection>
  );
  return (
    <Form form={form}>
      <DetailLayout summary={details}>
        <DetailSection title={CALL_SHEET_LABELS.calls}>
          <div className="flex min-h-9 flex-wrap items-center justify-between gap-2">
            <p className="text-muted text-[0.8125rem]">{CALL_SHEET_TEXT.privacyNote}</p>
            {editor.canCopyFirstCallTime && (
              <Button variant="ghost" size="sm" icon={IconCopy} onClick={editor.copyFirstCallTime}>
                {CALL_SHEET_TEXT.copyLabel}
              </Button>
            )}
          </div>
          <CardList>
            {sheet.calls.map((call) => (
              <CallRow key={call.bookingId} call={call}>
                <form.Field name={`callTimes.${call.bookingId}`} defaultValue={call.callTime ?? ""}>
                  {(field) => (
                    <TextField
                      field={field}
                      {...getCallTimeField(call)}
                      isLabelHidden
                      autoComplete="off"
                      className="ml-auto w-24"
                      inputClassName="text-center tabular-nums"
                    />
                  )}
                </form.Field>
              </CallRow>
            ))}
          </CardList>
        </DetailSection>
      </DetailLayout>
      <FormFooter form={form}>
        <p className="text-muted grow sm:self-center">{editor.submitNote}</p>
        {editor.canRemind && (
          <Button
            variant={editor.canSubmit ? "secondary" : "primary"}
            icon={IconBell}
            disabled={!isOnline}
            isPending={reminder.isPending}
            onClick={() => reminder.mutate()}
          >
            {CALL_SHEET_LABELS.remind}
          </Button>
        )}
        <SubmitButton
          form={form}
          variant={editor.canSubmit ? "primary" : "secondary"}
          icon={IconSend}
          disabled={!editor.canSubmit}
        >
          {editor.submitLabel}
        </SubmitButton>
      </FormFooter>
      <UnsavedChangesGuard form={form} />
    </Form>
  );
}
