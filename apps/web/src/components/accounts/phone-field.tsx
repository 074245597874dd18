import { TextField } from "@/components/ui/text-field";
import { ACCOUNT_LABELS } from "@dailies/client/accounts/labels";
import type { FormField } from "@dailies/client/forms/field";

export function PhoneField({ field }: { field: FormField<string> }) {
  return (
    <TextField
      field={field}
      label={ACCOUNT_LABELS.phone}
      hint={ACCOUNT_LABELS.contactNote}
      type="tel"
      autoComplete="tel"
      isOptional
    />
  );
}
