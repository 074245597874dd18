import IconPencil from "@tabler/icons-react-native/IconPencil";

import { ProductionPencilCard } from "@/components/pencils/production-pencil-card";
import { EmptyState } from "@/components/ui/empty-state";
import { ListScreen } from "@/components/ui/list-screen";
import type { ScreenProps } from "@/components/ui/screen";
import type { Job } from "@dailies/api/types.gen";
import { NO_JOB_PENCILS } from "@dailies/client/jobs/details";
import { useJobPencils } from "@dailies/client/pencils/open-pencils";

import { SuggestedCrewLink } from "./suggested-crew-link";

export function JobPencils({ job, ...screen }: ScreenProps & { job: Job }) {
  const list = useJobPencils(job.id);

  return (
    <ListScreen
      {...screen}
      list={list}
      getKey={(pencil) => pencil.id}
      renderItem={(pencil) => <ProductionPencilCard key={pencil.id} pencil={pencil} />}
      empty={
        <EmptyState
          icon={IconPencil}
          action={<SuggestedCrewLink job={job} />}
          {...NO_JOB_PENCILS}
        />
      }
    />
  );
}
