import { useLocalSearchParams } from "expo-router";

import { SetupSection } from "@/components/accounts/setup-section";
import { TextField } from "@/components/ui/text-field";
import { PROFILE_HINTS, PROFILE_LABELS, PROFILE_SECTIONS } from "@dailies/client/profiles/labels";
import type { ProfileForm } from "@dailies/client/profiles/profile-form";

export function TravelSection({ form }: { form: ProfileForm }) {
  const { focus } = useLocalSearchParams<{ focus?: "radius" }>();
  return (
    <SetupSection {...PROFILE_SECTIONS.travel}>
      <form.Field name="homePostcode">
        {(field) => (
          <TextField
            field={field}
            label={PROFILE_LABELS.homePostcode}
            autoComplete="postal-code"
            autoCapitalize="characters"
            autoCorrect={false}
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
            // oxlint-disable-next-line jsx-a11y/no-autofocus -- The user asked for this field.
            autoFocus={focus === "radius"}
          />
        )}
      </form.Field>
    </SetupSection>
  );
}
