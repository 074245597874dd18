import { IconCalendarOff, IconLink, IconPencil } from "@tabler/icons-react";

import { ButtonLink } from "@/components/ui/button";
import { DetailSection } from "@/components/ui/detail-layout";
import { DIARY_LABELS } from "@dailies/client/diary/labels";
import type { IsoDate } from "@dailies/rules/dates";

export function DiaryLinks({ date }: { date?: IsoDate }) {
  return (
    <DetailSection title={DIARY_LABELS.outsideWork}>
      <div className="grid gap-2 sm:max-lg:grid-cols-3">
        <ButtonLink icon={IconCalendarOff} to="/diary/block" search={{ date }}>
          {DIARY_LABELS.blockDays}
        </ButtonLink>
        <ButtonLink icon={IconPencil} to="/diary/outside-pencil" search={{ date }}>
          {DIARY_LABELS.addOutsidePencil}
        </ButtonLink>
        <ButtonLink icon={IconLink} to="/diary/calendars">
          {DIARY_LABELS.linkedCalendars}
        </ButtonLink>
      </div>
    </DetailSection>
  );
}
