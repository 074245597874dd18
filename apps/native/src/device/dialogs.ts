import type { Confirmation } from "@dailies/client/confirmation";

export interface Dialogs {
  /** Resolves with true if the user confirms, and with false if they cancel or dismiss. */
  confirm(confirmation: Confirmation): Promise<boolean>;
}
