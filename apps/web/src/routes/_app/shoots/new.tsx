import { createFileRoute, useNavigate } from "@tanstack/react-router";

import { JobFormSkeleton } from "@/components/jobs/job-form-skeleton";
import { DetailsFields } from "@/components/shoots/details-fields";
import { RolesEditor } from "@/components/shoots/roles-editor";
import { TemplateSelect } from "@/components/shoots/template-select";
import { BackLink } from "@/components/ui/back-link";
import { DatesField } from "@/components/ui/dates-field";
import { Form, FormFooter, SubmitButton } from "@/components/ui/form";
import { PageHeader } from "@/components/ui/page-header";
import { SwitchField } from "@/components/ui/switch";
import { UnsavedChangesGuard } from "@/components/ui/unsaved-changes-guard";
import { COMMON_LABELS } from "@dailies/client/common-labels";
import { getRateMinimumsQuery } from "@dailies/client/rate-minimums/queries";
import { SCREEN_TITLES } from "@dailies/client/screen-titles";
import { SHOOT_LABELS } from "@dailies/client/shoots/labels";
import { getShootQuery, getShootsQuery } from "@dailies/client/shoots/queries";
import { SHOOT_FIELD_TEXT, useNewShootForm } from "@dailies/client/shoots/shoot-form";
import { parseTextParam } from "@dailies/client/url-params";

export const Route = createFileRoute("/_app/shoots/new")({
  staticData: { role: "production" },
  validateSearch: (search): { templateId?: string } => ({
    templateId: parseTextParam(search.templateId),
  }),
  loaderDeps: ({ search }) => search,
  remountDeps: ({ search }) => search,
  loader: ({ context: { client }, deps: { templateId } }) => {
    void client.queryClient.prefetchInfiniteQuery(getShootsQuery(client));
    void client.queryClient.prefetchQuery(getRateMinimumsQuery(client));
    return templateId
      ? client.queryClient.fetchQuery(getShootQuery(client, templateId))
      : undefined;
  },
  pendingComponent: JobFormSkeleton,
  component: NewShootPage,
});

function NewShootPage() {
  const template = Route.useLoaderData();
  const navigate = useNavigate();
  const { form, subtitle } = useNewShootForm(template, ({ id }) =>
    navigate({ to: "/shoots/$id", params: { id }, replace: true }),
  );
  return (
    <div className="mx-auto max-w-5xl">
      <PageHeader
        title={SHOOT_LABELS.newShoot}
        eyebrow={<BackLink to="/shoots">{SCREEN_TITLES.shoots}</BackLink>}
        actions={<TemplateSelect template={template} />}
      >
        {subtitle}
      </PageHeader>
      <Form form={form}>
        <div className="grid grid-cols-1 gap-x-10 gap-y-5 lg:grid-cols-[minmax(0,1fr)_24rem]">
          <div className="flex flex-col gap-5">
            <DetailsFields form={form} />
            <form.Field name="isUnlisted">
              {(field) => <SwitchField field={field} {...SHOOT_FIELD_TEXT.isUnlisted} />}
            </form.Field>
          </div>
          <form.Field name="dates">
            {(field) => <DatesField field={field} label={COMMON_LABELS.dates} />}
          </form.Field>
          <RolesEditor form={form} />
        </div>
        <FormFooter form={form}>
          <SubmitButton form={form} size="lg">
            {SHOOT_LABELS.create}
          </SubmitButton>
        </FormFooter>
      </Form>
      <UnsavedChangesGuard form={form} />
    </div>
  );
}
