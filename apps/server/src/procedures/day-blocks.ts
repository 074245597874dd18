import { createDayBlock, removeDayBlock } from "@dailies/core/day-blocks/day-blocks";

import { signedIn } from "../orpc/context";

export const dayBlocksProcedures = {
  create: signedIn.dayBlocks.create.handler(({ context, input }) => createDayBlock(context, input)),
  remove: signedIn.dayBlocks.remove.handler(({ context, input }) =>
    removeDayBlock(context, input.id),
  ),
};
