import { IconChevronRight } from "@tabler/icons-react";
import { Link } from "@tanstack/react-router";

import { DayCell } from "@/components/ui/day-cell";
import type { CalendarEntry } from "@dailies/client/calendar/entries";

export function EntryRow({ entry }: { entry: CalendarEntry }) {
  return (
    <Link
      to={entry.state === "booked" ? "/bookings/$id" : "/pencils/$id"}
      params={{ id: entry.id }}
      className="rounded-card bg-card hover:bg-raised flex items-center gap-3 border p-4 transition"
    >
      <DayCell state={entry.state} className="size-11 min-w-11">
        {entry.tileText}
      </DayCell>
      <div className="min-w-0 flex-1">
        <p className="line-clamp-2 font-semibold">{entry.companyName}</p>
        <p className="text-muted truncate text-[0.8125rem]">{entry.jobTitle}</p>
        <p className="text-muted text-[0.8125rem] whitespace-pre-line">
          {entry.details.join("\n")}
        </p>
      </div>
      <IconChevronRight aria-hidden className="text-muted size-4.5 shrink-0" />
    </Link>
  );
}
