import { ButtonLink } from "@/components/ui/button";
import { PageHeader } from "@/components/ui/page-header";
import type { Pencil } from "@dailies/api/types.gen";

/** The header of a pencil's page and of its booking's page. */
export function PencilHeader({ pencil, eyebrow }: { pencil: Pencil; eyebrow: string }) {
  return (
    <PageHeader
      eyebrow={eyebrow}
      title={pencil.job.title}
      actions={
        <ButtonLink to="/jobs/$id" params={{ id: pencil.jobId }} size="sm">
          View job
        </ButtonLink>
      }
    />
  );
}
