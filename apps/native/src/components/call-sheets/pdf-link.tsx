import IconFileText from "@tabler/icons-react-native/IconFileText";

import { LinkRow } from "@/components/ui/link-row";

export function CallSheetPdfLink({ id }: { id: string }) {
  return <LinkRow href={`/call-sheets/${id}/pdf`} icon={IconFileText} title="View PDF" />;
}
