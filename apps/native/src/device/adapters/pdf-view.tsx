import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex } from "@noble/hashes/utils.js";
import { useEffect, useId, useMemo } from "react";
import Pdf from "react-native-pdf";

import type { PdfViewProps } from "../pdf-view";
import { deleteCacheDirectory, writeCacheFile } from "./cache-file";

const FIT_WIDTH = 0;

export function PdfView({ bytes, onError }: PdfViewProps) {
  // Each view has its own directory, because Android rereads the file when the user navigates back.
  const directoryName = `pdf-view${useId()}`;
  const source = useMemo(() => {
    // react-native-pdf reloads only when the URI changes, so the name is derived from the content.
    const fileName = `${bytesToHex(sha256(bytes))}.pdf`;
    return { uri: writeCacheFile(directoryName, fileName, bytes) };
  }, [directoryName, bytes]);

  useEffect(() => () => deleteCacheDirectory(directoryName), [directoryName]);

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
