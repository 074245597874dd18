import { useMutation } from "@tanstack/react-query";

import type { ChosenFile } from "@dailies/api/files";

import { useClient } from "../context";
import { useUpload } from "../files/use-upload";
import { getErrorMessage } from "../http/api-error";

export function usePhotoUpload() {
  const { http } = useClient();
  const upload = useUpload();
  const mutation = useMutation({
    mutationFn: (photo: ChosenFile) =>
      http.PUT("/profile/photo", { body: { photo }, ...upload.createOptions() }),
    meta: { hasInlineError: true },
  });
  return {
    uploadPhoto: mutation.mutate,
    isUploading: mutation.isPending,
    percent: upload.percent,
    errorMessage: mutation.error ? getErrorMessage(mutation.error) : undefined,
  };
}

export function useRemovePhoto() {
  const { http } = useClient();
  return useMutation({ mutationFn: () => http.DELETE("/profile/photo") });
}

export function useRemoveCredit(id: string) {
  const { http } = useClient();
  return useMutation({
    mutationFn: () => http.DELETE("/profile/credits/{id}", { params: { path: { id } } }),
  });
}
