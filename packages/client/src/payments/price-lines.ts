import { useState } from "react";

import { formatDay } from "@dailies/rules/date-format";
import type { IsoDate } from "@dailies/rules/dates";
import { formatMoney } from "@dailies/rules/money";
import {
  calculatePayeePence,
  COMMISSION_PERCENT,
  type PencilTerms,
  type Price,
  VAT_PERCENT,
} from "@dailies/rules/pricing";
import { formatCount } from "@dailies/rules/text";

import { useIsCrew } from "../accounts/queries";
import { useToday } from "../time/hooks";

/** A longer job folds its later days into one line until the payer expands them. */
const MAX_UNFOLDED_DAY_COUNT = 7;
const FOLDED_DAY_COUNT = 3;

/** More kit items fold into one line, which keeps the total and its action in view. */
const MAX_UNFOLDED_KIT_COUNT = 4;

interface PricedTerms extends PencilTerms {
  price: Price;
}

interface PriceLine {
  label: string;
  /** Null shows as "None". */
  pence: number | null;
}

export interface PriceTable {
  /** A divider follows each group. */
  groups: readonly (readonly PriceLine[])[];
  totalLabel: string;
  totalPence: number;
}

export function formatLineAmount({ pence }: PriceLine): string {
  return pence === null ? "None" : formatMoney(pence);
}

function buildDaysLine(dayCount: number, dayRatePence: number, noun = "day"): PriceLine {
  return {
    label: `${formatCount(dayCount, noun)} × ${formatMoney(dayRatePence)}`,
    pence: dayCount * dayRatePence,
  };
}

function listKitLines({ kit, dates }: PencilTerms): PriceLine[] {
  return kit.map(({ name, dailyHirePence }) => ({
    label: `${name}, ${formatCount(dates.length, "day")}`,
    pence: dailyHirePence * dates.length,
  }));
}

function listFoldedKitLines(terms: PencilTerms): PriceLine[] {
  const { kit } = terms;
  if (kit.length <= MAX_UNFOLDED_KIT_COUNT) return listKitLines(terms);
  const name = formatCount(kit.length, "kit item");
  const dailyHirePence = kit.reduce((sum, item) => sum + item.dailyHirePence, 0);
  return listKitLines({ ...terms, kit: [{ name, dailyHirePence }] });
}

function listVatLines({ vatPence }: Price): PriceLine[] {
  return vatPence > 0 ? [{ label: `VAT (${VAT_PERCENT}%)`, pence: vatPence }] : [];
}

function buildCommissionLine({ commissionPence }: Price): PriceLine {
  return { label: `Commission (${COMMISSION_PERCENT}%)`, pence: commissionPence };
}

function listPayeeLines(terms: PricedTerms): PriceLine[] {
  return [
    buildDaysLine(terms.dates.length, terms.dayRatePence),
    ...listFoldedKitLines(terms),
    ...listVatLines(terms.price),
  ];
}

/** Returns what the production pays, with all days on one line. */
export function buildCostTable(terms: PricedTerms): PriceTable {
  return {
    groups: [[...listPayeeLines(terms), buildCommissionLine(terms.price)]],
    totalLabel: "Total",
    totalPence: terms.price.totalPence,
  };
}

function sumPrices(prices: readonly Price[]): Price {
  const sumBy = (key: keyof Price) => prices.reduce((sum, price) => sum + price[key], 0);
  return {
    subtotalPence: sumBy("subtotalPence"),
    vatPence: sumBy("vatPence"),
    commissionPence: sumBy("commissionPence"),
    totalPence: sumBy("totalPence"),
  };
}

/** The label counts the bookings with VAT, unless that is all of `prices`. */
function listCombinedVatLines(prices: readonly Price[]): PriceLine[] {
  const lines = listVatLines(sumPrices(prices));
  const vatBookingCount = prices.filter((price) => price.vatPence > 0).length;
  if (vatBookingCount === prices.length) return lines;
  return lines.map(({ label, pence }) => ({
    label: `${label} on ${formatCount(vatBookingCount, "booking")}`,
    pence,
  }));
}

/** Returns what the production pays for several bookings, each with one of `prices`. */
export function buildCombinedTable(prices: readonly Price[]): PriceTable {
  const price = sumPrices(prices);
  const subtotalLine = { label: formatCount(prices.length, "booking"), pence: price.subtotalPence };
  return {
    groups: [[subtotalLine, ...listCombinedVatLines(prices), buildCommissionLine(price)]],
    totalLabel: "Total",
    totalPence: price.totalPence,
  };
}

/** Returns what the crew member receives. */
export function buildEarningsTable(terms: PricedTerms): PriceTable {
  return {
    groups: [listPayeeLines(terms)],
    totalLabel: "You receive",
    totalPence: calculatePayeePence(terms.price),
  };
}

/** Returns what the production pays, day by day. Long lists are folded unless `isExpanded`. */
export function buildItemisedTable(
  terms: PricedTerms,
  today: IsoDate,
  { isExpanded }: { isExpanded: boolean },
): PriceTable {
  const { dates, dayRatePence, kit, price } = terms;
  const listedDayCount =
    isExpanded || dates.length <= MAX_UNFOLDED_DAY_COUNT ? dates.length : FOLDED_DAY_COUNT;
  const dayLines: PriceLine[] = dates
    .slice(0, listedDayCount)
    .map((date) => ({ label: formatDay(date, today), pence: dayRatePence }));
  if (dates.length > listedDayCount) {
    dayLines.push(buildDaysLine(dates.length - listedDayCount, dayRatePence, "more day"));
  }
  const kitLines = isExpanded ? listKitLines(terms) : listFoldedKitLines(terms);
  if (kit.length === 0) kitLines.push({ label: "Kit hire", pence: null });
  return {
    groups: [
      [...dayLines, ...kitLines],
      [
        { label: "Subtotal", pence: price.subtotalPence },
        ...listVatLines(price),
        buildCommissionLine(price),
      ],
    ],
    totalLabel: "Total",
    totalPence: price.totalPence,
  };
}

/** Returns the earnings for crew, and the cost for a production. */
export function usePriceTable(terms: PricedTerms): PriceTable {
  return useIsCrew() ? buildEarningsTable(terms) : buildCostTable(terms);
}

export function useItemisedTable(terms: PricedTerms) {
  const [isExpanded, setIsExpanded] = useState(false);
  return {
    table: buildItemisedTable(terms, useToday(), { isExpanded }),
    isFoldable:
      terms.dates.length > MAX_UNFOLDED_DAY_COUNT || terms.kit.length > MAX_UNFOLDED_KIT_COUNT,
    toggleLabel: isExpanded ? "Show less" : "Show full breakdown",
    toggleLines: () => setIsExpanded(!isExpanded),
  };
}
