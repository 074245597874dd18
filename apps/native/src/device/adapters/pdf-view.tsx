import { useMemo } from "react";
import Pdf from "react-native-pdf";

import type { PdfViewProps } from "../pdf-view";
import { writeCacheFile } from "./cache-file";

const FIT_WIDTH = 0;

export function PdfView({ fileName, bytes, onError }: PdfViewProps) {
  const source = useMemo(
    () => ({ uri: writeCacheFile("pdf-view", fileName, bytes) }),
    [fileName, bytes],
  );
  return (
    <Pdf
      source={source}
      fitPolicy={FIT_WIDTH}
      trustAllCerts={false}
      onError={onError}
      style={{ flex: 1, backgroundColor: "transparent" }}
    />
  );
}
