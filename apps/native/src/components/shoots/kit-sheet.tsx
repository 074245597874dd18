import { KitField } from "@/components/pencils/kit-field";
import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { COMMON_LABELS } from "@dailies/client/common-labels";
import type { Crewing } from "@dailies/client/shoots/crewing";

export function KitSheet({ editor: { content, closeEditor } }: { editor: Crewing["kitEditor"] }) {
  if (!content) return null;

  return (
    <Sheet
      isOpen
      title={content.title}
      onClose={closeEditor}
      footer={<Button label={COMMON_LABELS.done} onPress={closeEditor} />}
    >
      <KitField options={content.options} />
    </Sheet>
  );
}
