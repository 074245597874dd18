import IconInfoCircle from "@tabler/icons-react-native/IconInfoCircle";

import { UploadProgress } from "@/components/files/upload-progress";
import { DateField } from "@/components/ui/date-field";
import { FormScreen } from "@/components/ui/form-screen";
import { Note } from "@/components/ui/note";
import { useDevice } from "@/device/device";
import { useGoBack } from "@/hooks/use-go-back";
import type { Badge } from "@dailies/api/types.gen";
import { useBadgeForm } from "@dailies/client/badges/forms";
import {
  DOCUMENT_DESCRIPTIONS,
  DOCUMENT_HINT,
  listUploadNotes,
} from "@dailies/client/badges/labels";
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
      eyebrow="Badges"
      title={BADGE_NAMES[badge.type]}
      subtitle={DOCUMENT_DESCRIPTIONS[badge.type]}
      form={form}
      submitLabel="Send for checking"
      footer={form.isSubmitting && <UploadProgress percent={uploadPercent} />}
    >
      <form.Field name="document">
        {(field) => <DocumentField field={field} label="Document" hint={DOCUMENT_HINT} />}
      </form.Field>
      <form.Field name="expiresOn">
        {(field) => (
          <DateField field={field} label="Expiry date" isOptional={isExpiryOptional(badge.type)} />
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
