import IconLayoutGrid from "@tabler/icons-react-native/IconLayoutGrid";
import IconPlus from "@tabler/icons-react-native/IconPlus";
import { router } from "expo-router";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { LinkRow } from "@/components/ui/link-row";
import { ListScreen } from "@/components/ui/list-screen";
import { Text } from "@/components/ui/text";
import { useClient } from "@dailies/client/context";
import { usePagedList } from "@dailies/client/paging";
import { SCREEN_TITLES } from "@dailies/client/screen-titles";
import {
  describeShoot,
  formatShootCounts,
  NO_SHOOTS,
  SHOOT_LABELS,
} from "@dailies/client/shoots/labels";
import { getShootsQuery } from "@dailies/client/shoots/queries";
import { useToday } from "@dailies/client/time/hooks";

export default function ShootsScreen() {
  const today = useToday();
  const list = usePagedList(getShootsQuery(useClient()));
  return (
    <ListScreen
      title={SCREEN_TITLES.shoots}
      list={list}
      getKey={(shoot) => shoot.id}
      renderItem={(shoot) => (
        <LinkRow
          href={`/shoots/${shoot.id}`}
          title={shoot.name}
          subtitle={describeShoot(shoot, today)}
        >
          <Text className="mt-1 text-sm">{formatShootCounts(shoot)}</Text>
        </LinkRow>
      )}
      empty={<EmptyState icon={IconLayoutGrid} {...NO_SHOOTS} />}
      footer={
        <Button
          label={SHOOT_LABELS.newShoot}
          role="link"
          icon={IconPlus}
          onPress={() => router.navigate("/shoots/new")}
        />
      }
    />
  );
}
