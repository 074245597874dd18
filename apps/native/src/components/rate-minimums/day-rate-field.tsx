import { MoneyField } from "@/components/ui/text-field";
import type { FormField } from "@dailies/client/forms/field";
import { useMinimumRateHint } from "@dailies/client/rate-minimums/minimum-hint";
import { ROLE_LABELS } from "@dailies/client/roles/labels";

export function DayRateField({ field, grade }: { field: FormField<string>; grade: string }) {
  return <MoneyField field={field} label={ROLE_LABELS.dayRate} hint={useMinimumRateHint(grade)} />;
}
