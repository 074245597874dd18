import { offerPencil } from "@dailies/core/pencils/offer";
import { getHoldSummary, getPencil, listPencils } from "@dailies/core/pencils/read";
import { acceptPencil, declinePencil, releasePencil } from "@dailies/core/pencils/respond";

import { signedIn } from "../orpc/context";

export const pencilsProcedures = {
  offer: signedIn.pencils.offer.handler(({ context, input }) => offerPencil(context, input)),
  list: signedIn.pencils.list.handler(({ context, input }) => listPencils(context, input)),
  getHoldSummary: signedIn.pencils.getHoldSummary.handler(({ context }) => getHoldSummary(context)),
  get: signedIn.pencils.get.handler(({ context, input }) => getPencil(context, input.id)),
  accept: signedIn.pencils.accept.handler(({ context, input }) => acceptPencil(context, input.id)),
  decline: signedIn.pencils.decline.handler(({ context, input }) =>
    declinePencil(context, input.id),
  ),
  release: signedIn.pencils.release.handler(({ context, input }) =>
    releasePencil(context, input.id),
  ),
};
