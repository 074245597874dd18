import IconCalendarShare from "@tabler/icons-react-native/IconCalendarShare";
import IconClipboardText from "@tabler/icons-react-native/IconClipboardText";
import IconCopy from "@tabler/icons-react-native/IconCopy";
import IconDots from "@tabler/icons-react-native/IconDots";
import IconEdit from "@tabler/icons-react-native/IconEdit";
import { router } from "expo-router";
import { useState } from "react";

import { IconButton } from "@/components/ui/icon-button";
import { ListRow } from "@/components/ui/list-row";
import { Sheet } from "@/components/ui/sheet";
import { SHOOT_LABELS } from "@dailies/client/shoots/labels";

export function ShootActions({ id }: { id: string }) {
  const [isOpen, setIsOpen] = useState(false);
  const links = [
    { title: "Call sheets and costs", icon: IconClipboardText, path: `/shoots/${id}/call-sheets` },
    { title: SHOOT_LABELS.move, icon: IconCalendarShare, path: `/shoots/${id}/move` },
    { title: SHOOT_LABELS.edit, icon: IconEdit, path: `/shoots/${id}/edit` },
    { title: SHOOT_LABELS.reuse, icon: IconCopy, path: `/shoots/new?templateId=${id}` },
  ];

  function openScreen(path: string): void {
    setIsOpen(false);
    router.navigate(path);
  }

  return (
    <>
      <IconButton
        label={SHOOT_LABELS.manage}
        icon={IconDots}
        color="foreground"
        className="bg-raised rounded-control"
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={SHOOT_LABELS.manage} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        {links.map(({ path, ...row }) => (
          <ListRow key={path} {...row} onPress={() => openScreen(path)} />
        ))}
      </Sheet>
    </>
  );
}
