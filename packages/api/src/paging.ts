import * as z from "zod";

import { LIMITS } from "@dailies/rules/limits";

const DEFAULT_PAGE_SIZE = 20;
export const INVALID_CURSOR_MESSAGE = "That page link is not valid.";
const PAGE_SIZE_MESSAGE = `Page size must be between 1 and ${LIMITS.pageSize}.`;

export const PageQuery = z.object({
  limit: z
    .int(PAGE_SIZE_MESSAGE)
    .min(1, PAGE_SIZE_MESSAGE)
    .max(LIMITS.pageSize, PAGE_SIZE_MESSAGE)
    .default(DEFAULT_PAGE_SIZE),
  cursor: z.uuid(INVALID_CURSOR_MESSAGE).optional(),
});
export type PageQuery = z.infer<typeof PageQuery>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function definePage<Item extends z.ZodType>(item: Item) {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}
