import IconLock from "@tabler/icons-react-native/IconLock";
import IconPlayerPlay from "@tabler/icons-react-native/IconPlayerPlay";
import { Linking } from "react-native";

import { ContactDetails } from "@/components/bookings/contact-details";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { DetailList } from "@/components/ui/detail-list";
import { ListRow } from "@/components/ui/list-row";
import { Note } from "@/components/ui/note";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { useDevice } from "@/device/device";
import type { CrewProfile } from "@dailies/api/types.gen";
import {
  CREW_LABELS,
  formatShowreelUrl,
  HIDDEN_CONTACT_TEXT,
  INITIAL_KIT_COUNT,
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
    <Section title={CREW_LABELS.availability}>
      <Card>
        <AvailabilityDays days={crew.availability} />
      </Card>
    </Section>
  );
}

export function ShowreelSection({ crew: { showreelUrl } }: SectionProps) {
  const { toasts } = useDevice();
  if (showreelUrl === null) return null;
  return (
    <Section title={CREW_LABELS.showreel}>
      <ListRow
        icon={IconPlayerPlay}
        title={formatShowreelUrl(showreelUrl)}
        onPress={() =>
          Linking.openURL(showreelUrl).catch(() =>
            toasts.showError("The showreel couldn’t be opened."),
          )
        }
      />
    </Section>
  );
}

export function KitSection({ crew }: SectionProps) {
  const kit = useVisibleItems(listKitDetails(crew), INITIAL_KIT_COUNT);
  return (
    <Section title={CREW_LABELS.kit}>
      {crew.kit.length > 0 ? (
        <DetailList details={kit.visibleItems} />
      ) : (
        <Text variant="muted">{NO_KIT_TEXT}</Text>
      )}
      {kit.hasMore && (
        <Button
          label={CREW_LABELS.showMoreKit}
          variant="ghost"
          size="small"
          onPress={kit.showMore}
        />
      )}
    </Section>
  );
}

export function ContactSection({ crew: { contact } }: SectionProps) {
  return (
    <Section title={CREW_LABELS.contact}>
      {contact ? (
        <ContactDetails contact={contact} />
      ) : (
        <Note icon={IconLock}>{HIDDEN_CONTACT_TEXT}</Note>
      )}
    </Section>
  );
}
