import { inviteColleague, revokeInvitation } from "@dailies/core/colleagues/invite";
import { leaveCompany, listColleagues, removeColleague } from "@dailies/core/colleagues/membership";
import {
  acceptInvitation,
  declineInvitation,
  listOwnInvitations,
} from "@dailies/core/colleagues/respond";

import { signedIn } from "../orpc/context";

const { colleagues } = signedIn;

export const colleaguesProcedures = {
  list: colleagues.list.handler(({ context }) => listColleagues(context)),
  invite: colleagues.invite.handler(({ context, input }) => inviteColleague(context, input.email)),
  revokeInvitation: colleagues.revokeInvitation.handler(({ context, input }) =>
    revokeInvitation(context, input.id),
  ),
  remove: colleagues.remove.handler(({ context, input }) => removeColleague(context, input.userId)),
  leave: colleagues.leave.handler(({ context }) => leaveCompany(context)),
  listInvitations: colleagues.listInvitations.handler(({ context }) => listOwnInvitations(context)),
  acceptInvitation: colleagues.acceptInvitation.handler(({ context, input }) =>
    acceptInvitation(context, input),
  ),
  declineInvitation: colleagues.declineInvitation.handler(({ context, input }) =>
    declineInvitation(context, input.id),
  ),
};
