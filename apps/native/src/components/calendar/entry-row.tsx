import { DayTile } from "@/components/ui/day-tile";
import { LinkRow } from "@/components/ui/link-row";
import { Text } from "@/components/ui/text";
import type { CalendarEntry } from "@dailies/client/calendar/entries";

export function EntryRow({ entry }: { entry: CalendarEntry }) {
  return (
    <LinkRow
      href={entry.state === "booked" ? `/bookings/${entry.id}` : `/pencils/${entry.id}`}
      leading={<DayTile state={entry.state} text={entry.tileText} className="size-12" />}
      title={entry.companyName}
    >
      <Text variant="caption" numberOfLines={1}>
        {entry.jobTitle}
      </Text>
      <Text variant="caption">{entry.details.join("\n")}</Text>
    </LinkRow>
  );
}
