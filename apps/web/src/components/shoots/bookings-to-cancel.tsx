import { IconCalendarExclamation } from "@tabler/icons-react";
import { Link } from "@tanstack/react-router";

import { Notice } from "@/components/ui/notice";
import type { Pencil } from "@dailies/api/types.gen";
import { BOOKINGS_TO_CANCEL } from "@dailies/client/shoots/labels";
import { useToday } from "@dailies/client/time/hooks";
import { summariseDates } from "@dailies/rules/date-format";
import { getGradeName } from "@dailies/rules/roles";

export function BookingsToCancel({ pencils }: { pencils: Pencil[] }) {
  const today = useToday();
  if (pencils.length === 0) return null;
  return (
    <Notice tone="primary" icon={IconCalendarExclamation} className="mb-4">
      <p className="font-semibold">{BOOKINGS_TO_CANCEL.title}</p>
      <p>{BOOKINGS_TO_CANCEL.description}</p>
      <ul aria-label={BOOKINGS_TO_CANCEL.title} className="mt-2 space-y-1.5">
        {pencils.map(
          ({ bookingId, crew, job, dates }) =>
            bookingId && (
              <li key={bookingId}>
                <Link to="/bookings/$id" params={{ id: bookingId }} className="link">
                  {crew.displayName}
                </Link>{" "}
                · {getGradeName(job.grade)} · {summariseDates(dates, today)}
              </li>
            ),
        )}
      </ul>
    </Notice>
  );
}
