import IconCalendarShare from "@tabler/icons-react-native/IconCalendarShare";
import IconClipboardText from "@tabler/icons-react-native/IconClipboardText";
import IconCopy from "@tabler/icons-react-native/IconCopy";
import IconDots from "@tabler/icons-react-native/IconDots";
import IconEdit from "@tabler/icons-react-native/IconEdit";
import IconShare2 from "@tabler/icons-react-native/IconShare2";
import { router } from "expo-router";
import { useState } from "react";

import { IconButton } from "@/components/ui/icon-button";
import { ListRow } from "@/components/ui/list-row";
import { Sheet } from "@/components/ui/sheet";
import { Spinner } from "@/components/ui/spinner";
import { useDevice } from "@/device/device";
import { CALL_SHEET_LABELS } from "@dailies/client/call-sheets/labels";
import { useCostReportExport } from "@dailies/client/call-sheets/mutations";
import { SHOOT_LABELS } from "@dailies/client/shoots/labels";

export function ShootActions({ id }: { id: string }) {
  const [isOpen, setIsOpen] = useState(false);
  const costReport = useCostReportExport(id, useDevice().shareSheet.shareFile);
  const links = [
    {
      title: CALL_SHEET_LABELS.callSheets,
      icon: IconClipboardText,
      path: `/shoots/${id}/call-sheets`,
    },
    { title: SHOOT_LABELS.move, icon: IconCalendarShare, path: `/shoots/${id}/move` },
    { title: SHOOT_LABELS.edit, icon: IconEdit, path: `/shoots/${id}/edit` },
    { title: SHOOT_LABELS.reuse, icon: IconCopy, path: `/shoots/new?templateId=${id}` },
  ];

  function openScreen(path: string): void {
    setIsOpen(false);
    router.navigate(path);
  }

  function shareCostReport(): void {
    if (costReport.isPending) return;
    // The menu closes last, because iOS cannot present the share sheet from a closing modal.
    costReport.mutate(undefined, { onSettled: () => setIsOpen(false) });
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
        <ListRow
          title={CALL_SHEET_LABELS.costReport}
          icon={IconShare2}
          trailing={costReport.isPending && <Spinner />}
          onPress={shareCostReport}
        />
      </Sheet>
    </>
  );
}
