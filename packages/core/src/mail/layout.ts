import type { Settings } from "../context";
import type { Mail } from "../ports/mailer";

interface MailLink {
  label: string;
  url: string;
}

/** Every value is plain text, which `renderMail` escapes. */
export interface MailContent {
  heading: string;
  paragraphs: string[];
  /** A short value for the reader to copy, shown in large type. */
  code?: string;
  button?: MailLink;
  /** Explains why the reader received the mail. */
  footer: string;
  footerLink?: MailLink;
}

// Mail clients support only inline styles, table layout and hexadecimal colours.
const SANS = "'DM Sans',-apple-system,'Segoe UI',Helvetica,Arial,sans-serif";
const SERIF = "'DM Serif Display',Georgia,serif";
const MONO = "'Geist Mono',Menlo,Consolas,monospace";

const STYLES = {
  body: "margin:0;background:#ffffff",
  // Mail clients show the first text of a mail beside its subject.
  preview: "display:none",
  table: "width:100%;max-width:560px;table-layout:fixed",
  cell: `padding:32px 24px;font:16px/1.55 ${SANS};color:#14161a;overflow-wrap:break-word`,
  wordmark: `margin:0 0 32px;padding-bottom:16px;border-bottom:3px solid #fbcf44;font:24px/1 ${SERIF}`,
  heading: `margin:0 0 16px;font:28px/1.2 ${SERIF}`,
  paragraph: "margin:0 0 16px",
  code: `margin:24px 0;padding:20px;border-radius:10px;background:#f5f3ec;font:600 34px/1 ${MONO};letter-spacing:8px;text-align:center`,
  button:
    "display:inline-block;margin-top:8px;padding:12px 22px;border-radius:10px;background:#fbcf44;color:#14161a;font-weight:600;text-decoration:none",
  footer:
    "margin:32px 0 0;padding-top:16px;border-top:1px solid #e3e3e0;font-size:13px;color:#5c6169",
  footerLink: "color:#5c6169",
  sender: "margin:8px 0 0;font-size:13px;color:#5c6169",
};

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function renderParagraph(text: string, style: string): string {
  return `<p style="${style}">${escapeHtml(text).replace(/\r?\n/g, "<br>")}</p>`;
}

function renderLink({ label, url }: MailLink, style: string): string {
  return `<a href="${escapeHtml(url)}" style="${style}">${escapeHtml(label)}</a>`;
}

function renderHtml(content: MailContent, sender: string): string {
  const { heading, paragraphs, code, button, footer, footerLink } = content;
  return `<!doctype html>
<html lang="en-GB">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light">
<title>${escapeHtml(heading)}</title>
</head>
<body style="${STYLES.body}">
${renderParagraph(paragraphs[0] ?? "", STYLES.preview)}
<table role="presentation" align="center" cellspacing="0" style="${STYLES.table}">
<tr><td style="${STYLES.cell}">
${renderParagraph("Dailies", STYLES.wordmark)}
<h1 style="${STYLES.heading}">${escapeHtml(heading)}</h1>
${paragraphs.map((paragraph) => renderParagraph(paragraph, STYLES.paragraph)).join("\n")}
${code ? renderParagraph(code, STYLES.code) : ""}
${button ? renderLink(button, STYLES.button) : ""}
<p style="${STYLES.footer}">
${escapeHtml(footer)}
${footerLink ? renderLink(footerLink, STYLES.footerLink) : ""}
</p>
${renderParagraph(sender, STYLES.sender)}
</td></tr>
</table>
</body>
</html>`;
}

function renderText(content: MailContent, sender: string): string {
  const formatLink = (link?: MailLink) => link && `${link.label}: ${link.url}`;
  const blocks = [
    content.heading,
    ...content.paragraphs,
    content.code,
    formatLink(content.button),
    content.footer,
    formatLink(content.footerLink),
    sender,
  ];
  return `${blocks.filter(Boolean).join("\n\n")}\n`;
}

/** Renders the HTML and plain-text bodies of a mail. */
export function renderMail(
  { operator }: Pick<Settings, "operator">,
  content: MailContent,
): Pick<Mail, "html" | "text"> {
  const sender = `${operator.name}, ${operator.address}`;
  return { html: renderHtml(content, sender), text: renderText(content, sender) };
}
