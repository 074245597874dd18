import { FileField } from "@/components/files/file-field";
import { UploadProgress } from "@/components/files/upload-progress";
import { DialogActions } from "@/components/ui/dialog";
import { Form, FormError, SubmitButton } from "@/components/ui/form";
import { Notice } from "@/components/ui/notice";
import { TextField } from "@/components/ui/text-field";
import type { Badge } from "@dailies/api/types.gen";
import { useBadgeForm } from "@dailies/client/badges/forms";
import { BADGE_LABELS, describeRejection, listUploadNotes } from "@dailies/client/badges/labels";
import { useToday } from "@dailies/client/time/hooks";
import { isExpiryOptional } from "@dailies/rules/badges";

export function BadgeForm({
  badge,
  onSuccess,
}: {
  badge: Badge;
  onSuccess: (message: string) => void;
}) {
  const { form, uploadPercent } = useBadgeForm(badge.type, onSuccess);
  const today = useToday();
  const rejection = describeRejection(badge);
  return (
    <Form form={form}>
      {rejection && <Notice tone="danger">{rejection}</Notice>}
      <form.Field name="document">
        {(field) => (
          <FileField
            field={field}
            label={BADGE_LABELS.document}
            hint={BADGE_LABELS.documentHint}
            accept="image/jpeg,image/png,image/webp,application/pdf"
          />
        )}
      </form.Field>
      <form.Field name="expiresOn">
        {(field) => (
          <TextField
            field={field}
            label={BADGE_LABELS.expiryDate}
            type="date"
            min={today}
            isOptional={isExpiryOptional(badge.type)}
          />
        )}
      </form.Field>
      {listUploadNotes(badge).map((note) => (
        <Notice key={note}>{note}</Notice>
      ))}
      {form.isSubmitting && <UploadProgress percent={uploadPercent} />}
      <FormError form={form} />
      <DialogActions>
        <SubmitButton form={form}>{BADGE_LABELS.submit}</SubmitButton>
      </DialogActions>
    </Form>
  );
}
