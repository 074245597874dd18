import type { Account, DeletionPreview } from "@dailies/api/types.gen";

export const DELETION_LABELS = {
  summary: "This is permanent, and signs you out on every device.",
  submit: "Delete my account",
  done: "Your account has been deleted.",
};

export const DELETION_CONFIRMATION = {
  title: "Delete your account?",
  description: "Your data will be erased straight away. This cannot be undone.",
  confirmLabel: "Delete for good",
};

const CREW_ERASURES = [
  "Your profile, photo, credits, badge documents and diary.",
  "Your applications. Open pencils end, and each production is told.",
];

const COMPANY_ERASURES = [
  "Your company’s details, crew list and call sheets.",
  "Your jobs. Open pencils are released, and crew and applicants are told.",
];

function listErasures({ role, company }: Account, { hasColleagues }: DeletionPreview): string[] {
  return [
    "Your name, e-mail address and phone number.",
    ...(role === "crew" ? CREW_ERASURES : []),
    ...(company && !hasColleagues ? COMPANY_ERASURES : []),
    "The text of your messages, and your notifications.",
  ];
}

function listRetentions({ isSuspended }: Account, preview: DeletionPreview): string[] {
  const retentions = [
    "Issued invoices stay with the other party, as tax law requires. Save the PDFs that you need first.",
    "Reviews you wrote stay, without your name.",
    "Past pencils and bookings stay with the other party, without your name.",
  ];
  if (preview.hasActiveColleague) {
    retentions.push(
      "Your company and its work stay with your colleagues. If you own it, one of them takes over.",
    );
  } else if (preview.hasColleagues) {
    retentions.push(
      "Your company stays with your colleagues. None of them can run it at present, so its open jobs are cancelled and their pencils released.",
    );
  }
  if (isSuspended) {
    retentions.push("Your suspension stays: this e-mail address cannot sign up again.");
  }
  return retentions;
}

export function listDeletionEffects(account: Account, preview: DeletionPreview) {
  return [
    { title: "What is erased", isErased: true, lines: listErasures(account, preview) },
    { title: "What stays", isErased: false, lines: listRetentions(account, preview) },
  ];
}
