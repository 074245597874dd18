import { setTimeout as sleep } from "node:timers/promises";

import { Zip, ZipDeflate } from "fflate";

import { listUploadedFiles } from "@dailies/db/queries/data-exports";
import { MAX_ARCHIVED_INVOICE_COUNT } from "@dailies/rules/data-exports";

import { getAccount } from "../accounts/account";
import type { ActorContext } from "../context";
import { renderInvoicePdf } from "../invoices/pdf";
import { listInvoices } from "../invoices/read";

const FILE_EXTENSIONS = { "image/jpeg": "jpg", "application/pdf": "pdf" };

/** Rendering a PDF blocks the event loop. This delay lets waiting requests finish before the next. */
const RENDER_DELAY_MS = 20;

interface ArchiveEntry {
  path: string;
  chunks: Iterable<Uint8Array> | AsyncIterable<Uint8Array>;
  /** JPEG and PDF files gain nothing from compression. */
  isCompressible?: boolean;
}

async function* iterateUploads({ db, actor }: ActorContext): AsyncGenerator<ArchiveEntry> {
  for (const { badgeType, contentType, content } of await listUploadedFiles(db, actor.userId)) {
    const name = badgeType ? `badge-${badgeType}` : "photo";
    yield { path: `${name}.${FILE_EXTENSIONS[contentType]}`, chunks: [content] };
  }
}

async function* iterateInvoicePdfs(context: ActorContext): AsyncGenerator<ArchiveEntry> {
  const { items } = await listInvoices(context, { limit: MAX_ARCHIVED_INVOICE_COUNT });
  for (const [index, { id }] of items.entries()) {
    const pdf = await renderInvoicePdf(context, id);
    // Two suppliers can issue the same number, so the position keeps each path unique.
    const path = `invoices/${String(index + 1).padStart(3, "0")}-${pdf.name}`;
    yield { path, chunks: [new Uint8Array(await pdf.arrayBuffer())] };
    await sleep(RENDER_DELAY_MS);
  }
}

async function* iterateEntries(
  context: ActorContext,
  json: AsyncIterable<Uint8Array>,
): AsyncGenerator<ArchiveEntry> {
  yield { path: "data.json", chunks: json, isCompressible: true };
  yield* iterateUploads(context);
  if ((await getAccount(context)).isSetupComplete) yield* iterateInvoicePdfs(context);
}

/** Yields a ZIP file of `json`, the actor's uploaded files and their latest invoices as PDFs. */
export async function* streamArchive(
  context: ActorContext,
  json: AsyncIterable<Uint8Array>,
): AsyncGenerator<Uint8Array> {
  // fflate calls back synchronously, so `output` is complete after each call.
  const output: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    output.push(chunk);
  });
  for await (const { path, chunks, isCompressible } of iterateEntries(context, json)) {
    const file = new ZipDeflate(path, { level: isCompressible ? 1 : 0 });
    zip.add(file);
    for await (const chunk of chunks) {
      file.push(chunk);
      yield* output.splice(0);
    }
    file.push(new Uint8Array(), true);
  }
  zip.end();
  yield* output;
}
