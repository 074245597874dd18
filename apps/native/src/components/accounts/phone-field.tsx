import { TextField } from "@/components/ui/text-field";
import { CONTACT_PRIVACY_NOTE } from "@dailies/client/accounts/contact-form";
import type { FormField } from "@dailies/client/forms/field";

export function PhoneField({ field }: { field: FormField<string> }) {
  return (
    <TextField
      field={field}
      label="Phone number"
      isOptional
      hint={CONTACT_PRIVACY_NOTE}
      inputMode="tel"
      autoComplete="tel"
    />
  );
}
