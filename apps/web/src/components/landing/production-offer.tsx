import {
  IconBuildingBank,
  IconCalendarSearch,
  IconReceiptPound,
  IconRosetteDiscountCheck,
} from "@tabler/icons-react";

import { Avatar } from "@/components/ui/avatar";
import { Card } from "@/components/ui/card";
import { Notice } from "@/components/ui/notice";
import { PriceLines } from "@/components/ui/price-lines";
import { formatMoney } from "@dailies/rules/money";
import { calculateKitPence, calculatePrice, COMMISSION_PERCENT } from "@dailies/rules/pricing";

import { OfferSection } from "./offer-section";

const BENEFITS = [
  {
    icon: IconCalendarSearch,
    title: "Availability before you ask",
    description:
      "Post a job on one form and get nearby crew, best match first, with every date marked free, pencilled or booked.",
  },
  {
    icon: IconRosetteDiscountCheck,
    title: "Paperwork already checked",
    description:
      "A badge for insurance, DBS, a union card or a licence means that our team has seen the document.",
  },
  {
    icon: IconReceiptPound,
    title: "The whole price, up front",
    description: `Posting and pencilling are free. You pay by card when you confirm, with our ${COMMISSION_PERCENT}% on its own line.`,
  },
];

const EXAMPLE_TERMS = {
  dates: ["2027-03-03", "2027-03-04", "2027-03-05"],
  dayRatePence: 480_00,
  kit: [{ name: "Focus kit", dailyHirePence: 75_00 }],
};

export function ProductionOffer() {
  const price = calculatePrice(EXAMPLE_TERMS, { isVatRegistered: false });
  const kitPence = calculateKitPence(EXAMPLE_TERMS);
  const lines = [
    {
      label: `3 days × ${formatMoney(EXAMPLE_TERMS.dayRatePence)}`,
      pence: price.subtotalPence - kitPence,
    },
    { label: "Focus kit × 3", pence: kitPence },
    { label: `Commission (${COMMISSION_PERCENT}%)`, pence: price.commissionPence },
  ];
  return (
    <OfferSection
      id="productions"
      eyebrow="For productions"
      title="Crew up without the ring-round"
      benefits={BENEFITS}
    >
      <Card className="space-y-5 text-[0.9375rem] sm:p-7">
        <p className="flex items-baseline justify-between">
          <span className="eyebrow text-primary">Held · first pencil</span>
          <span className="text-muted text-sm">21 h left</span>
        </p>
        <div className="flex items-center gap-3">
          <Avatar id="Priya Nair" name="Priya Nair" />
          <div>
            <p className="font-semibold">Priya Nair</p>
            <p className="text-muted text-[0.8125rem]">1st AC · all three days</p>
          </div>
        </div>
        <PriceLines size="lg" groups={[lines]} totalLabel="Total" totalPence={price.totalPence} />
        <Notice tone="free" icon={IconBuildingBank} className="text-sm">
          Priya receives the full {formatMoney(price.subtotalPence)}.
        </Notice>
      </Card>
    </OfferSection>
  );
}
