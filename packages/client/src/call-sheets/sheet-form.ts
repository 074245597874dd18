import { CallSheetInput } from "@dailies/api/call-sheets";
import type { CallSheet } from "@dailies/api/types.gen";
import { formatCount } from "@dailies/rules/text";

import { useClient } from "../context";
import { normaliseTimeText } from "../forms/text-values";
import { useApiForm } from "../forms/use-api-form";
import { useToday } from "../time/hooks";

interface CallSheetValues {
  address: string;
  notes: string;
  callTimes: Record<string, string>;
}

/** Covers exactly the crew who are booked now, who can differ from those when the form opened. */
function buildCallTimes({ calls }: CallSheet, typedTimes: CallSheetValues["callTimes"] = {}) {
  return Object.fromEntries(
    calls.map(({ bookingId, callTime }) => [
      bookingId,
      normaliseTimeText(typedTimes[bookingId] ?? callTime ?? ""),
    ]),
  );
}

function describeSubmission(recipientCount: number): string {
  if (recipientCount === 0) return "Everyone booked has this version.";
  return `${formatCount(recipientCount, "person", "people")} will be asked to confirm.`;
}

export function useCallSheetForm(sheet: CallSheet, onSuccess: (message: string) => unknown) {
  const { http } = useClient();
  const today = useToday();
  const defaultValues: CallSheetValues = {
    address: sheet.address,
    notes: sheet.notes,
    callTimes: buildCallTimes(sheet),
  };
  const form = useApiForm({
    defaultValues,
    schema: CallSheetInput,
    toInput: (values) => ({ ...values, callTimes: buildCallTimes(sheet, values.callTimes) }),
    send: (body) =>
      http.PUT("/shoots/{id}/call-sheets/{date}", {
        params: { path: { id: sheet.shootId, date: sheet.date } },
        body,
      }),
    onSuccess(): void {
      // A typed time such as "7.30" differs from its default, so it would not follow later edits.
      form.reset();
      onSuccess("Call sheet sent");
    },
  });

  const callTimes = buildCallTimes(sheet, form.values.callTimes);
  const haveDetailsChanged =
    form.values.address.trim() !== sheet.address || form.values.notes.trim() !== sheet.notes;
  const recipients = sheet.calls.filter(
    (call) =>
      haveDetailsChanged || call.status === "unsent" || call.callTime !== callTimes[call.bookingId],
  );
  const [firstCallTime = ""] = Object.values(callTimes);
  const hasPassed = sheet.date < today;

  return {
    form,
    submitLabel: sheet.sent ? "Send update" : "Send call sheet",
    submitNote: hasPassed ? "This day has passed." : describeSubmission(recipients.length),
    canSubmit: !hasPassed && recipients.length > 0,
    canRemind: !hasPassed && sheet.calls.some((call) => call.status === "sent"),
    canCopyFirstCallTime:
      firstCallTime !== "" && Object.values(callTimes).some((time) => time !== firstCallTime),
    copyFirstCallTime(): void {
      for (const { bookingId } of sheet.calls) {
        form.setFieldValue(`callTimes.${bookingId}`, firstCallTime);
      }
    },
  };
}
