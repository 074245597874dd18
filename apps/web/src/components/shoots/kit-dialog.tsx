import { KitField } from "@/components/pencils/kit-field";
import { Button } from "@/components/ui/button";
import { Dialog } from "@/components/ui/dialog";
import { COMMON_LABELS } from "@dailies/client/common-labels";
import type { Crewing } from "@dailies/client/shoots/crewing";

export function KitDialog({ editor: { content, closeEditor } }: { editor: Crewing["kitEditor"] }) {
  if (!content) return null;

  return (
    <Dialog open onOpenChange={closeEditor} title={content.title} className="sm:max-w-md">
      <KitField options={content.options} />
      <Button variant="primary" className="mt-4 w-full" onClick={closeEditor}>
        {COMMON_LABELS.done}
      </Button>
    </Dialog>
  );
}
