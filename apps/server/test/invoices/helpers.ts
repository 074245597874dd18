import { execFileSync } from "node:child_process";

import { requireSuccess } from "@dailies/test/fixtures";
import type { TestUser } from "@dailies/test/server";

/** Lists the invoices and credit notes of `user`, oldest first. */
export async function listInvoices(user: TestUser): Promise<any[]> {
  const { items } = await requireSuccess(user.get("/invoices?limit=100"));
  return items.toReversed();
}

function runPdfToText(pdf: Buffer, mode: "-layout" | "-bbox"): string {
  return execFileSync("pdftotext", [mode, "-", "-"], { input: pdf, encoding: "utf8" });
}

/** Returns the PDF's text, with each run of spaces reduced to one. */
export async function readPdfText(user: TestUser, { pdfUrl }: { pdfUrl: string }): Promise<string> {
  return runPdfToText(await requireSuccess(user.get(pdfUrl)), "-layout").replace(/ +/g, " ");
}

const WORD_PATTERN = /<word xMin="(.+?)" yMin="(.+?)" xMax="(.+?)" yMax="(.+?)">(.*?)</g;

/** Lists each pair of words whose bounding boxes intersect on one page. */
export function listOverlappingWords(pdf: Buffer): string[] {
  return runPdfToText(pdf, "-bbox")
    .split("<page ")
    .flatMap((page) => {
      const words = [...page.matchAll(WORD_PATTERN)].map(([, left, top, right, bottom, text]) => ({
        left: Number(left),
        top: Number(top),
        right: Number(right),
        bottom: Number(bottom),
        text,
      }));
      return words.flatMap((word, index) =>
        words
          .slice(index + 1)
          .filter((other) => word.left < other.right && other.left < word.right)
          .filter((other) => word.top < other.bottom && other.top < word.bottom)
          .map((other) => `${word.text} / ${other.text}`),
      );
    });
}
