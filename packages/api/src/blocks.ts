import { oc } from "@orpc/contract";
import * as z from "zod";

import { IdParam } from "./fields";
import { definePage, PageQuery } from "./paging";

export const Block = z
  .object({
    id: z.string().describe("The blocked crew member's user id, or the blocked company's id."),
    name: z.string(),
    createdAt: z.date(),
  })
  .meta({ id: "Block" });
export type Block = z.infer<typeof Block>;

export const blocksContract = {
  list: oc
    .route({ method: "GET", path: "/blocks", summary: "List who the caller's side has blocked" })
    .input(PageQuery)
    .output(definePage(Block)),
  create: oc
    .route({
      method: "PUT",
      path: "/blocks/{id}",
      summary: "Block a company (as crew) or a crew member (as a production)",
    })
    .input(IdParam)
    .output(Block),
  remove: oc
    .route({ method: "DELETE", path: "/blocks/{id}", summary: "Remove own block" })
    .input(IdParam)
    .output(z.object({})),
};
