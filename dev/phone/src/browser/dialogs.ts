import type { Dialogs } from "@/device/dialogs";
import { DEFAULT_CANCEL_LABEL } from "@dailies/client/confirmation";

import { appendOverlay, createElement } from "./elements";

/** Shows a modal alert. Resolves with the pressed entry of `labels`, or "" if dismissed. */
export function showAlert(title: string, message: string, labels: string[]): Promise<string> {
  const dialog = createElement(
    "dialog",
    "m-auto w-72 rounded-card bg-raised text-center font-sans text-foreground backdrop:bg-black/60",
  );
  dialog.role = "alertdialog";
  dialog.ariaLabel = title;
  dialog.append(
    createElement("h2", "px-5 pt-5 font-strong", title),
    createElement("p", "px-5 pt-1 pb-4 text-sm text-muted", message),
  );
  for (const label of labels) {
    const button = createElement(
      "button",
      "block min-h-11 w-full border-t border-line font-strong",
      label,
    );
    button.addEventListener("click", () => dialog.close(label));
    dialog.append(button);
  }
  appendOverlay(dialog);
  dialog.showModal();

  return new Promise((resolve) => {
    dialog.addEventListener("close", () => {
      dialog.remove();
      resolve(dialog.returnValue);
    });
  });
}

export const dialogs: Dialogs = {
  async confirm({ title, description, confirmLabel, cancelLabel = DEFAULT_CANCEL_LABEL }) {
    return (await showAlert(title, description, [confirmLabel, cancelLabel])) === confirmLabel;
  },
};
