import { locatePostcode } from "@dailies/core/postcodes/locate";
import { SAMPLE_CALENDAR_URL } from "@dailies/dev-server/outside-calendars";

import { type AccountName, PRIVATE_TEXT } from "./accounts";
import type { Fixture } from "./fixture";

/**
 * What entitles someone to read a secret: being an account, being a current member of the company
 * of `production`, or holding a staff permission that is in force.
 */
export type Entitlement = AccountName | "companyMember" | "activeStaff";

export interface Secret {
  label: string;
  pattern: RegExp;
  readers: Entitlement[];
}

/** Text that the server sent. A log line has no entitlements. */
export interface Output {
  source: string;
  text: string;
  entitlements: Entitlement[];
}

/** `production` has paid `crew`, and no other pair has a paid booking. */
const CONTACT_READERS: Partial<Record<AccountName, Entitlement[]>> = {
  crew: ["companyMember"],
  production: ["crew"],
};

/** Colleagues see each other's addresses and the invited ones. */
const COLLEAGUE_READERS: Partial<Record<AccountName, Entitlement[]>> = {
  production: ["companyMember"],
  colleague: ["companyMember"],
  noRole: ["companyMember"],
  otherProduction: ["otherColleague"],
  otherColleague: ["otherProduction"],
};

const TEXT_READERS: Record<keyof typeof PRIVATE_TEXT, Entitlement[]> = {
  homePostcode: ["crew"],
  tradingAddress: ["crew", "companyMember", "activeStaff"],
  billingAddress: ["crew", "companyMember", "activeStaff"],
  dayBlockNote: ["crew"],
  outsidePencilNote: ["crew"],
  calendarName: ["crew"],
  badgeReason: ["crew", "activeStaff"],
  crewListNote: ["companyMember"],
  draftTitle: ["companyMember", "activeStaff"],
  poNumber: ["companyMember", "activeStaff"],
  message: ["crew", "companyMember", "activeStaff"],
  reportDetails: ["production", "activeStaff"],
  // `production` has a pencil behind this company's, and must not learn whose it is.
  otherCompanyName: [
    "crew",
    "otherCrew",
    "applicant",
    "otherProduction",
    "otherColleague",
    "activeStaff",
  ],
  otherJobTitle: ["crew", "otherProduction", "otherColleague", "activeStaff"],
};

/** A number matches only as a whole, since its digits can occur in an id or a timestamp. */
function defineSecret(label: string, value: string, readers: Entitlement[]): Secret {
  const source = value.replace(/[^\w ]/g, "\\$&");
  const isNumber = /^[-\d.]+$/.test(value);
  return { label, readers, pattern: new RegExp(isNumber ? `(?<!\\w|"pid":)${source}\\b` : source) };
}

function listAccountSecrets({ accounts }: Fixture, name: AccountName): Secret[] {
  const { email, phone, pushToken, token } = accounts[name];
  const contactReaders = [name, ...(CONTACT_READERS[name] ?? [])];
  const emailReaders = [...contactReaders, ...(COLLEAGUE_READERS[name] ?? [])];
  return [
    defineSecret(`${name} email`, email, [...emailReaders, "activeStaff"]),
    defineSecret(`${name} phone`, phone, contactReaders),
    defineSecret(`${name} push token`, pushToken, [name]),
    defineSecret(`${name} session token`, token.replace(/\..*/, ""), []),
  ];
}

export function listSecrets(fixture: Fixture): Secret[] {
  const { lat, lng } = locatePostcode(PRIVATE_TEXT.homePostcode, "homePostcode");
  const accountNames = Object.keys(fixture.accounts) as AccountName[];
  const textNames = Object.keys(PRIVATE_TEXT) as (keyof typeof PRIVATE_TEXT)[];
  return [
    ...accountNames.flatMap((name) => listAccountSecrets(fixture, name)),
    ...textNames.map((name) => defineSecret(name, PRIVATE_TEXT[name], TEXT_READERS[name])),
    defineSecret("home latitude", String(lat), []),
    defineSecret("home longitude", String(lng), []),
    defineSecret("feed token", fixture.diary.feedUrl.split("/").at(-2), ["crew"]),
    defineSecret("subscription URL", SAMPLE_CALENDAR_URL, []),
    defineSecret("browser sign-in code", fixture.browserSignIn.code, []),
    defineSecret("app sign-in code", fixture.appSignIn.code, []),
    defineSecret("PKCE verifier", fixture.appSignIn.verifier, []),
    defineSecret("server secret", fixture.server.context.settings.secret, []),
  ];
}

/** Describes each of `secrets` that one of `outputs` shows to a reader with no entitlement. */
export function listLeaks(secrets: Secret[], outputs: Output[]): string[] {
  return outputs.flatMap(({ source, text, entitlements }) =>
    secrets
      .filter(({ readers }) => !readers.some((reader) => entitlements.includes(reader)))
      .filter(({ pattern }) => pattern.test(text))
      .map(({ label }) => `${label} in ${source}`),
  );
}
