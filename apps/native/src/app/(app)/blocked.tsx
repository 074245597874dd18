import IconBan from "@tabler/icons-react-native/IconBan";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { ListRow } from "@/components/ui/list-row";
import { ListScreen } from "@/components/ui/list-screen";
import type { Block } from "@dailies/api/types.gen";
import {
  BLOCK_LABELS,
  describeBlock,
  getUnblockLabel,
  NO_BLOCKS,
} from "@dailies/client/blocks/labels";
import { useUnblock } from "@dailies/client/blocks/mutations";
import { getBlocksQuery } from "@dailies/client/blocks/queries";
import { useClient } from "@dailies/client/context";
import { usePagedList } from "@dailies/client/paging";
import { SCREEN_TITLES } from "@dailies/client/screen-titles";

function BlockRow({ block }: { block: Block }) {
  const unblock = useUnblock(block.id);
  return (
    <ListRow
      title={block.name}
      subtitle={describeBlock(block)}
      trailing={
        <Button
          label={BLOCK_LABELS.unblock}
          variant="secondary"
          size="small"
          aria-label={getUnblockLabel(block)}
          isPending={unblock.isPending}
          onPress={unblock.mutate}
        />
      }
    />
  );
}

export default function BlockedScreen() {
  const list = usePagedList(getBlocksQuery(useClient()));
  return (
    <ListScreen
      title={SCREEN_TITLES.blocked}
      subtitle={BLOCK_LABELS.summary}
      list={list}
      getKey={(block) => block.id}
      renderItem={(block) => <BlockRow key={block.id} block={block} />}
      empty={<EmptyState icon={IconBan} {...NO_BLOCKS} />}
    />
  );
}
