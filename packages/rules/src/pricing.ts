export const COMMISSION_PERCENT = 10;
export const VAT_PERCENT = 20;

export interface KitLine {
  name: string;
  dailyHirePence: number;
}

export interface PencilTerms {
  dates: readonly string[];
  dayRatePence: number;
  kit: readonly KitLine[];
}

export interface Price {
  subtotalPence: number;
  vatPence: number;
  commissionPence: number;
  totalPence: number;
}

/** Returns `percent` of `pence`, rounded half up, using integer arithmetic only. */
function calculatePercentage(pence: number, percent: number): number {
  return Math.floor((pence * percent + 50) / 100);
}

export function calculateKitPence({ dates, kit }: Pick<PencilTerms, "dates" | "kit">): number {
  return dates.length * kit.reduce((sum, line) => sum + line.dailyHirePence, 0);
}

export function calculatePrice(terms: PencilTerms, crew: { isVatRegistered: boolean }): Price {
  const subtotalPence = terms.dates.length * terms.dayRatePence + calculateKitPence(terms);
  const vatPence = crew.isVatRegistered ? calculatePercentage(subtotalPence, VAT_PERCENT) : 0;
  const commissionPence = calculatePercentage(subtotalPence, COMMISSION_PERCENT);
  const totalPence = subtotalPence + vatPence + commissionPence;
  return { subtotalPence, vatPence, commissionPence, totalPence };
}

/** Returns the amount that the crew member receives. */
export function calculatePayeePence(price: Price): number {
  return price.subtotalPence + price.vatPence;
}

/** Copies the price properties of `record` and no others. */
export function pickPrice(record: Price): Price {
  const { subtotalPence, vatPence, commissionPence, totalPence } = record;
  return { subtotalPence, vatPence, commissionPence, totalPence };
}
