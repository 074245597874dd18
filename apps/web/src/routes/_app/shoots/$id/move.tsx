import { useSuspenseQuery } from "@tanstack/react-query";
import { createFileRoute } from "@tanstack/react-router";

import { BookingsToCancel } from "@/components/shoots/bookings-to-cancel";
import { MovePreview } from "@/components/shoots/move-preview";
import { ResultList } from "@/components/shoots/result-list";
import { ShootLink } from "@/components/shoots/shoot-link";
import { ButtonLink } from "@/components/ui/button";
import { DatesField } from "@/components/ui/dates-field";
import { Form, FormError, SubmitButton } from "@/components/ui/form";
import { PageHeader } from "@/components/ui/page-header";
import { RadioField } from "@/components/ui/radio-group";
import { CardSkeleton, PageHeaderSkeleton } from "@/components/ui/skeleton";
import { cn } from "@/lib/cn";
import { useClient } from "@dailies/client/context";
import { PENCIL_LABELS } from "@dailies/client/pencils/labels";
import { EXPIRY_OPTIONS } from "@dailies/client/pencils/offer-terms";
import { SHOOT_LABELS } from "@dailies/client/shoots/labels";
import { useMoveForm } from "@dailies/client/shoots/move-form";
import { getShootQuery } from "@dailies/client/shoots/queries";

export const Route = createFileRoute("/_app/shoots/$id/move")({
  staticData: { role: "production" },
  loader: ({ context: { client }, params }) =>
    client.queryClient.ensureQueryData(getShootQuery(client, params.id)),
  pendingComponent: () => (
    <>
      <PageHeaderSkeleton />
      <div className="grid grid-cols-1 gap-x-10 gap-y-5 lg:grid-cols-[24rem_minmax(0,1fr)]">
        <CardSkeleton className="h-96" />
        <CardSkeleton className="h-64" />
      </div>
    </>
  ),
  component: MoveShootPage,
});

function MoveShootPage() {
  const { id } = Route.useParams();
  const { data: shoot } = useSuspenseQuery(getShootQuery(useClient(), id));
  const { form, preview, outcome, defaultMonth, copyCurrentDates, title, subtitle, submitLabel } =
    useMoveForm(shoot);
  const header = (
    <PageHeader title={title} eyebrow={<ShootLink id={id} name={shoot.name} />}>
      <output>{subtitle}</output>
    </PageHeader>
  );

  if (outcome) {
    return (
      <div className="mx-auto max-w-2xl">
        {header}
        <BookingsToCancel pencils={outcome.bookingsToCancel} />
        <ResultList results={outcome.results} />
        <ButtonLink to="/shoots/$id" params={{ id }} variant="primary">
          {SHOOT_LABELS.back}
        </ButtonLink>
      </div>
    );
  }
  return (
    <div>
      {header}
      <Form
        form={form}
        className="gap-x-10 lg:grid lg:grid-cols-[24rem_minmax(0,1fr)] lg:grid-rows-[auto_1fr]"
      >
        <form.Field name="dates">
          {(field) => (
            <DatesField field={field} label={SHOOT_LABELS.newDates} defaultMonth={defaultMonth} />
          )}
        </form.Field>
        <div className="space-y-6 lg:row-span-2">
          <MovePreview query={preview} onCopyDates={copyCurrentDates} />
        </div>
        <div className="flex flex-col gap-4 max-lg:contents">
          <form.Field name="expiresInHours">
            {(field) => (
              <RadioField field={field} label={PENCIL_LABELS.expiry} options={EXPIRY_OPTIONS} />
            )}
          </form.Field>
          <FormError form={form} />
          <SubmitButton
            form={form}
            size="lg"
            className={cn(preview && "bottom-20 max-lg:sticky md:bottom-4")}
          >
            {submitLabel}
          </SubmitButton>
        </div>
      </Form>
    </div>
  );
}
