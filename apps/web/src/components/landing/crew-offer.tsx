import { IconBuildingBank, IconClock, IconMapPin } from "@tabler/icons-react";

import { Card } from "@/components/ui/card";
import { DayCell, DayLegend } from "@/components/ui/day-cell";
import type { DayState } from "@dailies/rules/availability";
import { WEEKDAY_NAMES } from "@dailies/rules/date-format";

import { OfferSection } from "./offer-section";

const BENEFITS = [
  {
    icon: IconBuildingBank,
    title: "Nothing comes out of your pay",
    description:
      "The production pays when it books. Your day rate and kit hire go straight to your own account.",
  },
  {
    icon: IconClock,
    title: "Pencils that end on time",
    description:
      "Every pencil expires within 72 hours, so you never turn down work for a job that has gone quiet.",
  },
  {
    icon: IconMapPin,
    title: "Only the jobs you’d take",
    description:
      "Alerts for your department, within the distance you’ll travel, with rates checked against industry minimums.",
  },
];

const EXAMPLE_DAYS = Array.from({ length: 31 }, (_, index) => index + 1);

function getExampleDayState(day: number): DayState {
  if ([3, 4, 5, 9, 10].includes(day)) return "pencilled";
  if ([15, 16, 17, 18].includes(day)) return "booked";
  return [27, 28].includes(day) ? "unavailable" : "free";
}

export function CrewOffer() {
  return (
    <OfferSection
      id="crew"
      eyebrow="For crew"
      title="One diary, and all of your rate"
      benefits={BENEFITS}
    >
      <Card className="sm:p-7">
        <p className="font-display text-3xl">March</p>
        <div className="my-4 grid grid-cols-7 gap-1.25">
          {WEEKDAY_NAMES.map((name) => (
            <span key={name} className="eyebrow text-muted pb-1 text-center">
              {name.charAt(0)}
            </span>
          ))}
          {EXAMPLE_DAYS.map((day) => (
            <DayCell
              key={day}
              state={getExampleDayState(day)}
              className="aspect-square h-auto min-w-0 text-sm"
            >
              {day}
            </DayCell>
          ))}
        </div>
        <DayLegend />
      </Card>
    </OfferSection>
  );
}
