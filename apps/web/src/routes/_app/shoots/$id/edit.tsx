import { useSuspenseQuery } from "@tanstack/react-query";
import { createFileRoute, useNavigate } from "@tanstack/react-router";
import { toast } from "sonner";

import { DetailsFields } from "@/components/shoots/details-fields";
import { ShootLink } from "@/components/shoots/shoot-link";
import { Form, FormError, SubmitButton } from "@/components/ui/form";
import { PageHeader } from "@/components/ui/page-header";
import { FormSkeleton, PageHeaderSkeleton } from "@/components/ui/skeleton";
import { UnsavedChangesGuard } from "@/components/ui/unsaved-changes-guard";
import { COMMON_LABELS } from "@dailies/client/common-labels";
import { useClient } from "@dailies/client/context";
import { SHOOT_LABELS } from "@dailies/client/shoots/labels";
import { getShootQuery } from "@dailies/client/shoots/queries";
import { useEditShootForm } from "@dailies/client/shoots/shoot-form";

export const Route = createFileRoute("/_app/shoots/$id/edit")({
  staticData: { role: "production" },
  loader: ({ context: { client }, params }) =>
    client.queryClient.fetchQuery(getShootQuery(client, params.id)),
  pendingComponent: () => (
    <div className="mx-auto max-w-2xl">
      <PageHeaderSkeleton />
      <FormSkeleton />
    </div>
  ),
  component: EditShootPage,
});

function EditShootPage() {
  const { data: shoot } = useSuspenseQuery(getShootQuery(useClient(), Route.useParams().id));
  const navigate = useNavigate();
  const { form, subtitle } = useEditShootForm(shoot, () => {
    toast.success(SHOOT_LABELS.saved);
    return navigate({ to: "/shoots/$id", params: { id: shoot.id }, replace: true });
  });
  return (
    <div className="mx-auto max-w-2xl">
      <PageHeader title={SHOOT_LABELS.edit} eyebrow={<ShootLink id={shoot.id} name={shoot.name} />}>
        {subtitle}
      </PageHeader>
      <Form form={form}>
        <DetailsFields form={form} />
        <FormError form={form} />
        <SubmitButton form={form} className="sm:self-start">
          {COMMON_LABELS.saveChanges}
        </SubmitButton>
      </Form>
      <UnsavedChangesGuard form={form} />
    </div>
  );
}
