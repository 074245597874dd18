import { router, useLocalSearchParams } from "expo-router";

import { BookingsToCancel } from "@/components/shoots/bookings-to-cancel";
import { MovePreview } from "@/components/shoots/move-preview";
import { ResultList } from "@/components/shoots/result-list";
import { ShootQueryScreen } from "@/components/shoots/shoot-query-screen";
import { Button } from "@/components/ui/button";
import { DatesField } from "@/components/ui/date-picker";
import { FormScreen } from "@/components/ui/form-screen";
import { Screen } from "@/components/ui/screen";
import { Section } from "@/components/ui/section";
import { SegmentedField } from "@/components/ui/segmented";
import type { Shoot } from "@dailies/api/types.gen";
import { EXPIRY_OPTIONS } from "@dailies/client/pencils/offer-form";
import { useMoveForm } from "@dailies/client/shoots/move-form";

function MoveForm({ shoot }: { shoot: Shoot }) {
  const { form, preview, outcome, submitLabel, ...header } = useMoveForm(shoot);
  if (outcome) {
    const footer = (
      <Button
        label="Back to shoot"
        role="link"
        onPress={() => router.dismissTo(`/shoots/${shoot.id}`)}
      />
    );
    return (
      <Screen eyebrow={shoot.name} {...header} footer={footer}>
        <BookingsToCancel pencils={outcome.bookingsToCancel} />
        {outcome.results.length > 0 && (
          <Section title="Pencils">
            <ResultList results={outcome.results} />
          </Section>
        )}
      </Screen>
    );
  }
  return (
    <FormScreen eyebrow={shoot.name} {...header} form={form} submitLabel={submitLabel}>
      <form.Field name="dates">
        {(field) => <DatesField field={field} label="New dates" />}
      </form.Field>
      <MovePreview query={preview} />
      <form.Field name="expiresInHours">
        {(field) => <SegmentedField field={field} label="Hold for" options={EXPIRY_OPTIONS} />}
      </form.Field>
    </FormScreen>
  );
}

export default function MoveShootScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <ShootQueryScreen id={id} title="Move dates">
      {(shoot) => <MoveForm shoot={shoot} />}
    </ShootQueryScreen>
  );
}
