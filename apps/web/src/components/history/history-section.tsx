import { Card } from "@/components/ui/card";
import { DetailSection } from "@/components/ui/detail-layout";
import type { HistoryEvent } from "@dailies/api/types.gen";
import { useAccount } from "@dailies/client/accounts/queries";
import { listVisibleEvents } from "@dailies/client/history/events";
import { formatEventCaption, HISTORY_TITLE } from "@dailies/client/history/labels";
import { useNow } from "@dailies/client/time/hooks";

export function HistorySection({ events }: { events: HistoryEvent[] }) {
  const now = useNow();
  const visibleEvents = listVisibleEvents(events, useAccount());
  return (
    <DetailSection title={HISTORY_TITLE}>
      <Card>
        <ol>
          {visibleEvents.map((event) => (
            <li key={event.id} className="group flex gap-3.5">
              <span aria-hidden className="flex translate-y-1.5 flex-col items-center">
                <span className="bg-input group-last:bg-primary size-2 rounded-full" />
                <span className="flex-1 border-l group-last:hidden" />
              </span>
              <div className="min-w-0 pb-3.5 group-last:pb-0">
                <p>{event.label}</p>
                <p className="text-muted text-[0.8125rem]">{formatEventCaption(event, now)}</p>
              </div>
            </li>
          ))}
        </ol>
      </Card>
    </DetailSection>
  );
}
