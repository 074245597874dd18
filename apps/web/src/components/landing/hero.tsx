import { ButtonLink } from "@/components/ui/button";
import { COMMISSION_PERCENT } from "@dailies/rules/pricing";

import { AvailabilityExample } from "./availability-example";

export function Hero() {
  return (
    <section className="grid grid-cols-1 items-center gap-12 pt-6 sm:pt-20 lg:grid-cols-[1fr_36rem]">
      <div>
        <p className="eyebrow text-primary">UK film, TV and event crew</p>
        <h1 className="font-display mt-4 text-[2.75rem]/[1.05] sm:text-7xl/[1.02]">
          See who’s <span className="text-free">free</span>.<br />
          Pencil them in.
        </h1>
        <p className="text-muted mt-6 max-w-lg text-lg">
          Dailies puts crew diaries, pencils and payment in one place. Productions stop ringing
          round, and crew keep every penny of their rate.
        </p>
        <div className="mt-8 flex flex-wrap items-center gap-x-5 gap-y-3">
          <ButtonLink to="/sign-in" variant="primary" size="lg">
            Get started
          </ButtonLink>
          <p className="text-muted">
            Free for crew. {COMMISSION_PERCENT}% a booking for productions.
          </p>
        </div>
      </div>
      <AvailabilityExample />
    </section>
  );
}
