import type { Company } from "@dailies/api/types.gen";

import { COMMON_LABELS } from "../common-labels";

export const COMPANY_LABELS = {
  title: "Your company",
  description: "You post jobs, pencil crew and pay as this company.",
  details: "Company details",
  name: "Company name",
  billingAddress: "Billing address",
  vatNumber: "VAT number",
  submitLabel: "Save company",
  savedMessage: "Company saved",
};

export const COMPANY_SECTIONS = {
  details: {
    title: "Details",
    description: "Crew see the name on your jobs. The rest is for your invoices.",
  },
  contact: { title: "About you", description: "Who crew and colleagues are dealing with." },
};

/** The company as a colleague sees it, in place of the owner's form. */
export function listCompanyDetails({ name, billingAddress, vatNumber }: Company) {
  return [
    { label: COMPANY_LABELS.name, value: name },
    { label: COMPANY_LABELS.billingAddress, value: billingAddress },
    { label: COMPANY_LABELS.vatNumber, value: vatNumber ?? COMMON_LABELS.none },
  ];
}
