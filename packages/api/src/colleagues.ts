import { oc } from "@orpc/contract";
import * as z from "zod";

import { Account } from "./accounts";
import { defineLine, Id, IdParam, PhoneField } from "./fields";
import { definePage } from "./paging";
import { EmailField } from "./sessions";

/** @public Exported for scripts/generate.ts, which names its type. */
export const Colleague = z
  .object({
    userId: z.string(),
    name: z.string().describe("Empty if the member has typed none."),
    email: z.string(),
    isOwner: z.boolean(),
  })
  .meta({ id: "Colleague" });

export const Invitation = z
  .object({
    id: z.string(),
    email: z.string(),
    companyName: z.string(),
    ownerName: z.string(),
    expiresAt: z.date(),
  })
  .meta({ id: "Invitation" });
export type Invitation = z.infer<typeof Invitation>;

export const Colleagues = z
  .object({
    members: z.array(Colleague).describe("In the order in which they would inherit ownership."),
    invitations: z.array(Invitation),
  })
  .meta({ id: "Colleagues" });
export type Colleagues = z.infer<typeof Colleagues>;

export const InvitationInput = z.object({ email: EmailField });

export const AcceptInvitationInput = z.object({
  id: Id,
  name: defineLine("Your name"),
  phone: PhoneField,
});
export type AcceptInvitationInput = z.infer<typeof AcceptInvitationInput>;

export const colleaguesContract = {
  list: oc
    .route({
      method: "GET",
      path: "/colleagues",
      summary: "List the company's members and invitations",
    })
    .output(Colleagues),
  invite: oc
    .route({
      method: "POST",
      path: "/colleagues/invitations",
      summary: "Invite a colleague (owner only)",
    })
    .input(InvitationInput)
    .output(Colleagues),
  revokeInvitation: oc
    .route({
      method: "DELETE",
      path: "/colleagues/invitations/{id}",
      summary: "Revoke an invitation (owner only)",
    })
    .input(IdParam)
    .output(Colleagues),
  remove: oc
    .route({
      method: "DELETE",
      path: "/colleagues/{userId}",
      summary: "Remove a colleague (owner only)",
    })
    .input(z.object({ userId: Id }))
    .output(Colleagues),
  leave: oc
    .route({ method: "POST", path: "/company/leave", summary: "Leave the company" })
    .output(Account),
  listInvitations: oc
    .route({ method: "GET", path: "/invitations", summary: "List invitations to own address" })
    .output(definePage(Invitation)),
  acceptInvitation: oc
    .route({
      method: "POST",
      path: "/invitations/{id}/accept",
      summary: "Join the inviting company",
    })
    .input(AcceptInvitationInput)
    .output(Account),
  declineInvitation: oc
    .route({ method: "POST", path: "/invitations/{id}/decline", summary: "Decline an invitation" })
    .input(IdParam)
    .output(definePage(Invitation)),
};
