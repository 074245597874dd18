import { IconTrash } from "@tabler/icons-react";
import { toast } from "sonner";

import { Button } from "@/components/ui/button";
import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { Form, FormError, SubmitButton } from "@/components/ui/form";
import { StatusTag } from "@/components/ui/status-tag";
import { MoneyField } from "@/components/ui/text-field";
import type { RateMinimum } from "@dailies/api/types.gen";
import { COMMON_LABELS, getRemoveLabel } from "@dailies/client/common-labels";
import { useRateMinimumForm } from "@dailies/client/rate-minimums/forms";
import { useRemoveRateMinimum } from "@dailies/client/rate-minimums/mutations";
import { useToday } from "@dailies/client/time/hooks";
import { formatFullDate } from "@dailies/rules/date-format";
import { getGradeName } from "@dailies/rules/roles";

function RateForm({ minimum, label }: { minimum: RateMinimum; label: string }) {
  const form = useRateMinimumForm(minimum, toast.success);
  return (
    <Form form={form} className="w-52 gap-2">
      <div className="flex items-start gap-2">
        <form.Field name="minDayRatePence">
          {(field) => <MoneyField field={field} label={label} isLabelHidden className="flex-1" />}
        </form.Field>
        {(form.hasUnsavedChanges || form.isSubmitting) && (
          <SubmitButton form={form}>{COMMON_LABELS.save}</SubmitButton>
        )}
      </div>
      <FormError form={form} />
    </Form>
  );
}

export function MinimumRow({ minimum }: { minimum: RateMinimum }) {
  const removal = useRemoveRateMinimum(minimum);
  const isFuture = minimum.effectiveFrom > useToday();
  const gradeName = getGradeName(minimum.grade);
  const startDate = formatFullDate(minimum.effectiveFrom);
  const label = `${gradeName} from ${startDate}`;
  return (
    <li className="flex flex-wrap items-center gap-x-4 gap-y-2 px-4 py-2.5">
      <div className="min-w-0 grow basis-44">
        <p className="font-semibold">{gradeName}</p>
        <p className="text-muted text-[0.8125rem]">
          {isFuture ? "Starts" : "Since"} {startDate}
        </p>
      </div>
      <StatusTag tone={isFuture ? "booked" : "free"}>{isFuture ? "Future" : "Current"}</StatusTag>
      <div className="flex items-center gap-2">
        <RateForm key={minimum.minDayRatePence} minimum={minimum} label={label} />
        <ConfirmDialog
          trigger={
            <Button
              variant="ghost"
              size="icon"
              icon={IconTrash}
              aria-label={getRemoveLabel(label)}
            />
          }
          title="Remove this minimum?"
          description={`${label}. If the role has an earlier minimum, that one applies instead.`}
          confirmLabel="Remove minimum"
          onConfirm={() => removal.mutateAsync()}
        />
      </div>
    </li>
  );
}
