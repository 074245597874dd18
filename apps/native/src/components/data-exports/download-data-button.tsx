import IconDownload from "@tabler/icons-react-native/IconDownload";

import { Button } from "@/components/ui/button";
import { useDevice } from "@/device/device";
import { useDownloadData } from "@dailies/client/data-exports/mutations";

export function DownloadDataButton() {
  const download = useDownloadData(useDevice().shareSheet.shareFile);
  return (
    <Button
      label="Download my data"
      icon={IconDownload}
      variant="secondary"
      isPending={download.isPending}
      onPress={download.mutate}
    />
  );
}
