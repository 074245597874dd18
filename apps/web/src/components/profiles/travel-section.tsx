import { SettingsSection } from "@/components/ui/settings-section";
import { TextField } from "@/components/ui/text-field";
import { PROFILE_HINTS, PROFILE_LABELS, PROFILE_SECTIONS } from "@dailies/client/profiles/labels";
import type { ProfileForm } from "@dailies/client/profiles/profile-form";

export function TravelSection({ form }: { form: ProfileForm }) {
  return (
    <SettingsSection {...PROFILE_SECTIONS.travel}>
      <div id="travel" className="grid scroll-mt-28 gap-5 sm:grid-cols-2">
        <form.Field name="homePostcode">
          {(field) => (
            <TextField
              field={field}
              label={PROFILE_LABELS.homePostcode}
              autoComplete="postal-code"
              autoCapitalize="characters"
            />
          )}
        </form.Field>
        <form.Field name="travelRadiusMiles">
          {(field) => (
            <TextField
              field={field}
              label={PROFILE_LABELS.travelRadius}
              hint={PROFILE_HINTS.travelRadiusMiles}
              inputMode="numeric"
              autoComplete="off"
            />
          )}
        </form.Field>
      </div>
    </SettingsSection>
  );
}
