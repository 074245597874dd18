import { TextField } from "@/components/ui/text-field";
import { ACCOUNT_LABELS } from "@dailies/client/accounts/labels";
import type { FormField } from "@dailies/client/forms/field";

export function NameField(props: { field: FormField<string>; isOptional?: boolean }) {
  return <TextField {...props} label={ACCOUNT_LABELS.name} autoComplete="name" />;
}
