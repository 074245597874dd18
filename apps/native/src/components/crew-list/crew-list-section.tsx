import IconBookmark from "@tabler/icons-react-native/IconBookmark";
import type { UseQueryResult } from "@tanstack/react-query";

import { Card } from "@/components/ui/card";
import { ConfirmButton } from "@/components/ui/confirm-button";
import { QueryBoundary } from "@/components/ui/query-boundary";
import { Section } from "@/components/ui/section";
import { FormSkeleton } from "@/components/ui/skeleton";
import { SubmitButton } from "@/components/ui/submit-button";
import { Text } from "@/components/ui/text";
import { TextField } from "@/components/ui/text-field";
import { useDevice } from "@/device/device";
import { useUnsavedChangesGuard } from "@/hooks/use-unsaved-changes-guard";
import type { CrewListEntry } from "@dailies/api/types.gen";
import { useCrewListEntryForm } from "@dailies/client/crew-list/entry-form";
import {
  CREW_LIST_TEXT,
  describeCrewListEntry,
  getRemoveEntryConfirmation,
  PRIVATE_NOTE_FIELD,
} from "@dailies/client/crew-list/labels";

function EntryForm({ entry }: { entry: CrewListEntry }) {
  const { form, removal, canRemove, submitLabel } = useCrewListEntryForm(
    entry,
    useDevice().toasts.showSuccess,
  );
  useUnsavedChangesGuard(form.hasUnsavedChanges);
  return (
    <Card>
      <Text variant="strong">{describeCrewListEntry(entry)}</Text>
      <form.Field name="note">
        {(field) => <TextField field={field} multiline isOptional {...PRIVATE_NOTE_FIELD} />}
      </form.Field>
      <SubmitButton
        form={form}
        label={submitLabel}
        variant="secondary"
        size="small"
        icon={IconBookmark}
      />
      {canRemove && (
        <ConfirmButton
          label={CREW_LIST_TEXT.removeLabel}
          variant="ghost"
          size="small"
          confirmation={getRemoveEntryConfirmation(entry)}
          isPending={removal.isPending}
          onConfirm={removal.mutate}
        />
      )}
    </Card>
  );
}

export function CrewListSection({ query }: { query: UseQueryResult<CrewListEntry, unknown> }) {
  return (
    <Section title={CREW_LIST_TEXT.title}>
      <QueryBoundary query={query} skeleton={<FormSkeleton fieldCount={1} />}>
        {(entry) => <EntryForm key={entry.userId} entry={entry} />}
      </QueryBoundary>
    </Section>
  );
}
