import { ContactDetails } from "@/components/bookings/contact-details";
import { CompanyReviewsLink } from "@/components/reviews/company-rating";
import { MessageButton } from "@/components/threads/message-button";
import { Avatar } from "@/components/ui/avatar";
import { ButtonLink } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { DetailSection } from "@/components/ui/detail-layout";
import { Rating } from "@/components/ui/rating";
import type { Contact, Pencil } from "@dailies/api/types.gen";
import { useIsCrew } from "@dailies/client/accounts/queries";
import { formatContactPerson } from "@dailies/client/bookings/contact";
import { CREW_LABELS } from "@dailies/client/crew/labels";
import {
  useCanContact,
  useCounterpart,
  useCounterpartTitle,
} from "@dailies/client/pencils/parties";
import { getGradeName } from "@dailies/rules/roles";

interface CounterpartSectionProps {
  pencil: Pencil;
  contact?: Contact | null;
}

export function CounterpartSection({ pencil, contact = null }: CounterpartSectionProps) {
  const isCrew = useIsCrew();
  const title = useCounterpartTitle();
  const counterpart = useCounterpart(pencil);
  const canContact = useCanContact(counterpart);
  const contactPerson = formatContactPerson(contact, counterpart.name);
  return (
    <DetailSection title={title}>
      <Card className="flex flex-wrap items-center gap-3">
        <Avatar {...counterpart} />
        <div className="min-w-0 grow basis-28">
          <p className="text-[0.9375rem] font-semibold">{counterpart.name}</p>
          <p className="text-muted text-[0.8125rem]">
            {isCrew ? (
              <Rating average={pencil.company.ratingAvg} count={pencil.company.ratingCount} />
            ) : (
              getGradeName(pencil.crew.grade)
            )}
          </p>
          {contactPerson && <p className="text-muted text-[0.8125rem]">{contactPerson}</p>}
        </div>
        {canContact && (
          <div className="flex flex-wrap items-center gap-2">
            {isCrew ? (
              <CompanyReviewsLink company={pencil.company} />
            ) : (
              <ButtonLink to="/crew/$userId" params={{ userId: pencil.crewUserId }} size="sm">
                {CREW_LABELS.viewCrewProfile}
              </ButtonLink>
            )}
            <MessageButton jobId={pencil.jobId} crewUserId={pencil.crewUserId} size="sm" />
          </div>
        )}
      </Card>
      {contact && <ContactDetails contact={contact} />}
    </DetailSection>
  );
}
