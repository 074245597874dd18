import type { Page, PageQuery } from "@dailies/api/paging";
import { LIMITS } from "@dailies/rules/limits";

import type { ActorContext } from "../context";

type ListPage<Item> = (context: ActorContext, query: PageQuery) => Promise<Page<Item>>;

export async function listAllPages<Item>(context: ActorContext, listPage: ListPage<Item>) {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await listPage(context, { limit: LIMITS.pageSize, cursor });
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}
