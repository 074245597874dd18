import { createFileRoute } from "@tanstack/react-router";

import { DiaryForm, DiaryPage } from "@/components/diary/diary-page";
import { DetailSection } from "@/components/ui/detail-layout";
import { Switch } from "@/components/ui/switch";
import { TextField } from "@/components/ui/text-field";
import {
  ADDRESS_INSTRUCTIONS,
  FREE_EVENTS_OPTION,
  SOURCES_DESCRIPTION,
  SUBSCRIPTION_TEXT,
} from "@dailies/client/calendar-sources/labels";
import { useSubscriptionForm } from "@dailies/client/calendar-sources/subscription-form";
import { COMMON_LABELS } from "@dailies/client/common-labels";

export const Route = createFileRoute("/_app/diary/subscribe")({
  staticData: { role: "crew" },
  component: SubscribePage,
});

function SubscribePage() {
  const navigate = Route.useNavigate();
  const form = useSubscriptionForm(() => navigate({ to: "/diary/calendars" }));
  return (
    <DiaryPage title={SUBSCRIPTION_TEXT.title} description={SOURCES_DESCRIPTION}>
      <DiaryForm form={form} submitLabel={SUBSCRIPTION_TEXT.submitLabel}>
        <form.Field name="url">
          {(field) => (
            <TextField
              field={field}
              label={SUBSCRIPTION_TEXT.urlLabel}
              type="url"
              autoComplete="off"
            />
          )}
        </form.Field>
        <form.Field name="name">
          {(field) => (
            <TextField
              field={field}
              label={COMMON_LABELS.name}
              hint={SUBSCRIPTION_TEXT.nameHint}
              autoComplete="off"
            />
          )}
        </form.Field>
        <Switch
          label={FREE_EVENTS_OPTION.label}
          description={FREE_EVENTS_OPTION.hint}
          checked={form.values.includesFreeEvents}
          onCheckedChange={(isChecked) => form.setFieldValue("includesFreeEvents", isChecked)}
        />
      </DiaryForm>
      <DetailSection title={SUBSCRIPTION_TEXT.instructionsTitle}>
        {ADDRESS_INSTRUCTIONS.map(({ label, text }) => (
          <p key={label} className="text-muted">
            <strong className="text-foreground font-semibold">{label}:</strong> {text}
          </p>
        ))}
      </DetailSection>
    </DiaryPage>
  );
}
