import { IconPencil } from "@tabler/icons-react";

import { ProductionPencilCard } from "@/components/pencils/production-pencil-card";
import { ButtonLink } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { PagedList } from "@/components/ui/paged-list";
import { useClient } from "@dailies/client/context";
import { NO_JOB_PENCILS, SEE_SUGGESTED_LABEL } from "@dailies/client/jobs/details";
import { usePagedList } from "@dailies/client/paging";
import { getPencilsQuery } from "@dailies/client/pencils/queries";

export function JobPencils({ jobId }: { jobId: string }) {
  const list = usePagedList(getPencilsQuery(useClient(), { jobId }));
  const emptyAction = (
    <ButtonLink to="/jobs/$id" params={{ id: jobId }} search={{ tab: "suggested" }}>
      {SEE_SUGGESTED_LABEL}
    </ButtonLink>
  );
  return (
    <PagedList
      list={list}
      empty={<EmptyState icon={IconPencil} action={emptyAction} {...NO_JOB_PENCILS} />}
    >
      {(pencils) => (
        <div className="grid grid-cols-1 items-start gap-3.5 md:grid-cols-2">
          {pencils.map((pencil) => (
            <ProductionPencilCard key={pencil.id} pencil={pencil} />
          ))}
        </div>
      )}
    </PagedList>
  );
}
