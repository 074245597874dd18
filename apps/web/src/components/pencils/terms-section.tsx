import { Card } from "@/components/ui/card";
import { DetailSection } from "@/components/ui/detail-layout";
import type { Pencil } from "@dailies/api/types.gen";
import { PENCIL_LABELS } from "@dailies/client/pencils/labels";
import { listPencilTerms } from "@dailies/client/pencils/terms";
import { useToday } from "@dailies/client/time/hooks";

export function TermsSection({ pencil, hasCallSheet }: { pencil: Pencil; hasCallSheet?: boolean }) {
  const terms = listPencilTerms(pencil, useToday(), { hasCallSheet });
  return (
    <DetailSection title={PENCIL_LABELS.terms}>
      <Card>
        <dl className="space-y-3">
          {terms.map(({ label, value }) => (
            <div key={label} className="flex gap-4">
              <dt className="text-muted w-20 shrink-0 sm:w-28">{label}</dt>
              <dd className="min-w-0 whitespace-pre-line">{value}</dd>
            </div>
          ))}
        </dl>
      </Card>
    </DetailSection>
  );
}
