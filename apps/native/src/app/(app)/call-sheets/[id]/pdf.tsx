import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import { View } from "react-native";

import { PdfDocument, PdfSkeleton, SharePdfButton } from "@/components/ui/pdf-document";
import { QueryBoundary } from "@/components/ui/query-boundary";
import { ScreenFrame } from "@/components/ui/screen-frame";
import { ScreenHeader } from "@/components/ui/screen-header";
import { toCallSheetFile } from "@dailies/client/call-sheets/files";
import { CALL_SHEET_LABELS } from "@dailies/client/call-sheets/labels";
import { getCallSheetPdfQuery } from "@dailies/client/call-sheets/queries";
import { useClient } from "@dailies/client/context";

export default function CallSheetPdfScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useQuery({ ...getCallSheetPdfQuery(useClient(), id), select: toCallSheetFile });
  return (
    <ScreenFrame footer={<SharePdfButton file={query.data} />}>
      <View className="flex-1 gap-4 px-5">
        <ScreenHeader eyebrow="PDF" title={CALL_SHEET_LABELS.callSheet} />
        <QueryBoundary query={query} skeleton={<PdfSkeleton />}>
          {(file) => <PdfDocument file={file} />}
        </QueryBoundary>
      </View>
    </ScreenFrame>
  );
}
