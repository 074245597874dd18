import IconUpload from "@tabler/icons-react-native/IconUpload";

import { ImportForm } from "@/components/calendar-sources/import-form";
import { UploadProgress } from "@/components/files/upload-progress";
import { AlertText } from "@/components/ui/alert-text";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";
import { useDevice } from "@/device/device";
import { useImportPreview } from "@dailies/client/calendar-sources/import-form";
import { IMPORT_TEXT, SOURCES_DESCRIPTION } from "@dailies/client/calendar-sources/labels";
import { COMMON_LABELS } from "@dailies/client/common-labels";
import { getFieldError } from "@dailies/client/forms/field";
import { SCREEN_TITLES } from "@dailies/client/screen-titles";

/** Android reports a downloaded file by the type that its server sent. */
const CONTENT_TYPES = ["text/calendar", "application/ics", "application/octet-stream"];

export default function ImportScreen() {
  const { pickers, toasts } = useDevice();
  const { fileField, preview, uploadPercent } = useImportPreview();
  if (preview) return <ImportForm preview={preview} />;

  const chooseFile = () =>
    pickers
      .pickDocument(CONTENT_TYPES)
      .then(fileField.handleChange, () => toasts.showError("That file couldn’t be opened."));

  return (
    <Screen
      eyebrow={SCREEN_TITLES.calendar}
      title={IMPORT_TEXT.title}
      subtitle={SOURCES_DESCRIPTION}
    >
      <EmptyState
        icon={IconUpload}
        title={IMPORT_TEXT.fileLabel}
        description={IMPORT_TEXT.fileHint}
        action={
          <Button
            label={COMMON_LABELS.chooseFile}
            isPending={uploadPercent !== null}
            onPress={chooseFile}
          />
        }
      />
      {uploadPercent !== null && <UploadProgress percent={uploadPercent} />}
      <AlertText message={getFieldError(fileField)} />
    </Screen>
  );
}
