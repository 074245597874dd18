import { CrewPencilCard } from "@/components/pencils/crew-pencil-card";
import { ListScreen } from "@/components/ui/list-screen";
import { Text } from "@/components/ui/text";
import { NO_OPEN_PENCILS, PENCIL_LABELS } from "@dailies/client/pencils/labels";
import { useOpenPencils } from "@dailies/client/pencils/open-pencils";

export default function OpenPencilsScreen() {
  return (
    <ListScreen
      title={PENCIL_LABELS.openPencils}
      list={useOpenPencils()}
      getKey={(pencil) => pencil.id}
      renderItem={(pencil) => <CrewPencilCard key={pencil.id} pencil={pencil} />}
      empty={<Text variant="muted">{NO_OPEN_PENCILS}</Text>}
    />
  );
}
