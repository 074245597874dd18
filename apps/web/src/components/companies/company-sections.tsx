import { NameField } from "@/components/accounts/name-field";
import { PhoneField } from "@/components/accounts/phone-field";
import { SettingsSection } from "@/components/ui/settings-section";
import { TextareaField, TextField } from "@/components/ui/text-field";
import type { CompanyForm } from "@dailies/client/companies/company-form";
import { COMPANY_LABELS, COMPANY_SECTIONS } from "@dailies/client/companies/labels";

export function CompanySections({ form }: { form: CompanyForm }) {
  return (
    <>
      <SettingsSection {...COMPANY_SECTIONS.details}>
        <form.Field name="name">
          {(field) => (
            <TextField field={field} label={COMPANY_LABELS.name} autoComplete="organization" />
          )}
        </form.Field>
        <form.Field name="billingAddress">
          {(field) => (
            <TextareaField
              field={field}
              label={COMPANY_LABELS.billingAddress}
              autoComplete="street-address"
            />
          )}
        </form.Field>
        <form.Field name="vatNumber">
          {(field) => (
            <TextField
              field={field}
              label={COMPANY_LABELS.vatNumber}
              autoComplete="off"
              isOptional
            />
          )}
        </form.Field>
      </SettingsSection>
      <SettingsSection {...COMPANY_SECTIONS.contact}>
        <form.Field name="contactName">
          {(field) => <NameField field={field} isOptional />}
        </form.Field>
        <form.Field name="phone">{(field) => <PhoneField field={field} />}</form.Field>
      </SettingsSection>
    </>
  );
}
