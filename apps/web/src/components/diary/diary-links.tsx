import { IconCalendarOff, IconLink, IconPencil } from "@tabler/icons-react";

import { ButtonLink } from "@/components/ui/button";
import { DetailSection } from "@/components/ui/detail-layout";

export function DiaryLinks() {
  return (
    <DetailSection title="Work from elsewhere">
      <div className="grid gap-2 sm:grid-cols-3">
        <ButtonLink icon={IconCalendarOff} to="/diary/block">
          Block days
        </ButtonLink>
        <ButtonLink icon={IconPencil} to="/diary/outside-pencil">
          Add outside pencil
        </ButtonLink>
        <ButtonLink icon={IconLink} to="/diary/calendars">
          Linked calendars
        </ButtonLink>
      </div>
    </DetailSection>
  );
}
