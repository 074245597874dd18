import IconInfoCircle from "@tabler/icons-react-native/IconInfoCircle";

import { UploadProgress } from "@/components/files/upload-progress";
import { AlertText } from "@/components/ui/alert-text";
import { DateField } from "@/components/ui/date-field";
import { FormScreen } from "@/components/ui/form-screen";
import { Note } from "@/components/ui/note";
import { useDevice } from "@/device/device";
import { useGoBack } from "@/hooks/use-go-back";
import type { Badge } from "@dailies/api/types.gen";
import { useBadgeForm } from "@dailies/client/badges/forms";
import {
  BADGE_LABELS,
  describeRejection,
  DOCUMENT_DESCRIPTIONS,
  listUploadNotes,
} from "@dailies/client/badges/labels";
import { SCREEN_TITLES } from "@dailies/client/screen-titles";
import { BADGE_NAMES, isExpiryOptional } from "@dailies/rules/badges";

import { DocumentField } from "./document-field";

export function BadgeForm({ badge }: { badge: Badge }) {
  const { toasts } = useDevice();
  const goBack = useGoBack();
  const { form, uploadPercent } = useBadgeForm(badge.type, (message) => {
    toasts.showSuccess(message);
    goBack();
  });
  return (
    <FormScreen
      eyebrow={SCREEN_TITLES.badges}
      title={BADGE_NAMES[badge.type]}
      subtitle={DOCUMENT_DESCRIPTIONS[badge.type]}
      form={form}
      submitLabel={BADGE_LABELS.submit}
      footer={form.isSubmitting && <UploadProgress percent={uploadPercent} />}
    >
      <AlertText
        message={describeRejection(badge)}
        className="rounded-control bg-danger-tint p-3.5"
      />
      <form.Field name="document">
        {(field) => (
          <DocumentField
            field={field}
            label={BADGE_LABELS.document}
            hint={BADGE_LABELS.documentHint}
          />
        )}
      </form.Field>
      <form.Field name="expiresOn">
        {(field) => (
          <DateField
            field={field}
            label={BADGE_LABELS.expiryDate}
            isOptional={isExpiryOptional(badge.type)}
          />
        )}
      </form.Field>
      {listUploadNotes(badge).map((note) => (
        <Note key={note} icon={IconInfoCircle}>
          {note}
        </Note>
      ))}
    </FormScreen>
  );
}
