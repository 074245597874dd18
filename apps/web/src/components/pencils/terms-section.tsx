import { Card } from "@/components/ui/card";
import { DetailSection } from "@/components/ui/detail-layout";
import { ExpandableText } from "@/components/ui/expandable-text";
import { TermList } from "@/components/ui/term-list";
import type { Pencil } from "@dailies/api/types.gen";
import { CREW_LABELS } from "@dailies/client/crew/labels";
import { PENCIL_LABELS } from "@dailies/client/pencils/labels";
import { formatPencilKit, listPencilTerms } from "@dailies/client/pencils/terms";
import { useToday } from "@dailies/client/time/hooks";

export function TermsSection({ pencil, hasCallSheet }: { pencil: Pencil; hasCallSheet?: boolean }) {
  const terms = listPencilTerms(pencil, useToday(), { hasCallSheet });
  const kit = formatPencilKit(pencil);
  return (
    <>
      <DetailSection title={PENCIL_LABELS.terms}>
        <Card>
          <TermList terms={terms} />
        </Card>
      </DetailSection>
      {kit && (
        <DetailSection title={CREW_LABELS.kit}>
          <Card>
            <ExpandableText text={kit} />
          </Card>
        </DetailSection>
      )}
    </>
  );
}
