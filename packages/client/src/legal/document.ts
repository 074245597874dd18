import type { Operator } from "@dailies/api/types.gen";

export interface LegalDocument {
  title: string;
  summary: string;
  listSections: (operator: Operator) => { heading: string; paragraphs: string[] }[];
}

export function describeOperator({ name, address, vatNumber }: Operator): string {
  const registration = vatNumber ? ` (VAT number ${vatNumber})` : "";
  return `Dailies is run by ${name}, ${address.replace(/\s*\n\s*/g, ", ")}${registration}.`;
}
