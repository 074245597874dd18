import IconPencil from "@tabler/icons-react-native/IconPencil";
import { router } from "expo-router";

import { ProductionPencilCard } from "@/components/pencils/production-pencil-card";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { ListScreen } from "@/components/ui/list-screen";
import type { ScreenProps } from "@/components/ui/screen";
import { useClient } from "@dailies/client/context";
import { NO_JOB_PENCILS, SEE_SUGGESTED_LABEL } from "@dailies/client/jobs/details";
import { usePagedList } from "@dailies/client/paging";
import { getPencilsQuery } from "@dailies/client/pencils/queries";

export function JobPencils({ jobId, ...screen }: ScreenProps & { jobId: string }) {
  const list = usePagedList(getPencilsQuery(useClient(), { jobId }));
  const emptyAction = (
    <Button
      label={SEE_SUGGESTED_LABEL}
      variant="secondary"
      size="small"
      onPress={() => router.setParams({ tab: "suggested" })}
    />
  );

  return (
    <ListScreen
      {...screen}
      list={list}
      getKey={(pencil) => pencil.id}
      renderItem={(pencil) => <ProductionPencilCard key={pencil.id} pencil={pencil} />}
      empty={<EmptyState icon={IconPencil} action={emptyAction} {...NO_JOB_PENCILS} />}
    />
  );
}
