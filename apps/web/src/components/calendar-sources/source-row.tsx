import { ActionRow } from "@/components/calendar/action-button";
import { Card } from "@/components/ui/card";
import { Notice } from "@/components/ui/notice";
import type { CalendarSource } from "@dailies/api/types.gen";
import { useSourceRow } from "@dailies/client/calendar-sources/source-row";

export function SourceRow({ source }: { source: CalendarSource }) {
  const { detail, actions } = useSourceRow(source);
  return (
    <Card className="flex flex-wrap items-center gap-3">
      <div className="min-w-0 grow basis-64">
        <p className="font-semibold">{source.name}</p>
        <p className="text-muted text-[0.8125rem]">{detail}</p>
      </div>
      <ActionRow actions={actions} />
      {source.problem && (
        <Notice tone="danger" className="w-full">
          {source.problem}
        </Notice>
      )}
    </Card>
  );
}
