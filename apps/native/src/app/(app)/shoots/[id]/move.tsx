import { router, useLocalSearchParams } from "expo-router";

import { BookingsToCancel } from "@/components/shoots/bookings-to-cancel";
import { MovePreview } from "@/components/shoots/move-preview";
import { ResultItem } from "@/components/shoots/result-item";
import { ShootQueryScreen } from "@/components/shoots/shoot-query-screen";
import { Button } from "@/components/ui/button";
import { DatesField } from "@/components/ui/date-picker";
import { ListScreen } from "@/components/ui/list-screen";
import { SegmentedField } from "@/components/ui/segmented";
import { FormSkeleton } from "@/components/ui/skeleton";
import { SubmitButton } from "@/components/ui/submit-button";
import { useUnsavedChangesGuard } from "@/hooks/use-unsaved-changes-guard";
import type { Shoot } from "@dailies/api/types.gen";
import { toLoadedList } from "@dailies/client/paging";
import { PENCIL_LABELS } from "@dailies/client/pencils/labels";
import { EXPIRY_OPTIONS } from "@dailies/client/pencils/offer-terms";
import { SHOOT_LABELS } from "@dailies/client/shoots/labels";
import { useMoveForm } from "@dailies/client/shoots/move-form";
import { listResultRows } from "@dailies/client/shoots/results";
import { useToday } from "@dailies/client/time/hooks";

function MoveForm({ shoot }: { shoot: Shoot }) {
  const { form, preview, outcome, defaultMonth, copyCurrentDates, submitLabel, ...header } =
    useMoveForm(shoot);
  const today = useToday();
  useUnsavedChangesGuard(form.hasUnsavedChanges);

  if (outcome) {
    const footer = (
      <Button
        label={SHOOT_LABELS.back}
        role="link"
        onPress={() => router.dismissTo(`/shoots/${shoot.id}`)}
      />
    );
    return (
      <ListScreen
        eyebrow={shoot.name}
        {...header}
        footer={footer}
        listTitle={outcome.results.length > 0 ? "Pencils" : undefined}
        list={toLoadedList(listResultRows(outcome.results, today))}
        getKey={(row) => row.key}
        renderItem={(row) => <ResultItem row={row} />}
      >
        <BookingsToCancel pencils={outcome.bookingsToCancel} />
      </ListScreen>
    );
  }
  return (
    <MovePreview
      query={preview}
      onCopyDates={copyCurrentDates}
      eyebrow={shoot.name}
      {...header}
      footer={<SubmitButton form={form} label={submitLabel} />}
    >
      <form.Field name="dates">
        {(field) => (
          <DatesField field={field} label={SHOOT_LABELS.newDates} defaultMonth={defaultMonth} />
        )}
      </form.Field>

      <form.Field name="expiresInHours">
        {(field) => (
          <SegmentedField field={field} label={PENCIL_LABELS.expiry} options={EXPIRY_OPTIONS} />
        )}
      </form.Field>
    </MovePreview>
  );
}

export default function MoveShootScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <ShootQueryScreen id={id} title={SHOOT_LABELS.move} skeleton={<FormSkeleton fieldCount={2} />}>
      {(shoot) => <MoveForm shoot={shoot} />}
    </ShootQueryScreen>
  );
}
