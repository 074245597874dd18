import { approveBadge, rejectBadge } from "@dailies/core/badges/decide";
import { uploadBadge } from "@dailies/core/badges/upload";
import { renderPdf } from "@dailies/core/pdf/document";
import { createLabel, drawRow } from "@dailies/core/pdf/layout";
import { requireOwnProfile } from "@dailies/core/profiles/require-profile";
import type { BadgeType } from "@dailies/rules/badges";
import { formatFullDate } from "@dailies/rules/date-format";
import type { IsoDate } from "@dailies/rules/dates";

import type { Demo } from "./demo";
import { STAFF_LOGIN } from "./staff";

const DOCUMENT_TITLES: Record<BadgeType, string> = {
  insurance: "Certificate of public liability insurance",
  dbs: "Basic disclosure",
  union: "Union membership card",
  licence: "Driving licence summary",
};

const VERIFIED_BADGES: Record<string, BadgeType[]> = {
  tom: ["insurance", "dbs"],
  priya: ["insurance", "licence"],
  sian: ["insurance"],
  hana: ["insurance", "union"],
};

const PENDING_BADGES: [login: string, type: BadgeType, hoursAgo: number][] = [
  ["marek", "insurance", 26],
  ["niamh", "dbs", 7],
  ["ellie", "insurance", 2],
];

function renderSpecimen(type: BadgeType, holderName: string, expiresOn: IsoDate): Promise<File> {
  const title = DOCUMENT_TITLES[type];
  const footer = "A specimen for the Dailies demo. It certifies nothing.";
  return renderPdf(
    { fileName: "specimen.pdf", title, author: "Dailies", createdAt: new Date(), footer },
    (document) => {
      document.fontSize(24).text(title);
      for (const [label, text] of Object.entries({
        Holder: holderName,
        "Valid until": formatFullDate(expiresOn),
      })) {
        document.moveDown();
        drawRow(document, [{ widthRatio: 1, paragraphs: [createLabel(label), { text }] }]);
      }
    },
  );
}

/** Returns the upload's id. */
async function uploadSpecimen(demo: Demo, login: string, type: BadgeType): Promise<string> {
  const crew = await demo.signIn(login);
  const { displayName } = await requireOwnProfile(crew);
  const expiresOn = demo.getDate(240);
  const document = await renderSpecimen(type, displayName, expiresOn);
  return (await uploadBadge(crew, { type, expiresOn, document })).id;
}

export async function seedBadges(demo: Demo): Promise<void> {
  const staff = await demo.signIn(STAFF_LOGIN);
  for (const [login, types] of Object.entries(VERIFIED_BADGES)) {
    for (const type of types) await approveBadge(staff, await uploadSpecimen(demo, login, type));
  }
  await rejectBadge(staff, {
    id: await uploadSpecimen(demo, "tom", "licence"),
    reason: "This is a summary. Please send a photo of the licence itself.",
  });
  for (const [login, type, hoursAgo] of PENDING_BADGES) {
    demo.setHoursAgo(hoursAgo);
    await uploadSpecimen(demo, login, type);
  }
}
