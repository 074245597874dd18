import type { FormStatus } from "@dailies/client/forms/field";

import { AlertText } from "./alert-text";
import { Button, type ButtonProps } from "./button";

interface SubmitButtonProps extends Partial<ButtonProps> {
  form: FormStatus;
  label: string;
}

/** Submits `form`, below any error that belongs to no single field. */
export function SubmitButton({ form, ...button }: SubmitButtonProps) {
  return (
    <>
      <AlertText message={form.errorMessage} />
      <Button isPending={form.isSubmitting} onPress={form.submit} {...button} />
    </>
  );
}
