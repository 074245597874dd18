import { FormScreen } from "@/components/ui/form-screen";
import { Section } from "@/components/ui/section";
import { SwitchField } from "@/components/ui/switch";
import { Text } from "@/components/ui/text";
import { TextField } from "@/components/ui/text-field";
import { useGoBack } from "@/hooks/use-go-back";
import {
  ADDRESS_INSTRUCTIONS,
  FREE_EVENTS_OPTION,
  SOURCES_DESCRIPTION,
  SUBSCRIPTION_TEXT,
} from "@dailies/client/calendar-sources/labels";
import { useSubscriptionForm } from "@dailies/client/calendar-sources/subscription-form";
import { COMMON_LABELS } from "@dailies/client/common-labels";
import { SCREEN_TITLES } from "@dailies/client/screen-titles";

export default function SubscribeScreen() {
  const form = useSubscriptionForm(useGoBack());
  return (
    <FormScreen
      eyebrow={SCREEN_TITLES.calendar}
      title={SUBSCRIPTION_TEXT.title}
      subtitle={SOURCES_DESCRIPTION}
      form={form}
      submitLabel={SUBSCRIPTION_TEXT.submitLabel}
    >
      <form.Field name="url">
        {(field) => (
          <TextField
            field={field}
            label={SUBSCRIPTION_TEXT.urlLabel}
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
          />
        )}
      </form.Field>
      <form.Field name="name">
        {(field) => (
          <TextField field={field} label={COMMON_LABELS.name} hint={SUBSCRIPTION_TEXT.nameHint} />
        )}
      </form.Field>
      <form.Field name="includesFreeEvents">
        {(field) => <SwitchField field={field} {...FREE_EVENTS_OPTION} />}
      </form.Field>
      <Section title={SUBSCRIPTION_TEXT.instructionsTitle}>
        {ADDRESS_INSTRUCTIONS.map(({ label, text }) => (
          <Text key={label} variant="muted">
            <Text variant="strong">{label}:</Text> {text}
          </Text>
        ))}
      </Section>
    </FormScreen>
  );
}
