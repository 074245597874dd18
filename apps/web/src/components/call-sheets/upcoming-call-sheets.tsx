import { CardList } from "@/components/ui/card";
import { DetailSection } from "@/components/ui/detail-layout";
import {
  CALL_SHEET_LABELS,
  formatCall,
  getCallStatusTag,
} from "@dailies/client/call-sheets/labels";
import { useUpcomingCallSheets } from "@dailies/client/call-sheets/queries";

import { CallSheetRow } from "./call-sheet-row";

export function UpcomingCallSheets({ bookingId }: { bookingId?: string }) {
  const sheets = useUpcomingCallSheets(bookingId);
  if (sheets.length === 0) return null;
  return (
    <DetailSection title={CALL_SHEET_LABELS.callSheets}>
      <CardList>
        {sheets.map((sheet) => (
          <CallSheetRow
            key={sheet.id}
            to="/call-sheets/$id"
            params={{ id: sheet.id }}
            heading={formatCall(sheet)}
            description={sheet.shootName}
            tag={getCallStatusTag(sheet.status)}
          />
        ))}
      </CardList>
    </DetailSection>
  );
}
