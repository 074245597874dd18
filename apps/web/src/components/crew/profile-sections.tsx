import { IconLock, IconPlayerPlay } from "@tabler/icons-react";

import { ContactDetails } from "@/components/bookings/contact-details";
import { Button } from "@/components/ui/button";
import { CardSection } from "@/components/ui/card-section";
import { DetailList } from "@/components/ui/detail-list";
import { Fact } from "@/components/ui/page-header";
import type { CrewProfile } from "@dailies/api/types.gen";
import {
  CREW_LABELS,
  formatShowreelUrl,
  HIDDEN_CONTACT_TEXT,
  INITIAL_KIT_COUNT,
  listCrewDetails,
  listKitDetails,
  NO_KIT_TEXT,
} from "@dailies/client/crew/labels";
import { useVisibleItems } from "@dailies/client/use-visible-items";

import { AvailabilityDays } from "./availability-days";

interface SectionProps {
  crew: CrewProfile;
}

export function AvailabilitySection({ crew }: SectionProps) {
  return (
    <CardSection title={CREW_LABELS.availability}>
      <AvailabilityDays days={crew.availability} />
    </CardSection>
  );
}

export function ShowreelSection({ crew: { showreelUrl } }: SectionProps) {
  if (showreelUrl === null) return null;
  return (
    <CardSection title={CREW_LABELS.showreel}>
      <Fact icon={IconPlayerPlay}>
        <a href={showreelUrl} target="_blank" rel="noreferrer nofollow ugc" className="link">
          {formatShowreelUrl(showreelUrl)}
        </a>
      </Fact>
    </CardSection>
  );
}

export function KitSection({ crew }: SectionProps) {
  const kit = useVisibleItems(listKitDetails(crew), INITIAL_KIT_COUNT);
  return (
    <CardSection title={CREW_LABELS.kit}>
      {crew.kit.length > 0 ? (
        <DetailList details={kit.visibleItems} />
      ) : (
        <p className="text-muted">{NO_KIT_TEXT}</p>
      )}
      {kit.hasMore && (
        <Button variant="ghost" size="sm" onClick={kit.showMore}>
          {CREW_LABELS.showMoreKit}
        </Button>
      )}
    </CardSection>
  );
}

export function DetailsSection({ crew }: SectionProps) {
  return (
    <CardSection title="At a glance">
      <DetailList details={listCrewDetails(crew)} />
    </CardSection>
  );
}

export function ContactSection({ crew: { contact } }: SectionProps) {
  if (contact) return <ContactDetails contact={contact} />;
  return (
    <CardSection title={CREW_LABELS.contact}>
      <div className="text-muted">
        <Fact icon={IconLock}>{HIDDEN_CONTACT_TEXT}</Fact>
      </div>
    </CardSection>
  );
}
