import { IconPencil } from "@tabler/icons-react";

import { ProductionPencilCard } from "@/components/pencils/production-pencil-card";
import { EmptyState } from "@/components/ui/empty-state";
import { PagedList } from "@/components/ui/paged-list";
import type { Job } from "@dailies/api/types.gen";
import { NO_JOB_PENCILS } from "@dailies/client/jobs/details";
import { useJobPencils } from "@dailies/client/pencils/open-pencils";

import { SuggestedCrewLink } from "./suggested-crew-link";

export function JobPencils({ job }: { job: Job }) {
  const list = useJobPencils(job.id);
  return (
    <PagedList
      list={list}
      empty={
        <EmptyState
          icon={IconPencil}
          action={<SuggestedCrewLink job={job} />}
          {...NO_JOB_PENCILS}
        />
      }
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
