import type { Account } from "@dailies/api/types.gen";
import type { UserRole } from "@dailies/rules/accounts";

import type { Confirmation } from "../confirmation";

export const ACCOUNT_LABELS = {
  contactTitle: "Contact details",
  contactNote: "Shown only to the other side of a paid booking.",
  contactWithNameNote:
    "Your name appears on the messages you send. Your phone and e-mail are shown to crew only after a paid booking.",
  devicesTitle: "Your devices",
  email: "E-mail address",
  name: "Your name",
  phone: "Phone number",
  saveContact: "Save contact details",
  privacyTitle: "Privacy and data",
  roleChoiceTitle: "How will you use Dailies?",
  roleAlternativeTitle: "Or set up your own account",
  roleChoiceNote: "You choose once. To do both, use a second e-mail address.",
  signOut: "Sign out",
  signOutOthers: "Sign out other devices",
  signOutOthersNote: "For a lost phone, or a shared computer that you left signed in.",
  welcome: "Welcome",
};

export const SIGN_OUT_OTHERS_CONFIRMATION: Confirmation = {
  title: "Sign out your other devices?",
  description: "You stay signed in here. Every other phone and browser will need a new code.",
  confirmLabel: "Sign them out",
};

export const ROLE_OPTIONS: readonly { value: UserRole; label: string; description: string }[] = [
  {
    value: "crew",
    label: "I’m crew",
    description: "Find work nearby, keep one diary and get your full rate. Free, always.",
  },
  {
    value: "production",
    label: "I’m hiring crew",
    description: "Post a job, see who’s free, pencil them and pay by card.",
  },
];

export function getAccountName(account: Account): string {
  return account.name ?? account.company?.name ?? account.email;
}
