import IconShare2 from "@tabler/icons-react-native/IconShare2";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";

import { useDevice } from "@/device/device";
import type { DownloadedFile } from "@dailies/client/http/read-file";

import { Button } from "./button";
import { RetryRow } from "./retry-row";
import { Skeleton } from "./skeleton";

export function PdfDocument({ file }: { file: DownloadedFile }) {
  const { PdfView } = useDevice();
  const [error, setError] = useState<object | null>(null);
  if (error) return <RetryRow error={error} onRetry={() => setError(null)} />;
  return <PdfView fileName={file.fileName} bytes={file.bytes} onError={setError} />;
}

export function PdfSkeleton() {
  return <Skeleton className="aspect-[210/297] w-full" />;
}

/** Disabled until `file` has loaded. */
export function SharePdfButton({ file, className }: { file?: DownloadedFile; className?: string }) {
  const { shareSheet } = useDevice();
  const sharing = useMutation({ mutationFn: shareSheet.shareFile, meta: { skipsRefresh: true } });
  return (
    <Button
      label="Share PDF"
      icon={IconShare2}
      className={className}
      disabled={!file}
      isPending={sharing.isPending}
      onPress={() => file && sharing.mutate(file)}
    />
  );
}
