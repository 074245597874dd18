import { BadgeFormInput, BadgeRejectionInput } from "@dailies/api/badges";
import type { ChosenFile } from "@dailies/api/files";
import type { BadgeType } from "@dailies/rules/badges";

import { useClient } from "../context";
import { useUpload } from "../files/use-upload";
import { useApiForm } from "../forms/use-api-form";

const EMPTY_VALUES: { document: ChosenFile | null; expiresOn: string } = {
  document: null,
  expiresOn: "",
};

export function useBadgeForm(type: BadgeType, onSuccess: (message: string) => void) {
  const { http } = useClient();
  const upload = useUpload();
  const form = useApiForm({
    defaultValues: EMPTY_VALUES,
    schema: BadgeFormInput,
    toInput: (values) => ({ ...values, type }),
    send: ({ document, expiresOn }) =>
      http.PUT("/badges/{type}", {
        params: { path: { type } },
        body: { document, expiresOn },
        ...upload.createOptions(),
      }),
    onSuccess: () => onSuccess("Sent for checking"),
  });
  return { form, uploadPercent: upload.percent };
}

export function useRejectBadgeForm(id: string, onSuccess: () => void) {
  const { http } = useClient();
  return useApiForm({
    defaultValues: { reason: "" },
    schema: BadgeRejectionInput,
    toInput: (values) => ({ ...values, id }),
    send: ({ reason }) =>
      http.POST("/staff/badges/{id}/reject", { params: { path: { id } }, body: { reason } }),
    onSuccess,
  });
}
