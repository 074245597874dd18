import { NameField } from "@/components/accounts/name-field";
import { PhoneField } from "@/components/accounts/phone-field";
import { SetupSection } from "@/components/accounts/setup-section";
import { TextField } from "@/components/ui/text-field";
import type { CompanyForm } from "@dailies/client/companies/company-form";
import { COMPANY_LABELS, COMPANY_SECTIONS } from "@dailies/client/companies/labels";

export function CompanySections({ form }: { form: CompanyForm }) {
  return (
    <>
      <SetupSection {...COMPANY_SECTIONS.details}>
        <form.Field name="name">
          {(field) => (
            <TextField
              field={field}
              label={COMPANY_LABELS.name}
              autoComplete="organization"
              autoCapitalize="words"
            />
          )}
        </form.Field>
        <form.Field name="billingAddress">
          {(field) => (
            <TextField
              field={field}
              label={COMPANY_LABELS.billingAddress}
              autoComplete="street-address"
              multiline
            />
          )}
        </form.Field>
        <form.Field name="vatNumber">
          {(field) => (
            <TextField
              field={field}
              label={COMPANY_LABELS.vatNumber}
              isOptional
              autoCapitalize="characters"
              autoCorrect={false}
            />
          )}
        </form.Field>
      </SetupSection>
      <SetupSection {...COMPANY_SECTIONS.contact}>
        <form.Field name="contactName">
          {(field) => <NameField field={field} isOptional />}
        </form.Field>
        <form.Field name="phone">{(field) => <PhoneField field={field} />}</form.Field>
      </SetupSection>
    </>
  );
}
