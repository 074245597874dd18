import { NameField } from "@/components/accounts/name-field";
import { PhoneField } from "@/components/accounts/phone-field";
import { SettingsSection } from "@/components/ui/settings-section";
import { PROFILE_SECTIONS } from "@dailies/client/profiles/labels";
import type { ProfileForm } from "@dailies/client/profiles/profile-form";

export function AboutSection({ form }: { form: ProfileForm }) {
  return (
    <SettingsSection {...PROFILE_SECTIONS.about}>
      <div className="grid gap-5 sm:grid-cols-2">
        <form.Field name="displayName">{(field) => <NameField field={field} />}</form.Field>
        <form.Field name="phone">{(field) => <PhoneField field={field} />}</form.Field>
      </div>
    </SettingsSection>
  );
}
