import IconFileText from "@tabler/icons-react-native/IconFileText";

import { LinkRow } from "@/components/ui/link-row";
import { CALL_SHEET_LABELS } from "@dailies/client/call-sheets/labels";

export function CallSheetPdfLink({ id }: { id: string }) {
  return (
    <LinkRow
      href={`/call-sheets/${id}/pdf`}
      icon={IconFileText}
      title={CALL_SHEET_LABELS.viewPdf}
    />
  );
}
