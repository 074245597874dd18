import type { ComponentType } from "react";

import type { ChosenFile } from "@dailies/api/files";
import type { IsoDate } from "@dailies/rules/dates";

export interface DateDialogProps {
  title: string;
  initialDate: IsoDate;
  minDate: IsoDate;
  /** Receives null if the user dismisses the dialog. */
  onClose: (date: IsoDate | null) => void;
}

/** The system's pickers. A file picker resolves with null if the user cancels. */
export interface Pickers {
  /** `isSquare` lets the user crop the photo. */
  pickPhoto(options?: { isSquare: boolean }): Promise<ChosenFile | null>;
  pickDocument(contentTypes: string[]): Promise<ChosenFile | null>;
  /** Open for as long as it is mounted. */
  DateDialog: ComponentType<DateDialogProps>;
}
