import { ButtonLink } from "@/components/ui/button";
import { DayCell } from "@/components/ui/day-cell";

const STEPS = [
  {
    state: "free",
    title: "Find each other",
    description:
      "A production posts the job. Crew nearby get an alert and apply, or are picked from the suggestions.",
  },
  {
    state: "pencilled",
    title: "Hold the dates",
    description:
      "The production pencils, and the crew member accepts the hold. Both see the same countdown.",
  },
  {
    state: "booked",
    title: "Confirm and pay",
    description: "One card payment books the days, shares contact details and issues the invoices.",
  },
] as const;

export function BookingSteps() {
  return (
    <section>
      <p className="eyebrow text-primary">How it works</p>
      <h2 className="font-display mt-3 text-4xl sm:text-5xl">From free to booked</h2>
      <ol className="mt-9 grid gap-x-2 gap-y-8 md:grid-cols-3">
        {STEPS.map(({ state, title, description }) => (
          <li key={state}>
            <DayCell state={state} className="h-12 w-full justify-start px-4 text-sm" />
            <h3 className="font-display mt-5 text-2xl">{title}</h3>
            <p className="text-muted mt-1.5 text-[0.9375rem] md:pr-10">{description}</p>
          </li>
        ))}
      </ol>
      <div className="mt-12 flex flex-wrap items-center gap-x-5 gap-y-3">
        <ButtonLink to="/sign-in" variant="primary" size="lg">
          Create your account
        </ButtonLink>
        <p className="text-muted">All you need is an e-mail address.</p>
      </div>
    </section>
  );
}
