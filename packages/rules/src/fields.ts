import { toNormalised, validOutcode } from "postcode";

// Each parser returns the canonical form of typed `text`, or null when `text` is invalid.

/** Accepts a full postcode ("sl00nh") or a district ("SL0"). */
export function parsePostcode(text: string): string | null {
  const compact = text.replace(/\s/g, "").toUpperCase();
  return validOutcode(compact) ? compact : toNormalised(compact);
}

/** Returns a UK number in national format and any other number in E.164 format. */
export function parsePhoneNumber(text: string): string | null {
  const compact = text
    // After a country code, "(0)" is a trunk prefix that international callers omit.
    .replace(/(\d)\s?\(0\)/, "$1")
    .replace(/[\s().\u2010-\u2015\u202a-\u202e-]/g, "")
    .replace(/^00/, "+")
    .replace(/^\+440?/, "0");
  if (/^02\d{9}$/.test(compact)) return compact.replace(/^(\d{3})(\d{4})/, "$1 $2 ");
  if (/^0(?:[1-9]\d{9}|[18]\d{8})$/.test(compact)) return compact.replace(/^\d{5}/, "$& ");
  return /^\+[1-9]\d{7,14}$/.test(compact) ? compact : null;
}

export function parseVatNumber(text: string): string | null {
  const compact = text.replace(/[\s.-]/g, "").toUpperCase();
  const [, prefix = "GB", digits] = /^(GB|XI)?(\d{9}|\d{12})$/.exec(compact) ?? [];
  return digits === undefined ? null : `${prefix}${digits}`;
}

const MESSAGING_HOST_PATTERN =
  /(?:^|\.)(?:wa\.me|wa\.link|whatsapp\.com|t\.me|telegram\.(?:me|org|dog)|m\.me|ig\.me|messenger\.com|signal\.(?:me|group)|line\.me|viber\.com|skype\.com|discord\.(?:gg|com))$/;

/** An e-mail address or a UK phone number. Narrower than masking, so that video ids pass. */
const CONTACT_IN_URL_PATTERN = /\w@[\w-]+\.\w|(?<![a-z\d])(?:0|44)(?:[ ._-]?\d){10}(?![a-z\d])/i;

/** Accepts an http(s) URL with a public host name and no credentials, messaging host or contact details. */
export function parseShowreelUrl(text: string): string | null {
  const address = text.trim();
  if (/\s/.test(address)) return null;
  try {
    const url = new URL(/^[a-z][a-z\d+-]*:/i.test(address) ? address : `https://${address}`);
    const isValid =
      /^https?:$/.test(url.protocol) &&
      url.username + url.password === "" &&
      /\.[a-z][a-z\d-]+$/.test(url.hostname) &&
      !MESSAGING_HOST_PATTERN.test(url.hostname) &&
      !CONTACT_IN_URL_PATTERN.test(decodeURIComponent(url.href));
    return isValid ? url.href : null;
  } catch {
    return null;
  }
}
