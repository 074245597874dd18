import { createFileRoute, redirect } from "@tanstack/react-router";

import { BookingSteps } from "@/components/landing/booking-steps";
import { CrewOffer } from "@/components/landing/crew-offer";
import { Hero } from "@/components/landing/hero";
import { LandingFooter } from "@/components/landing/landing-footer";
import { LandingNavigation } from "@/components/landing/landing-navigation";
import { ProductionOffer } from "@/components/landing/production-offer";
import { PageLayout } from "@/components/shell/page-layout";
import { Notice } from "@/components/ui/notice";
import { hasSessionHint } from "@/lib/session-hint";
import { DELETION_LABELS } from "@dailies/client/deletions/labels";

export const Route = createFileRoute("/")({
  validateSearch: (search): { isAccountDeleted?: true } => ({
    isAccountDeleted: search.isAccountDeleted === true || undefined,
  }),
  beforeLoad: () => {
    if (hasSessionHint()) throw redirect({ to: "/home" });
  },
  pendingComponent: () => <PageLayout />,
  component: LandingPage,
});

function LandingPage() {
  const { isAccountDeleted } = Route.useSearch();
  return (
    <PageLayout header={<LandingNavigation />} footer={<LandingFooter />}>
      {isAccountDeleted && <Notice tone="free">{DELETION_LABELS.done}</Notice>}
      <div className="space-y-24 sm:space-y-32">
        <Hero />
        <ProductionOffer />
        <CrewOffer />
        <BookingSteps />
      </div>
    </PageLayout>
  );
}
