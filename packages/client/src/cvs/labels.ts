import type { Credit } from "@dailies/api/types.gen";

export const CV_TEXT = {
  title: "Your CV",
  description: "What productions read before they pencil you.",
};

export const CV_SECTIONS = {
  photo: {
    title: "Photo",
    description: "A clear head and shoulders. We crop it square and remove its location.",
  },
  bio: { title: "About you", description: "A few lines on the work that you do best." },
  credits: { title: "Credits", description: "What you have worked on, latest year first." },
};

export const CREDIT_TITLE_HINT = "The film, programme or event.";
export const NO_CREDITS_TEXT = "No credits listed.";
export const PREVIEW_TEXT = "This is your profile as productions see it.";

export const REMOVE_PHOTO_CONFIRMATION = {
  title: "Remove your photo?",
  description: "Productions will see your initials instead.",
  confirmLabel: "Remove",
};

export function getRemoveCreditConfirmation({ title }: Credit) {
  return {
    title: "Remove this credit?",
    description: `${title} will no longer be on your CV.`,
    confirmLabel: "Remove",
  };
}

/** Example: "1st AC · Northlight". */
export function describeCredit({ role, company }: Credit): string {
  return company ? `${role} · ${company}` : role;
}

export function getCreditFormTitle(credit: Credit | undefined): string {
  return credit ? "Edit credit" : "Add credit";
}
