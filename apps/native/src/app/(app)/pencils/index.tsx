import IconPencil from "@tabler/icons-react-native/IconPencil";

import { openPath } from "@/components/navigation/open-path";
import { CrewPencilCard } from "@/components/pencils/crew-pencil-card";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { ListScreen } from "@/components/ui/list-screen";
import { SkeletonRows } from "@/components/ui/skeleton";
import { CREW_JOB_LABELS } from "@dailies/client/jobs/crew-jobs";
import { NO_OPEN_PENCILS, PENCIL_LABELS } from "@dailies/client/pencils/labels";
import { useOpenPencils } from "@dailies/client/pencils/open-pencils";

export default function OpenPencilsScreen() {
  const emptyAction = (
    <Button
      label={CREW_JOB_LABELS.seeMatching}
      role="link"
      variant="secondary"
      size="small"
      onPress={() => openPath("/home")}
    />
  );
  return (
    <ListScreen
      title={PENCIL_LABELS.openPencils}
      list={useOpenPencils()}
      getKey={(pencil) => pencil.id}
      renderItem={(pencil) => <CrewPencilCard key={pencil.id} pencil={pencil} />}
      skeleton={<SkeletonRows hasAvatar />}
      empty={<EmptyState icon={IconPencil} action={emptyAction} {...NO_OPEN_PENCILS} />}
    />
  );
}
