import { createFileRoute, redirect } from "@tanstack/react-router";

import { BookingSteps } from "@/components/landing/booking-steps";
import { CrewOffer } from "@/components/landing/crew-offer";
import { Hero } from "@/components/landing/hero";
import { LandingFooter } from "@/components/landing/landing-footer";
import { LandingNavigation } from "@/components/landing/landing-navigation";
import { ProductionOffer } from "@/components/landing/production-offer";
import { PageLayout } from "@/components/shell/page-layout";
import { hasSessionHint } from "@/lib/session-hint";

export const Route = createFileRoute("/")({
  beforeLoad: () => {
    if (hasSessionHint()) throw redirect({ to: "/home" });
  },
  pendingComponent: () => <PageLayout />,
  component: LandingPage,
});

function LandingPage() {
  return (
    <PageLayout header={<LandingNavigation />} footer={<LandingFooter />}>
      <div className="space-y-24 sm:space-y-32">
        <Hero />
        <ProductionOffer />
        <CrewOffer />
        <BookingSteps />
      </div>
    </PageLayout>
  );
}
