import { IconAlertCircle } from "@tabler/icons-react";
import type { ComponentProps, ReactNode, SubmitEvent } from "react";

import { cn } from "@/lib/cn";
import type { FormStatus } from "@dailies/client/forms/field";

import { Button, type ButtonProps } from "./button";
import { Notice } from "./notice";

interface FormProps {
  /** The result of `useApiForm`. */
  form: FormStatus;
}

const INVALID_CONTROL_SELECTOR = "[data-invalid] :is(input, textarea, button, [tabindex='0'])";

/** Waits for the timer by which TanStack Query reports an error, then for the frame that shows it. */
export function focusFirstInvalidControl(formElement: HTMLFormElement | null): void {
  const focusControl = () =>
    formElement?.querySelector<HTMLElement>(INVALID_CONTROL_SELECTOR)?.focus();
  setTimeout(() => requestAnimationFrame(focusControl));
}

/** Submits `form`, then moves the focus to the first invalid control. */
export function Form({ form, className, ...props }: ComponentProps<"form"> & FormProps) {
  async function handleSubmit(event: SubmitEvent<HTMLFormElement>) {
    const formElement = event.currentTarget;
    event.preventDefault();
    // React bubbles events through portals, so a dialog's form would also submit the page's form.
    event.stopPropagation();
    await form.submit();
    focusFirstInvalidControl(formElement);
  }

  return (
    <form
      noValidate
      onSubmit={handleSubmit}
      className={cn("flex flex-col gap-5", className)}
      {...props}
    />
  );
}

/** A pinned submit button can be pressed while the end of its form is out of view. */
function revealElement(element: HTMLElement | null): void {
  element?.scrollIntoView({ block: "nearest" });
}

/** Shows a refusal that belongs to no field. Every form needs one, above its submit button. */
export function FormError({ form }: FormProps) {
  if (form.errorMessage === undefined) return null;
  return (
    <Notice ref={revealElement} tone="danger" icon={IconAlertCircle}>
      {form.errorMessage}
    </Notice>
  );
}

export function SubmitButton({ form, ...props }: Omit<ButtonProps, "form"> & FormProps) {
  return <Button type="submit" variant="primary" isPending={form.isSubmitting} {...props} />;
}

interface FormFooterProps extends FormProps {
  /** Pins the footer to the bottom of a wide window, and of a narrow one once it has changes. */
  isSticky?: boolean;
  children: ReactNode;
}

/** The last child of a page-long `Form`: its error, then `children`, which are its buttons. */
export function FormFooter({ form, isSticky = true, children }: FormFooterProps) {
  return (
    <div
      className={cn(
        "bg-background flex flex-col gap-4 border-t py-4",
        isSticky && "md:sticky md:bottom-0 md:z-10",
        isSticky && form.hasUnsavedChanges && "sticky bottom-15 z-10",
      )}
    >
      <FormError form={form} />
      <div className="flex flex-col gap-2 sm:flex-row sm:justify-end">{children}</div>
    </div>
  );
}
