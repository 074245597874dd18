import type { Contact } from "@dailies/api/accounts";
import type { CallSheetDetails, CrewCall } from "@dailies/api/call-sheets";
import { findCallSheet } from "@dailies/db/queries/call-sheets";
import { findShoot } from "@dailies/db/queries/shoots";
import { CALL_STATUS_LABELS } from "@dailies/rules/call-sheets";
import { formatFullDate, formatLongDay } from "@dailies/rules/date-format";
import { toLondonDate, toLondonTime } from "@dailies/rules/london-time";
import { getGradeName } from "@dailies/rules/roles";

import { getAccount } from "../accounts/account";
import type { ActorContext } from "../context";
import { renderPdf } from "../pdf/document";
import {
  type Cell,
  createLabel,
  drawParagraphs,
  drawRow,
  drawRule,
  drawTable,
  type TableColumn,
} from "../pdf/layout";
import { type PdfText } from "../pdf/text";
import { NotFoundError } from "../refusal";
import { getCrewCallSheet } from "./crew";
import { getCallSheet } from "./read";

const SECTION_GAP = 18;

const CREW_COLUMNS: TableColumn<CrewCall>[] = [
  { heading: "Call", widthRatio: 0.09, getText: (call) => call.callTime ?? "TBC" },
  { heading: "Name", widthRatio: 0.22, getText: (call) => call.crew.displayName },
  { heading: "Role", widthRatio: 0.18, getText: (call) => getGradeName(call.grade) },
  {
    heading: "Contact",
    widthRatio: 0.34,
    getText: (call) => (call.contact ? formatContact(call.contact) : ""),
  },
  {
    heading: "Status",
    widthRatio: 0.17,
    align: "right",
    getText: (call) => CALL_STATUS_LABELS[call.status],
  },
];

function formatContact({ phone, email }: Pick<Contact, "phone" | "email">): string {
  return phone ? `${phone}\n${email}` : email;
}

function createContactCell(label: string, contact: Contact): Cell {
  return {
    widthRatio: 0.39,
    paragraphs: [
      createLabel(label),
      { text: contact.name, style: "heading" },
      { text: formatContact(contact) },
    ],
  };
}

function drawSection(document: PDFKit.PDFDocument, label: string, content: PdfText): void {
  document.y += SECTION_GAP;
  drawParagraphs(document, [createLabel(label), content]);
}

function renderSheet(
  sheet: CallSheetDetails,
  sentAt: Date,
  drawCalls: (document: PDFKit.PDFDocument) => void,
): Promise<File> {
  const options = {
    fileName: `call-sheet-${sheet.date}.pdf`,
    title: `Call sheet, ${sheet.shootName}, ${formatFullDate(sheet.date)}`,
    author: sheet.companyName,
    createdAt: sentAt,
    footer: `Sent through Dailies on ${formatFullDate(toLondonDate(sentAt))} at ${toLondonTime(sentAt)}`,
  };
  return renderPdf(options, (document) => {
    drawRow(document, [
      {
        widthRatio: 0.62,
        paragraphs: [
          { text: "Call sheet", style: "title" },
          { text: sheet.shootName, style: "heading" },
        ],
      },
      {
        widthRatio: 0.38,
        align: "right",
        paragraphs: [
          { text: formatLongDay(sheet.date), style: "heading" },
          { text: sheet.companyName },
        ],
      },
    ]);
    document.y += SECTION_GAP;
    drawRule(document);
    drawSection(document, "Address", { text: sheet.address, style: "strong" });
    document.y += SECTION_GAP;
    drawCalls(document);
    if (sheet.notes) drawSection(document, "Notes", { text: sheet.notes });
  });
}

async function renderCrewPdf(context: ActorContext, callSheetId: string): Promise<File> {
  const sheet = await getCrewCallSheet(context, callSheetId);
  const account = await getAccount(context);
  return renderSheet(sheet, sheet.sentAt, (document) =>
    drawRow(document, [
      {
        widthRatio: 0.22,
        paragraphs: [createLabel("Your call"), { text: sheet.callTime, style: "title" }],
      },
      createContactCell(getGradeName(sheet.grade), { ...account, name: account.name ?? "" }),
      ...(sheet.contact ? [createContactCell("Production contact", sheet.contact)] : []),
    ]),
  );
}

async function renderProductionPdf(context: ActorContext, callSheetId: string): Promise<File> {
  const row = await findCallSheet(context.db, callSheetId);
  const shoot = row && (await findShoot(context.db, row.shootId));
  if (!row || shoot?.companyId !== context.actor.companyId) throw new NotFoundError("call sheet");
  const sheet = await getCallSheet(context, { id: row.shootId, date: row.date });
  return renderSheet(sheet, row.sentAt, (document) =>
    drawTable(document, CREW_COLUMNS, sheet.calls),
  );
}

/** Renders the actor's own view, so a crew member's PDF holds nothing about other crew. */
export function renderCallSheetPdf(context: ActorContext, callSheetId: string): Promise<File> {
  return context.actor.role === "crew"
    ? renderCrewPdf(context, callSheetId)
    : renderProductionPdf(context, callSheetId);
}
