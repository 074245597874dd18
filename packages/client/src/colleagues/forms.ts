import { AcceptInvitationInput, InvitationInput } from "@dailies/api/colleagues";
import type { Invitation } from "@dailies/api/types.gen";

import { useAccount } from "../accounts/queries";
import { useClient } from "../context";
import { useApiForm } from "../forms/use-api-form";

export function useInviteForm(onSuccess: (message: string) => unknown) {
  const { http } = useClient();
  const form = useApiForm({
    defaultValues: { email: "" },
    schema: InvitationInput,
    send: (body) => http.POST("/colleagues/invitations", { body }),
    onSuccess(): void {
      form.reset();
      onSuccess("Invitation sent");
    },
  });
  return form;
}

export function useAcceptInvitationForm(invitation: Invitation, onSuccess?: () => unknown) {
  const { http } = useClient();
  const account = useAccount();
  return useApiForm({
    defaultValues: { id: invitation.id, name: account.name ?? "", phone: account.phone ?? "" },
    schema: AcceptInvitationInput,
    send: ({ id, ...body }) =>
      http.POST("/invitations/{id}/accept", { params: { path: { id } }, body }),
    onSuccess,
  });
}
