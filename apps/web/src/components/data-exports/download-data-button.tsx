import { IconDownload } from "@tabler/icons-react";

import { Button } from "@/components/ui/button";
import { saveFile } from "@/lib/save-file";
import { DATA_EXPORT_LABELS } from "@dailies/client/data-exports/labels";
import { useDownloadData } from "@dailies/client/data-exports/mutations";

export function DownloadDataButton() {
  const download = useDownloadData(saveFile);
  return (
    <Button icon={IconDownload} isPending={download.isPending} onClick={() => download.mutate()}>
      {DATA_EXPORT_LABELS.download}
    </Button>
  );
}
