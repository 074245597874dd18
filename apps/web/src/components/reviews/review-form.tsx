import { Radio } from "@base-ui/react/radio";
import { RadioGroup } from "@base-ui/react/radio-group";
import { useId } from "react";
import { toast } from "sonner";

import { Card } from "@/components/ui/card";
import { type BoundFieldProps, Field } from "@/components/ui/field";
import { Form, FormError, SubmitButton } from "@/components/ui/form";
import { TextareaField } from "@/components/ui/text-field";
import { UnsavedChangesGuard } from "@/components/ui/unsaved-changes-guard";
import { getFieldError } from "@dailies/client/forms/field";
import { REVIEW_LABELS, STAR_OPTIONS } from "@dailies/client/reviews/labels";
import { useReviewForm } from "@dailies/client/reviews/review-form";

import { Star } from "./stars";

function StarsField({ field, ...labelProps }: BoundFieldProps<number>) {
  const labelIdPrefix = useId();
  return (
    <Field {...labelProps} hasNativeLabel={false} error={getFieldError(field)}>
      <RadioGroup<number>
        value={field.state.value}
        onValueChange={(stars) => field.handleChange(stars)}
        className="-ml-1.5 flex"
      >
        {STAR_OPTIONS.map(({ value, label }) => (
          <Radio.Root
            key={value}
            value={value}
            aria-labelledby={`${labelIdPrefix}-${value}`}
            className="hover:bg-raised rounded-control flex size-11 cursor-pointer items-center justify-center"
          >
            <Star isFilled={value <= field.state.value} className="size-8" />
            <span id={`${labelIdPrefix}-${value}`} className="sr-only">
              {label}
            </span>
          </Radio.Root>
        ))}
      </RadioGroup>
    </Field>
  );
}

export function ReviewForm({ bookingId }: { bookingId: string }) {
  const { form, starsHint, textHint, terms } = useReviewForm(bookingId, toast.success);
  return (
    <Card>
      <Form form={form}>
        <form.Field name="stars">
          {(field) => <StarsField field={field} label={REVIEW_LABELS.stars} hint={starsHint} />}
        </form.Field>
        <form.Field name="text">
          {(field) => (
            <TextareaField field={field} label={REVIEW_LABELS.text} hint={textHint} isOptional />
          )}
        </form.Field>
        <p className="text-muted text-[0.8125rem]">{terms}</p>
        <FormError form={form} />
        <SubmitButton form={form} size="lg">
          {REVIEW_LABELS.post}
        </SubmitButton>
      </Form>
      <UnsavedChangesGuard form={form} />
    </Card>
  );
}
