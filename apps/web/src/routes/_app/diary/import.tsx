import { createFileRoute } from "@tanstack/react-router";

import { ImportForm } from "@/components/calendar-sources/import-form";
import { DiaryPage } from "@/components/diary/diary-page";
import { FileField } from "@/components/files/file-field";
import { UploadProgress } from "@/components/files/upload-progress";
import { useImportPreview } from "@dailies/client/calendar-sources/import-form";
import { IMPORT_TEXT, SOURCES_DESCRIPTION } from "@dailies/client/calendar-sources/labels";

export const Route = createFileRoute("/_app/diary/import")({
  staticData: { role: "crew" },
  component: ImportPage,
});

function ImportPage() {
  const { fileField, preview, uploadPercent } = useImportPreview();
  return (
    <DiaryPage title={IMPORT_TEXT.title} description={SOURCES_DESCRIPTION}>
      <FileField
        field={fileField}
        label={IMPORT_TEXT.fileLabel}
        hint={IMPORT_TEXT.fileHint}
        accept=".ics,text/calendar"
      />
      {uploadPercent !== null && <UploadProgress percent={uploadPercent} />}
      {preview && <ImportForm preview={preview} />}
    </DiaryPage>
  );
}
