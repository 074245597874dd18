import IconPencil from "@tabler/icons-react-native/IconPencil";

import { Card } from "@/components/ui/card";
import { LinkRow } from "@/components/ui/link-row";
import { ListStatus } from "@/components/ui/list-status";
import { Section } from "@/components/ui/section";
import { SkeletonRows } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { NO_OPEN_PENCILS, PENCIL_LABELS } from "@dailies/client/pencils/labels";
import { useOpenPencils } from "@dailies/client/pencils/open-pencils";

import { CrewPencilCard } from "./crew-pencil-card";

/** Home's header is not virtualised, so further pencils are on a screen of their own. */
const MAX_CARD_COUNT = 5;

export function OpenPencils() {
  const list = useOpenPencils();

  return (
    <Section title={PENCIL_LABELS.openPencils}>
      {list.items.slice(0, MAX_CARD_COUNT).map((pencil) => (
        <CrewPencilCard key={pencil.id} pencil={pencil} />
      ))}
      {list.items.length > MAX_CARD_COUNT && (
        <LinkRow href="/pencils" icon={IconPencil} title="All open pencils" />
      )}
      {list.isPending && <SkeletonRows rowCount={1} />}
      {!list.isPending && list.items.length === 0 && (
        <ListStatus
          list={list}
          empty={
            <Card>
              <Text variant="caption">{NO_OPEN_PENCILS}</Text>
            </Card>
          }
        />
      )}
    </Section>
  );
}
