import type { Contact } from "@dailies/api/types.gen";

export interface ContactLink {
  kind: "phone" | "email";
  label: string;
  value: string;
  url: string;
}

export function listContactLinks({ phone, email }: Contact): ContactLink[] {
  // Encoding keeps a "?" or "&" in the address from being read as a mail header.
  const recipient = email.split("@").map(encodeURIComponent).join("@");
  const emailLink: ContactLink = {
    kind: "email",
    label: "E-mail",
    value: email,
    url: `mailto:${recipient}`,
  };
  if (phone === null) return [emailLink];
  return [
    { kind: "phone", label: "Call", value: phone, url: `tel:${phone.replaceAll(" ", "")}` },
    emailLink,
  ];
}

/** Names the person to contact, unless they go by `partyName`, which is already shown. */
export function formatContactPerson(contact: Contact | null, partyName: string): string | null {
  return contact && contact.name !== partyName ? `Your contact is ${contact.name}` : null;
}
