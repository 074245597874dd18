import { IconCalendarOff, IconLink, IconPencil } from "@tabler/icons-react";

import { ActionRow } from "@/components/calendar/action-button";
import { Card } from "@/components/ui/card";
import type { DiaryNote } from "@dailies/client/diary/notes";

const ICONS = { block: IconCalendarOff, outsidePencil: IconPencil, source: IconLink };

export function NoteRow({ note }: { note: DiaryNote }) {
  const NoteIcon = ICONS[note.kind];
  return (
    <Card className="flex gap-3 p-4">
      <span className="bg-raised text-muted grid size-11 shrink-0 place-items-center rounded-lg">
        <NoteIcon aria-hidden className="size-5" />
      </span>
      <div className="flex min-w-0 flex-1 flex-col gap-2.5">
        <div>
          <p className="font-semibold">{note.title}</p>
          <p className="text-muted text-[0.8125rem]">{note.detail}</p>
        </div>
        <ActionRow actions={note.actions} />
      </div>
    </Card>
  );
}
