import { Checkbox } from "@/components/ui/checkbox";
import { ExpandableList } from "@/components/ui/expandable-list";
import { Field } from "@/components/ui/field";
import { CREW_LABELS, INITIAL_KIT_COUNT } from "@dailies/client/crew/labels";
import type { KitOption } from "@dailies/client/pencils/kit";

export function KitField({ options }: { options: KitOption[] }) {
  return (
    <Field label={CREW_LABELS.kit}>
      <ExpandableList items={options} initialCount={INITIAL_KIT_COUNT}>
        {({ index, label, isSelected, setSelected }) => (
          <Checkbox key={index} label={label} value={isSelected} onChange={setSelected} />
        )}
      </ExpandableList>
    </Field>
  );
}
