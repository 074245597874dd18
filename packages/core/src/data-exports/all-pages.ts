import type { Page, PageQuery } from "@dailies/api/paging";
import { LIMITS } from "@dailies/rules/limits";

import type { ActorContext } from "../context";

type ListPage<Item> = (context: ActorContext, query: PageQuery) => Promise<Page<Item>>;

/** Reads each page only once the items of the previous one have been consumed. */
export async function* iterateAllPages<Item>(context: ActorContext, listPage: ListPage<Item>) {
  let cursor: string | undefined;
  do {
    const page = await listPage(context, { limit: LIMITS.pageSize, cursor });
    yield* page.items;
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
}
