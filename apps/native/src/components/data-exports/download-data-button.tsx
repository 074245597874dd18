import IconDownload from "@tabler/icons-react-native/IconDownload";

import { Button } from "@/components/ui/button";
import { useDevice } from "@/device/device";
import { DATA_EXPORT_LABELS } from "@dailies/client/data-exports/labels";
import { useDownloadData } from "@dailies/client/data-exports/mutations";

export function DownloadDataButton() {
  const download = useDownloadData(useDevice().shareSheet.shareFile);
  return (
    <Button
      label={DATA_EXPORT_LABELS.download}
      icon={IconDownload}
      variant="secondary"
      isPending={download.isPending}
      onPress={download.mutate}
    />
  );
}
