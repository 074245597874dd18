import IconEye from "@tabler/icons-react-native/IconEye";

import { FormScreen } from "@/components/ui/form-screen";
import { Note } from "@/components/ui/note";
import type { ScreenProps } from "@/components/ui/screen";
import { TextField } from "@/components/ui/text-field";
import { useDevice } from "@/device/device";
import { REVIEW_LABELS } from "@dailies/client/reviews/labels";
import { useReviewForm } from "@dailies/client/reviews/review-form";

import { StarsField } from "./stars";

/** A whole screen. `children` follow the fields. */
export function ReviewForm({
  bookingId,
  children,
  ...screen
}: ScreenProps & { bookingId: string }) {
  const { toasts } = useDevice();
  const { form, starsHint, textHint, terms } = useReviewForm(bookingId, toasts.showSuccess);
  return (
    <FormScreen {...screen} form={form} submitLabel={REVIEW_LABELS.post}>
      <form.Field name="stars">
        {(field) => <StarsField field={field} label={REVIEW_LABELS.stars} hint={starsHint} />}
      </form.Field>
      <form.Field name="text">
        {(field) => (
          <TextField
            field={field}
            label={REVIEW_LABELS.text}
            hint={textHint}
            isOptional
            multiline
          />
        )}
      </form.Field>
      <Note icon={IconEye}>{terms}</Note>
      {children}
    </FormScreen>
  );
}
