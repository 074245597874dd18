import { router } from "expo-router";

import { ContactDetails } from "@/components/bookings/contact-details";
import { MessageButton } from "@/components/threads/message-button";
import { Avatar } from "@/components/ui/avatar";
import { ListRow } from "@/components/ui/list-row";
import { Rating } from "@/components/ui/rating";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import type { Contact, Pencil } from "@dailies/api/types.gen";
import { useIsCrew } from "@dailies/client/accounts/queries";
import { formatContactPerson } from "@dailies/client/bookings/contact";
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
  const profilePath = isCrew
    ? `/companies/${pencil.company.id}/reviews`
    : `/crew/${pencil.crewUserId}`;
  const contactPerson = formatContactPerson(contact, counterpart.name);
  return (
    <Section title={title}>
      <ListRow
        leading={<Avatar {...counterpart} />}
        title={counterpart.name}
        onPress={canContact ? () => router.navigate(profilePath) : undefined}
      >
        {isCrew ? (
          <Rating average={pencil.company.ratingAvg} count={pencil.company.ratingCount} />
        ) : (
          <Text variant="caption">{getGradeName(pencil.crew.grade)}</Text>
        )}
        {contactPerson ? <Text variant="caption">{contactPerson}</Text> : null}
      </ListRow>
      {contact && <ContactDetails contact={contact} />}
      {canContact && (
        <MessageButton jobId={pencil.jobId} crewUserId={pencil.crewUserId} size="small" />
      )}
    </Section>
  );
}
