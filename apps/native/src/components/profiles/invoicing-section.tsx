import { SetupSection } from "@/components/accounts/setup-section";
import { TextField } from "@/components/ui/text-field";
import { PROFILE_HINTS, PROFILE_LABELS, PROFILE_SECTIONS } from "@dailies/client/profiles/labels";
import type { ProfileForm } from "@dailies/client/profiles/profile-form";

export function InvoicingSection({ form }: { form: ProfileForm }) {
  return (
    <SetupSection {...PROFILE_SECTIONS.invoicing}>
      <form.Field name="tradingName">
        {(field) => (
          <TextField
            field={field}
            label={PROFILE_LABELS.tradingName}
            isOptional
            autoCapitalize="words"
          />
        )}
      </form.Field>
      <form.Field name="tradingAddress">
        {(field) => (
          <TextField
            field={field}
            label={PROFILE_LABELS.tradingAddress}
            isOptional
            autoComplete="street-address"
            multiline
          />
        )}
      </form.Field>
      <form.Field name="vatNumber">
        {(field) => (
          <TextField
            field={field}
            label={PROFILE_LABELS.vatNumber}
            isOptional
            hint={PROFILE_HINTS.vatNumber}
            autoCapitalize="characters"
            autoCorrect={false}
          />
        )}
      </form.Field>
    </SetupSection>
  );
}
