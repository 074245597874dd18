import { ApplicationInput } from "@dailies/api/applications";
import { LIMITS } from "@dailies/rules/limits";

import { useClient } from "../context";
import { useApiForm } from "../forms/use-api-form";

export function useApplyForm(jobId: string, onSuccess: (message: string) => unknown) {
  const { http } = useClient();
  const form = useApiForm({
    defaultValues: { note: "" },
    schema: ApplicationInput,
    toInput: ({ note }) => ({ id: jobId, note }),
    send: ({ id, ...body }) =>
      http.POST("/jobs/{id}/applications", { params: { path: { id } }, body }),
    onSuccess: () => onSuccess("Application sent"),
  });
  const noteHint = `${form.values.note.length} of ${LIMITS.noteLength} characters. Contact details are hidden.`;
  return { form, noteHint };
}
