import { createBlock, listBlocks, removeBlock } from "@dailies/core/blocks/blocks";

import { signedIn } from "../orpc/context";

export const blocksProcedures = {
  list: signedIn.blocks.list.handler(({ context, input }) => listBlocks(context, input)),
  create: signedIn.blocks.create.handler(({ context, input }) => createBlock(context, input.id)),
  remove: signedIn.blocks.remove.handler(async ({ context, input }) => {
    await removeBlock(context, input.id);
    return {};
  }),
};
