import { IconDownload } from "@tabler/icons-react";

import { Button } from "@/components/ui/button";
import { saveFile } from "@/lib/save-file";
import { useDownloadData } from "@dailies/client/data-exports/mutations";

export function DownloadDataButton() {
  const download = useDownloadData(saveFile);
  return (
    <Button icon={IconDownload} isPending={download.isPending} onClick={() => download.mutate()}>
      Download my data
    </Button>
  );
}
