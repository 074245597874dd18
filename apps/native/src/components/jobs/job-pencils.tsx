import IconPencil from "@tabler/icons-react-native/IconPencil";

import { PencilCard } from "@/components/pencils/pencil-card";
import { EmptyState } from "@/components/ui/empty-state";
import { ListScreen } from "@/components/ui/list-screen";
import type { ScreenProps } from "@/components/ui/screen";
import { useClient } from "@dailies/client/context";
import { NO_JOB_PENCILS } from "@dailies/client/jobs/labels";
import { useOpenJobPencils } from "@dailies/client/jobs/open-pencils";
import { usePagedList } from "@dailies/client/paging";
import { getPencilsQuery } from "@dailies/client/pencils/queries";

export function JobPencils({ jobId, ...screen }: ScreenProps & { jobId: string }) {
  const list = usePagedList(getPencilsQuery(useClient(), { jobId }));
  return (
    <ListScreen
      {...screen}
      list={list}
      getKey={(pencil) => pencil.id}
      renderItem={(pencil) => <PencilCard key={pencil.id} pencil={pencil} />}
      empty={<EmptyState icon={IconPencil} {...NO_JOB_PENCILS} />}
    />
  );
}

export function OpenJobPencils({ jobId }: { jobId: string }) {
  const { items } = useOpenJobPencils(jobId);
  return items.map((pencil) => <PencilCard key={pencil.id} pencil={pencil} />);
}
