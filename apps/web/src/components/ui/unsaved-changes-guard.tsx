import { useBlocker } from "@tanstack/react-router";

import { DISCARD_CHANGES_CONFIRMATION } from "@dailies/client/confirmation";
import type { FormStatus } from "@dailies/client/forms/field";

import { Button } from "./button";
import { Dialog, DialogActions } from "./dialog";

/** A form restarts when its route or its template changes. */
function getFormKey({ pathname, search }: { pathname: string; search: object }): string {
  return JSON.stringify([pathname, "templateId" in search ? search.templateId : null]);
}

/** Asks before the user leaves the page while `form` has unsaved changes. */
export function UnsavedChangesGuard({ form }: { form: Pick<FormStatus, "hasUnsavedChanges"> }) {
  const blocker = useBlocker({
    shouldBlockFn: ({ current, next }) => getFormKey(current) !== getFormKey(next),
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
