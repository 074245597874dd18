export const COMPANY_TEXT = {
  title: "Your company",
  description: "You post jobs, pencil crew and pay as this company.",
  submitLabel: "Save company",
  savedMessage: "Company saved",
};

export const COMPANY_SECTIONS = {
  details: { title: "Details", description: "Crew see the name on your jobs and pencils." },
  billing: { title: "Billing", description: "Printed on the invoices for your bookings." },
};
