import { LinkRow } from "@/components/ui/link-row";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import type { Pencil } from "@dailies/api/types.gen";
import { BOOKINGS_TO_CANCEL } from "@dailies/client/shoots/labels";
import { useToday } from "@dailies/client/time/hooks";
import { summariseDates } from "@dailies/rules/date-format";

export function BookingsToCancel({ pencils }: { pencils: Pencil[] }) {
  const today = useToday();
  if (pencils.length === 0) return null;
  return (
    <Section title={BOOKINGS_TO_CANCEL.title}>
      <Text variant="muted">{BOOKINGS_TO_CANCEL.description}</Text>
      {pencils.map(({ id, bookingId, crew, dates }) => (
        <LinkRow
          key={id}
          href={`/bookings/${bookingId}`}
          title={crew.displayName}
          subtitle={summariseDates(dates, today)}
        />
      ))}
    </Section>
  );
}
