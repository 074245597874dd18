import { router } from "expo-router";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { ListStatus } from "@/components/ui/list-status";
import { Section } from "@/components/ui/section";
import { SkeletonRows } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { NO_OPEN_PENCILS_NOTE, PENCIL_LABELS } from "@dailies/client/pencils/labels";
import { useHomePencils } from "@dailies/client/pencils/open-pencils";

import { CrewPencilCard } from "./crew-pencil-card";

export function OpenPencils() {
  const { list, allPencilsLabel } = useHomePencils();

  return (
    <Section title={PENCIL_LABELS.openPencils}>
      {list.items.map((pencil) => (
        <CrewPencilCard key={pencil.id} pencil={pencil} />
      ))}
      {allPencilsLabel !== null && (
        <Button
          label={allPencilsLabel}
          role="link"
          variant="secondary"
          size="small"
          onPress={() => router.navigate("/pencils")}
        />
      )}
      {list.isPending && <SkeletonRows rowCount={1} hasAvatar />}
      {!list.isPending && list.items.length === 0 && (
        <ListStatus
          list={list}
          empty={
            <Card>
              <Text variant="caption">{NO_OPEN_PENCILS_NOTE}</Text>
            </Card>
          }
        />
      )}
    </Section>
  );
}
