import { useMutation } from "@tanstack/react-query";

import { SavedCrewInput } from "@dailies/api/crew-list";
import type { CrewListEntry } from "@dailies/api/types.gen";

import { useClient } from "../context";
import { useApiForm } from "../forms/use-api-form";

/** Submitting saves the crew member together with the note, which may be empty. */
export function useCrewListEntryForm(
  entry: CrewListEntry,
  onSuccess: (message: string) => unknown,
) {
  const { http } = useClient();
  const params = { path: { userId: entry.userId } };
  const form = useApiForm({
    defaultValues: { userId: entry.userId, note: entry.note },
    schema: SavedCrewInput,
    send: ({ note }) => http.PUT("/crew-list/{userId}", { params, body: { note } }),
    onSuccess(): void {
      form.reset();
      onSuccess("Saved to your crew list");
    },
  });
  const removal = useMutation({
    mutationFn: () => http.DELETE("/crew-list/{userId}", { params }),
    onSuccess: () => form.reset(),
  });
  const wasBooked = entry.bookingCount > 0;
  return {
    form,
    removal,
    // Booked crew stay on the list whether or not they are saved.
    canRemove: entry.isSaved && !wasBooked,
    submitLabel: entry.isSaved || wasBooked ? "Save note" : "Save to crew list",
  };
}
