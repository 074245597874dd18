import { useBlocker } from "@tanstack/react-router";

import { DISCARD_CHANGES_CONFIRMATION } from "@dailies/client/confirmation";
import type { FormStatus } from "@dailies/client/forms/field";

import { Button } from "./button";
import { Dialog, DialogActions } from "./dialog";

/** Asks before the user leaves the page while `form` has unsaved changes. */
export function UnsavedChangesGuard({ form }: { form: Pick<FormStatus, "hasUnsavedChanges"> }) {
  const blocker = useBlocker({
    shouldBlockFn: ({ current, next }) => current.pathname !== next.pathname,
    disabled: !form.hasUnsavedChanges,
    withResolver: true,
  });
  const { title, description, confirmLabel, cancelLabel } = DISCARD_CHANGES_CONFIRMATION;
  return (
    <Dialog
      role="alertdialog"
      open={blocker.status === "blocked"}
      onOpenChange={() => blocker.reset?.()}
      title={title}
      description={description}
      className="sm:max-w-md"
    >
      <DialogActions cancelLabel={cancelLabel}>
        <Button variant="danger" onClick={blocker.proceed}>
          {confirmLabel}
        </Button>
      </DialogActions>
    </Dialog>
  );
}
