import { approveBadge, rejectBadge } from "@dailies/core/badges/decide";
import { listOwnBadges, listPendingBadges } from "@dailies/core/badges/read";
import { removeBadge, uploadBadge } from "@dailies/core/badges/upload";

import { signedIn } from "../orpc/context";

const { badges } = signedIn;

export const badgesProcedures = {
  list: badges.list.handler(({ context }) => listOwnBadges(context)),
  upload: badges.upload.handler(({ context, input }) => uploadBadge(context, input)),
  remove: badges.remove.handler(({ context, input }) => removeBadge(context, input.type)),
  listPending: badges.listPending.handler(({ context, input }) =>
    listPendingBadges(context, input),
  ),
  approve: badges.approve.handler(({ context, input }) => approveBadge(context, input.id)),
  reject: badges.reject.handler(({ context, input }) => rejectBadge(context, input)),
};
