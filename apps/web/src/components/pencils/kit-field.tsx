import { Checkbox } from "@/components/ui/checkbox";
import { CREW_LABELS } from "@dailies/client/crew/labels";
import type { KitOption } from "@dailies/client/pencils/kit";

export function KitField({ options }: { options: KitOption[] }) {
  return (
    <fieldset className="min-w-0">
      <legend className="font-medium">{CREW_LABELS.kit}</legend>
      {options.map(({ label, isSelected, setSelected }, index) => (
        <Checkbox key={index} label={label} checked={isSelected} onCheckedChange={setSelected} />
      ))}
    </fieldset>
  );
}
