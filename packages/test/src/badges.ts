import { readFile } from "node:fs/promises";

import { renderPdf } from "@dailies/core/pdf/document";

import { requireSuccess } from "./fixtures";
import type { TestUser } from "./server";

export const BADGE_EXPIRY_DATE = "2027-06-30";

export function createCertificate(): Promise<File> {
  const title = "Certificate of insurance";
  return renderPdf(
    {
      fileName: "certificate.pdf",
      title,
      author: "Test",
      createdAt: new Date(0),
      footer: "Specimen",
    },
    (document) => document.fontSize(28).text(title),
  );
}

interface UploadOptions {
  type?: string;
  expiresOn?: string;
  document?: File;
}

export async function uploadBadge(
  crew: TestUser,
  { type = "insurance", expiresOn = BADGE_EXPIRY_DATE, document }: UploadOptions = {},
) {
  const formData = new FormData();
  formData.set("document", document ?? (await createCertificate()));
  formData.set("expiresOn", expiresOn);
  return crew.put(`/badges/${type}`, formData);
}

export async function createVerifiedBadge(
  crew: TestUser,
  staff: TestUser,
  options?: UploadOptions,
) {
  const { id } = await requireSuccess(uploadBadge(crew, options));
  return requireSuccess(staff.post(`/staff/badges/${id}/approve`));
}

/** Six black pages, in the two encodings that scanners use: CCITT fax and JPEG 2000, alternately. */
export async function readScan(): Promise<File> {
  return new File([await readFile(new URL("../fixtures/scan.pdf", import.meta.url))], "scan.pdf");
}
