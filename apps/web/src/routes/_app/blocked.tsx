import { IconBan } from "@tabler/icons-react";
import { createFileRoute } from "@tanstack/react-router";

import { Avatar } from "@/components/ui/avatar";
import { BackLink } from "@/components/ui/back-link";
import { Button } from "@/components/ui/button";
import { CardList } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { PageHeader } from "@/components/ui/page-header";
import { PagedList } from "@/components/ui/paged-list";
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

export const Route = createFileRoute("/_app/blocked")({
  loader: ({ context: { client } }) => {
    void client.queryClient.prefetchInfiniteQuery(getBlocksQuery(client));
  },
  component: BlockedPage,
});

function BlockRow({ block }: { block: Block }) {
  const unblock = useUnblock(block.id);
  return (
    <li className="flex items-center gap-3 px-4 py-3">
      <Avatar id={block.id} name={block.name} />
      <div className="min-w-0 grow">
        <p className="font-semibold">{block.name}</p>
        <p className="text-muted text-[0.8125rem]">{describeBlock(block)}</p>
      </div>
      <Button
        size="sm"
        aria-label={getUnblockLabel(block)}
        isPending={unblock.isPending}
        onClick={() => unblock.mutate()}
      >
        {BLOCK_LABELS.unblock}
      </Button>
    </li>
  );
}

function BlockedPage() {
  const list = usePagedList(getBlocksQuery(useClient()));
  return (
    <div className="mx-auto max-w-2xl">
      <PageHeader
        eyebrow={<BackLink to="/settings">{SCREEN_TITLES.settings}</BackLink>}
        title={SCREEN_TITLES.blocked}
      >
        {BLOCK_LABELS.summary}
      </PageHeader>
      <PagedList list={list} empty={<EmptyState icon={IconBan} {...NO_BLOCKS} />}>
        {(blocks) => (
          <CardList>
            {blocks.map((block) => (
              <BlockRow key={block.id} block={block} />
            ))}
          </CardList>
        )}
      </PagedList>
    </div>
  );
}
