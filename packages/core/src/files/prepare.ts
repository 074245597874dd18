import { fileTypeFromBuffer } from "file-type";
import type { ResizeOptions } from "sharp";

import type { FileRow } from "@dailies/db/queries/files";
import { LIMITS } from "@dailies/rules/limits";

import { InvalidFieldError } from "../refusal";

type PreparedFile = Pick<FileRow, "content" | "contentType">;

interface PrepareOptions {
  /** The input field that a refusal names. */
  field: string;
  acceptsPdf: boolean;
  /** Applies to a photo. */
  resize: ResizeOptions;
}

/** Only these reach the decoder, which would otherwise also render SVG. */
const PHOTO_CONTENT_TYPES = new Set(["image/jpeg", "image/png", "image/webp", "image/avif"]);

async function convertPhoto(content: Buffer, { field, resize }: PrepareOptions): Promise<Buffer> {
  // Loaded on first use, because its native library raises the server's idle memory.
  const { default: sharp } = await import("sharp");
  sharp.cache(false);

  function refuseUnreadablePhoto(): never {
    throw new InvalidFieldError(field, "That photo is damaged and can’t be read. Choose another.");
  }

  const image = sharp(content, { autoOrient: true, failOn: "error", limitInputPixels: false });
  const { width, height } = await image.metadata().catch(refuseUnreadablePhoto);
  if (width * height > LIMITS.imagePixels) {
    const message = `That photo is too large. The limit is ${LIMITS.imagePixels / 1e6} megapixels.`;
    throw new InvalidFieldError(field, message);
  }
  return image
    .resize(resize)
    .flatten({ background: "white" })
    .jpeg({ quality: 85 })
    .toBuffer()
    .catch(refuseUnreadablePhoto);
}

/**
 * Checks the type of `file` by its content, and converts a photo to an upright JPEG without
 * metadata. Call it before opening a transaction.
 */
export async function prepareFile(file: Blob, options: PrepareOptions): Promise<PreparedFile> {
  const content = Buffer.from(await file.arrayBuffer());
  const contentType = (await fileTypeFromBuffer(content))?.mime ?? "";
  if (options.acceptsPdf && contentType === "application/pdf") return { content, contentType };
  if (!PHOTO_CONTENT_TYPES.has(contentType)) {
    const choices = `a JPEG or PNG photo${options.acceptsPdf ? ", or a PDF" : ""}`;
    throw new InvalidFieldError(options.field, `We can’t read that file. Choose ${choices}.`);
  }
  return { content: await convertPhoto(content, options), contentType: "image/jpeg" };
}
