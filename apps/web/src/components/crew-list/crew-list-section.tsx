import { IconBookmark } from "@tabler/icons-react";
import { useQuery } from "@tanstack/react-query";
import { toast } from "sonner";

import { Button } from "@/components/ui/button";
import { CardSection } from "@/components/ui/card-section";
import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { ErrorState } from "@/components/ui/error-state";
import { Form, FormError, SubmitButton } from "@/components/ui/form";
import { Skeleton } from "@/components/ui/skeleton";
import { TextareaField } from "@/components/ui/text-field";
import { UnsavedChangesGuard } from "@/components/ui/unsaved-changes-guard";
import type { CrewListEntry } from "@dailies/api/types.gen";
import { useAccount } from "@dailies/client/accounts/queries";
import { useClient } from "@dailies/client/context";
import { useCrewListEntryForm } from "@dailies/client/crew-list/entry-form";
import {
  CREW_LIST_TEXT,
  describeCrewListEntry,
  getRemoveEntryConfirmation,
  PRIVATE_NOTE_FIELD,
} from "@dailies/client/crew-list/labels";
import { getCrewListEntryQuery } from "@dailies/client/crew-list/queries";

function EntryForm({ entry }: { entry: CrewListEntry }) {
  const { form, removal, canRemove, submitLabel } = useCrewListEntryForm(entry, toast.success);
  return (
    <Form form={form} className="gap-3.5">
      <p className="font-semibold">{describeCrewListEntry(entry)}</p>
      <form.Field name="note">
        {(field) => <TextareaField field={field} isOptional {...PRIVATE_NOTE_FIELD} />}
      </form.Field>
      <FormError form={form} />
      <div className="flex flex-wrap gap-2">
        <SubmitButton form={form} variant="secondary" icon={IconBookmark}>
          {submitLabel}
        </SubmitButton>
        {canRemove && (
          <ConfirmDialog
            trigger={<Button variant="ghost">{CREW_LIST_TEXT.removeLabel}</Button>}
            onConfirm={removal.mutateAsync}
            {...getRemoveEntryConfirmation(entry)}
          />
        )}
      </div>
      <UnsavedChangesGuard form={form} />
    </Form>
  );
}

export function CrewListSection({ userId }: { userId: string }) {
  const isProduction = useAccount().role === "production";
  const {
    data: entry,
    error,
    refetch,
  } = useQuery({ ...getCrewListEntryQuery(useClient(), userId), enabled: isProduction });
  if (!isProduction) return null;
  if (!entry && error) return <ErrorState error={error} onRetry={refetch} />;
  return (
    <CardSection title={CREW_LIST_TEXT.title}>
      {entry ? <EntryForm key={userId} entry={entry} /> : <Skeleton className="h-64" />}
    </CardSection>
  );
}
