/** Words that belong to no subject. A subject's own wording is in its `labels.ts`. */
export const COMMON_LABELS = {
  appName: "Dailies",
  back: "Back",
  cancel: "Cancel",
  choose: "Choose…",
  chooseFile: "Choose a file",
  clear: "Clear",
  close: "Close",
  continue: "Continue",
  dates: "Dates",
  done: "Done",
  loadFailed: "This didn’t load",
  loading: "Loading",
  name: "Name",
  nextMonth: "Next month",
  none: "None",
  note: "Note",
  optional: "Optional",
  previousMonth: "Previous month",
  reason: "Reason",
  remove: "Remove",
  save: "Save",
  saveChanges: "Save changes",
  search: "Search",
  showMore: "Show more",
  tryAgain: "Try again",
};

/** The accessible name of the button that edits the row `name`. */
export function getEditLabel(name: string): string {
  return `Edit ${name}`;
}

/** The accessible name of the button that removes the row `name`. */
export function getRemoveLabel(name: string): string {
  return `${COMMON_LABELS.remove} ${name}`;
}
