/** The user-facing text that replaces a deleted account's own, in rows that another party reads. */
export const DELETED_TEXT = {
  name: "Deleted account",
  message: "This message was deleted.",
  jobTitle: "Deleted job",
  shootName: "Deleted shoot",
  kitName: "Kit",
  reason: "This reason was deleted.",
} as const;
