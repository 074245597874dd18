import { Checkbox } from "@/components/ui/checkbox";
import { ExpandableList } from "@/components/ui/expandable-list";
import { CREW_LABELS, INITIAL_KIT_COUNT } from "@dailies/client/crew/labels";
import type { KitOption } from "@dailies/client/pencils/kit";

export function KitField({ options }: { options: KitOption[] }) {
  return (
    <fieldset className="flex min-w-0 flex-col">
      <legend className="font-medium">{CREW_LABELS.kit}</legend>
      <ExpandableList items={options} initialCount={INITIAL_KIT_COUNT}>
        {({ index, label, isSelected, setSelected }) => (
          <Checkbox key={index} label={label} checked={isSelected} onCheckedChange={setSelected} />
        )}
      </ExpandableList>
    </fieldset>
  );
}
