import IconCalendarOff from "@tabler/icons-react-native/IconCalendarOff";
import IconLink from "@tabler/icons-react-native/IconLink";
import IconPencil from "@tabler/icons-react-native/IconPencil";

import { LinkRow } from "@/components/ui/link-row";
import { Section } from "@/components/ui/section";
import { DIARY_LABELS } from "@dailies/client/diary/labels";
import type { IsoDate } from "@dailies/rules/dates";

export function DiaryLinks({ date }: { date?: IsoDate }) {
  const search = date ? `?date=${date}` : "";
  return (
    <Section title={DIARY_LABELS.outsideWork}>
      <LinkRow
        icon={IconCalendarOff}
        href={`/diary/block${search}`}
        title={DIARY_LABELS.blockDays}
      />
      <LinkRow
        icon={IconPencil}
        href={`/diary/outside-pencil${search}`}
        title={DIARY_LABELS.addOutsidePencil}
      />
      <LinkRow icon={IconLink} href="/diary/calendars" title={DIARY_LABELS.linkedCalendars} />
    </Section>
  );
}
