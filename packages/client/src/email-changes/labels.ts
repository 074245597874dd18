import { SIGN_IN_CODE } from "@dailies/rules/sessions";

export const EMAIL_CHANGE_LABELS = {
  introduction:
    "We’ll send one code to your current address and one to the new one. You need both.",
  oldEmail: "Current e-mail address",
  newEmail: "New e-mail address",
  sendCodes: "Send codes",
  codesSent: `We sent a code to each address. They work once, for ${SIGN_IN_CODE.lifetimeMinutes} minutes.`,
  effect: "You’ll sign in with the new address, and your other devices will be signed out.",
  confirm: "Change address",
  restartHint: "Nothing yet? Look in your junk folders, or start again for new codes.",
  restart: "Start again",
};

/** `recipient` names the address in `EmailChange` that the code was sent to. */
export const EMAIL_CHANGE_CODE_FIELDS = [
  { name: "oldEmailCode", recipient: "oldEmail", label: "Code for your current address" },
  { name: "newEmailCode", recipient: "newEmail", label: "Code for your new address" },
] as const;

export function describeRecipient(email: string): string {
  return `Sent to ${email}`;
}
