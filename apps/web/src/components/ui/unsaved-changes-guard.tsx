import { useBlocker } from "@tanstack/react-router";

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
  return (
    <Dialog
      role="alertdialog"
      open={blocker.status === "blocked"}
      onOpenChange={() => blocker.reset?.()}
      title="Discard your changes?"
      description="What you typed here has not been saved."
      className="sm:max-w-md"
    >
      <DialogActions cancelLabel="Keep editing">
        <Button variant="danger" onClick={blocker.proceed}>
          Discard
        </Button>
      </DialogActions>
    </Dialog>
  );
}
