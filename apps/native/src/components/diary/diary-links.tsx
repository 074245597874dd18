import IconCalendarOff from "@tabler/icons-react-native/IconCalendarOff";
import IconLink from "@tabler/icons-react-native/IconLink";
import IconPencil from "@tabler/icons-react-native/IconPencil";

import { LinkRow } from "@/components/ui/link-row";
import { Section } from "@/components/ui/section";

export function DiaryLinks() {
  return (
    <Section title="Work from elsewhere">
      <LinkRow icon={IconCalendarOff} href="/diary/block" title="Block days" />
      <LinkRow icon={IconPencil} href="/diary/outside-pencil" title="Add outside pencil" />
      <LinkRow icon={IconLink} href="/diary/calendars" title="Linked calendars" />
    </Section>
  );
}
