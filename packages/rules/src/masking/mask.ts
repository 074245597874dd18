export const HIDDEN_CONTACT = "[hidden until booked]";

const EMAIL_ADDRESS = /[\w.+-]{1,64}@[a-z\d-]{1,63}(?:\.[a-z]{2,24}){1,3}/gi;
const PHONE_NUMBER = /(?:\+44 ?|\b0)[127]\d{3} ?\d{3} ?\d{3}\b/g;

/** Replaces every phone number and e-mail address in `text` with `HIDDEN_CONTACT`. */
export function maskContactDetails(text: string): string {
  return text.replace(EMAIL_ADDRESS, HIDDEN_CONTACT).replace(PHONE_NUMBER, HIDDEN_CONTACT);
}
