export const DIARY_LABELS = {
  addOutsidePencil: "Add outside pencil",
  agenda: "Agenda",
  blockDays: "Block days",
  clashes: "Clashes",
  linkedCalendars: "Linked calendars",
  outsideWork: "Work from elsewhere",
  privateNote: "Private note",
};
