import { SettingsSection } from "@/components/ui/settings-section";
import { TextareaField, TextField } from "@/components/ui/text-field";
import { PROFILE_HINTS, PROFILE_LABELS, PROFILE_SECTIONS } from "@dailies/client/profiles/labels";
import type { ProfileForm } from "@dailies/client/profiles/profile-form";

export function InvoicingSection({ form }: { form: ProfileForm }) {
  return (
    <SettingsSection {...PROFILE_SECTIONS.invoicing}>
      <form.Field name="tradingName">
        {(field) => (
          <TextField
            field={field}
            label={PROFILE_LABELS.tradingName}
            autoComplete="organization"
            isOptional
          />
        )}
      </form.Field>
      <form.Field name="tradingAddress">
        {(field) => (
          <TextareaField
            field={field}
            label={PROFILE_LABELS.tradingAddress}
            autoComplete="street-address"
            isOptional
          />
        )}
      </form.Field>
      <form.Field name="vatNumber">
        {(field) => (
          <TextField
            field={field}
            label={PROFILE_LABELS.vatNumber}
            hint={PROFILE_HINTS.vatNumber}
            autoComplete="off"
            isOptional
          />
        )}
      </form.Field>
    </SettingsSection>
  );
}
