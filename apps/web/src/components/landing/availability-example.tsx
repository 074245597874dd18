import { Avatar } from "@/components/ui/avatar";
import { Card } from "@/components/ui/card";
import { DayCell } from "@/components/ui/day-cell";
import { Rating } from "@/components/ui/rating";

const DAY_LABELS = ["Wed 3", "Thu 4", "Fri 5"];

const EXAMPLE_CREW = [
  {
    name: "Priya Nair",
    location: "Ealing · 10 miles",
    rate: "£480",
    rating: { average: 4.9, count: 31 },
    days: ["free", "free", "free"],
  },
  {
    name: "Siân Pritchard",
    location: "Hackney · 20 miles",
    rate: "£500",
    rating: { average: 5, count: 12 },
    days: ["free", "pencilled", "pencilled"],
  },
  {
    name: "Marek Nowak",
    location: "Reading · 20 miles",
    rate: "£460",
    rating: { average: 4.7, count: 24 },
    days: ["free", "free", "booked"],
  },
  {
    name: "Ellie Marsh",
    location: "Slough · 4 miles",
    rate: "£450",
    rating: { average: 0, count: 0 },
    days: ["pencilled", "free", "free"],
  },
] as const;

export function AvailabilityExample() {
  return (
    <Card aria-hidden className="divide-y p-0 shadow-2xl shadow-black/60">
      <div className="px-4 py-4">
        <p className="eyebrow text-muted">Suggested crew</p>
        <p className="font-display mt-1 text-2xl">1st AC, three-day studio shoot</p>
      </div>
      <div className="eyebrow text-muted flex gap-1 px-4 py-2.5">
        <span className="flex-1 max-sm:hidden">Best match first</span>
        {DAY_LABELS.map((label) => (
          <span key={label} className="w-17 text-center max-sm:flex-1">
            {label}
          </span>
        ))}
      </div>
      {EXAMPLE_CREW.map(({ name, location, rate, rating, days }) => (
        <div key={name} className="flex flex-wrap items-center gap-3 px-4 py-3.5">
          <Avatar id={name} name={name} />
          <div className="flex-1">
            <p className="flex items-baseline gap-2 text-[0.9375rem] font-semibold">
              {name} <Rating {...rating} />
            </p>
            <p className="text-muted text-[0.8125rem]">
              {location} · {rate} a day
            </p>
          </div>
          <div className="flex gap-1 max-sm:w-full">
            {days.map((state, index) => (
              <DayCell key={index} state={state} className="w-17 max-sm:flex-1" />
            ))}
          </div>
        </div>
      ))}
    </Card>
  );
}
