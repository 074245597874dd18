import { TextField } from "@/components/ui/text-field";
import { ACCOUNT_LABELS } from "@dailies/client/accounts/labels";
import type { FormField } from "@dailies/client/forms/field";

export function PhoneField({ field }: { field: FormField<string> }) {
  return (
    <TextField
      field={field}
      label={ACCOUNT_LABELS.phone}
      isOptional
      hint={ACCOUNT_LABELS.contactNote}
      inputMode="tel"
      autoComplete="tel"
    />
  );
}
