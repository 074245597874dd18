import { IconLock, IconPlayerPlay } from "@tabler/icons-react";

import { ContactDetails } from "@/components/bookings/contact-details";
import { CardSection } from "@/components/ui/card-section";
import { DayLegend } from "@/components/ui/day-cell";
import { DetailList } from "@/components/ui/detail-list";
import { Fact } from "@/components/ui/page-header";
import type { CrewProfile } from "@dailies/api/types.gen";
import {
  CREW_LABELS,
  formatShowreelUrl,
  HIDDEN_CONTACT_TEXT,
  listCrewDetails,
  listKitDetails,
  NO_KIT_TEXT,
} from "@dailies/client/crew/labels";

import { AvailabilityDays } from "./availability-days";

interface SectionProps {
  crew: CrewProfile;
}

export function AvailabilitySection({ crew }: SectionProps) {
  return (
    <CardSection title={CREW_LABELS.availability}>
      <AvailabilityDays days={crew.availability} />
      <DayLegend />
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
  return (
    <CardSection title={CREW_LABELS.kit}>
      {crew.kit.length > 0 ? (
        <DetailList details={listKitDetails(crew)} />
      ) : (
        <p className="text-muted">{NO_KIT_TEXT}</p>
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
