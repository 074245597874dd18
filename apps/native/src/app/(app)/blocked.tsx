import IconBan from "@tabler/icons-react-native/IconBan";

import { Avatar } from "@/components/ui/avatar";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { ListRow } from "@/components/ui/list-row";
import { ListScreen } from "@/components/ui/list-screen";
import type { Block } from "@dailies/api/types.gen";
import { BLOCKS_SUMMARY, describeBlock, NO_BLOCKS } from "@dailies/client/blocks/labels";
import { useUnblock } from "@dailies/client/blocks/mutations";
import { getBlocksQuery } from "@dailies/client/blocks/queries";
import { useClient } from "@dailies/client/context";
import { usePagedList } from "@dailies/client/paging";

function BlockRow({ block }: { block: Block }) {
  const unblock = useUnblock(block.id);
  return (
    <ListRow
      title={block.name}
      subtitle={describeBlock(block)}
      leading={<Avatar id={block.id} name={block.name} size={40} />}
      trailing={
        <Button
          label="Unblock"
          variant="secondary"
          size="small"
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
      title="Blocked accounts"
      subtitle={BLOCKS_SUMMARY}
      list={list}
      getKey={(block) => block.id}
      renderItem={(block) => <BlockRow key={block.id} block={block} />}
      empty={<EmptyState icon={IconBan} {...NO_BLOCKS} />}
    />
  );
}
