import * as z from "zod";

import { formatMegabytes } from "@dailies/rules/limits";

import { DateField } from "./fields";

const MISSING_FILE_MESSAGE = "Choose a file.";

/** A file that a user has chosen: a browser's `File`, or React Native's form part with a `uri`. */
export type ChosenFile = Pick<File, "name" | "type" | "size">;

export function formatSizeMessage(maxBytes: number): string {
  return `That file is too large. The limit is ${formatMegabytes(maxBytes)}.`;
}

/** A multipart file as the server receives it. */
export function defineFile(maxBytes: number) {
  return z.file(MISSING_FILE_MESSAGE).max(maxBytes, formatSizeMessage(maxBytes));
}

/** The rule of `defineFile` for a form, whose value is not a `File` on a phone. */
export function defineChosenFile(maxBytes: number) {
  // Aborting would skip the form's cross-field checks, and hide their messages.
  return z
    .custom<ChosenFile>((file) => file !== null, { error: MISSING_FILE_MESSAGE, abort: false })
    .refine((file) => file === null || file.size <= maxBytes, formatSizeMessage(maxBytes));
}

/** An optional date beside a file. A multipart form sends a blank one as an empty string. */
export const OptionalDatePart = z
  .string()
  .transform((text) => text || undefined)
  .pipe(DateField.optional())
  .optional();
