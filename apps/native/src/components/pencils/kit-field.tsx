import { Checkbox } from "@/components/ui/checkbox";
import { Field } from "@/components/ui/field";
import { CREW_LABELS } from "@dailies/client/crew/labels";
import type { KitOption } from "@dailies/client/pencils/kit";

export function KitField({ options }: { options: KitOption[] }) {
  return (
    <Field label={CREW_LABELS.kit}>
      {options.map(({ label, isSelected, setSelected }, index) => (
        <Checkbox key={index} label={label} value={isSelected} onChange={setSelected} />
      ))}
    </Field>
  );
}
