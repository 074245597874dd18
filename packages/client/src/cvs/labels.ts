import type { Credit } from "@dailies/api/types.gen";

import { COMMON_LABELS } from "../common-labels";

export const INITIAL_CREDIT_COUNT = 8;

export const CV_LABELS = {
  title: "Your CV",
  description: "What productions read before they pencil you.",
  contents: "Photo, bio and credits",
  preview: "Preview profile",
  previewNote: "This is your profile as productions see it.",
  choosePhoto: "Choose photo",
  removePhoto: "Remove photo",
  about: "About",
  bio: "Bio",
  saveBio: "Save bio",
  credits: "Credits",
  noCredits: "No credits listed.",
  showMoreCredits: "Show more credits",
  addCredit: "Add credit",
  saveCredit: "Save credit",
  creditTitle: "Title",
  creditTitleHint: "The film, programme or event.",
  creditRole: "Role",
  creditYear: "Year",
  creditCompany: "Company",
};

export const CV_SECTIONS = {
  photo: {
    title: "Photo",
    description: "A clear head and shoulders. We crop it square and remove its location.",
  },
  bio: { title: "About you", description: "A few lines on the work that you do best." },
  credits: { title: CV_LABELS.credits, description: "What you have worked on, latest year first." },
};

export const REMOVE_PHOTO_CONFIRMATION = {
  title: "Remove your photo?",
  description: "Productions will see your initials instead.",
  confirmLabel: COMMON_LABELS.remove,
};

export function getRemoveCreditConfirmation({ title }: Credit) {
  return {
    title: "Remove this credit?",
    description: `${title} will no longer be on your CV.`,
    confirmLabel: COMMON_LABELS.remove,
  };
}

/** Example: "1st AC · Northlight". */
export function describeCredit({ role, company }: Credit): string {
  return company ? `${role} · ${company}` : role;
}

export function getCreditFormTitle(credit: Credit | undefined): string {
  return credit ? "Edit credit" : CV_LABELS.addCredit;
}
