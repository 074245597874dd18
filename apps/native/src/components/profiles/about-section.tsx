import { NameField } from "@/components/accounts/name-field";
import { PhoneField } from "@/components/accounts/phone-field";
import { SetupSection } from "@/components/accounts/setup-section";
import { PROFILE_SECTIONS } from "@dailies/client/profiles/labels";
import type { ProfileForm } from "@dailies/client/profiles/profile-form";

export function AboutSection({ form }: { form: ProfileForm }) {
  return (
    <SetupSection {...PROFILE_SECTIONS.about}>
      <form.Field name="displayName">{(field) => <NameField field={field} />}</form.Field>
      <form.Field name="phone">{(field) => <PhoneField field={field} />}</form.Field>
    </SetupSection>
  );
}
