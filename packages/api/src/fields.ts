import * as z from "zod";

import { sortUniqueDates } from "@dailies/rules/dates";
import {
  parsePhoneNumber,
  parsePostcode,
  parseShowreelUrl,
  parseVatNumber,
} from "@dailies/rules/fields";
import { LIMITS } from "@dailies/rules/limits";
import { formatRate } from "@dailies/rules/money";
import { DEPARTMENT_IDS, GRADE_IDS, isGradeInDepartment } from "@dailies/rules/roles";
import { formatInteger } from "@dailies/rules/text";

// Input rules shared by the forms and the server. `label` starts a user-facing sentence.

/** Matches lone surrogates and control characters other than tab, line feed and carriage return. */
const INVALID_CHARACTER_PATTERN = /\p{Cs}|[^\P{Cc}\t\n\r]/u;

/** Multi-line text that may be empty. */
export function defineText(label: string, maxLength: number) {
  return z
    .string(`${label} is required.`)
    .trim()
    .max(maxLength, {
      error: `${label} can be at most ${formatInteger(maxLength)} characters.`,
      abort: true,
    })
    .refine(
      (text) => !INVALID_CHARACTER_PATTERN.test(text),
      `${label} contains a hidden control character. Please retype it.`,
    );
}

export function defineRequiredText(label: string, maxLength: number) {
  return defineText(label, maxLength).min(1, `${label} is required.`);
}

function refuseLineBreaks(schema: z.ZodString, label: string) {
  return schema.refine(
    (text) => !/[\n\r\u2028\u2029]/.test(text),
    `${label} cannot contain a line break.`,
  );
}

/** Required text without line breaks. */
export function defineLine(label: string, maxLength: number = LIMITS.nameLength) {
  return refuseLineBreaks(defineRequiredText(label, maxLength), label);
}

/** Optional text without line breaks. An empty string becomes null. */
export function defineOptionalLine(label: string, maxLength: number) {
  return refuseLineBreaks(defineText(label, maxLength), label)
    .transform((text) => text || null)
    .nullish();
}

type Parser = (text: string) => string | null;

/** Text that `parse` canonicalises. An empty string or null clears the stored value. */
function defineOptionalParsedText(label: string, parse: Parser, message: string) {
  return defineText(label, LIMITS.urlLength)
    .refine((text) => text === "" || parse(text) !== null, message)
    .transform(parse)
    .nullish();
}

/** Optional text. An empty string becomes null. */
export function defineOptionalText(label: string, maxLength: number) {
  return defineText(label, maxLength)
    .transform((text) => text || null)
    .nullish();
}

export const Id = z.uuid("That link is not valid.").toLowerCase();
export const IdParam = z.object({ id: Id });

export const DateField = z.iso
  .date({ error: "Enter a real date.", abort: true })
  .refine((date) => date >= "1900" && date < "2200", "Enter a year between 1900 and 2199.")
  .meta({ id: "DateField" });

export const DateListField = z
  .array(DateField, "Pick at least one date.")
  .min(1, "Pick at least one date.")
  .max(LIMITS.jobDateCount, `Pick at most ${LIMITS.jobDateCount} dates.`)
  .overwrite(sortUniqueDates);

const TIME_MESSAGE = "Enter a time such as 07:30.";

export const TimeField = z.string(TIME_MESSAGE).regex(/^([01]\d|2[0-3]):[0-5]\d$/, TIME_MESSAGE);

const DAY_RATE_MESSAGE = `Day rate must be between ${formatRate(LIMITS.minDayRatePence)} and ${formatRate(LIMITS.maxDayRatePence)}.`;

export const DayRateField = z
  .int("Enter a day rate in pounds, such as 450.")
  .min(LIMITS.minDayRatePence, DAY_RATE_MESSAGE)
  .max(LIMITS.maxDayRatePence, DAY_RATE_MESSAGE);

export const DepartmentId = z
  .enum(DEPARTMENT_IDS, "Choose a department.")
  .meta({ id: "DepartmentId" });
export const GradeId = z.enum(GRADE_IDS, "Choose a grade.").meta({ id: "GradeId" });

export const gradeInDepartmentCheck = z.refine<{ department: string; grade: string }>(
  isGradeInDepartment,
  {
    path: ["grade"],
    error: "Choose a grade from this department.",
  },
);

export const PostcodeField = defineLine("Postcode")
  .refine((text) => parsePostcode(text) !== null, {
    error: ({ input }) => `“${String(input)}” is not a UK postcode. Enter one such as SL0 0NH.`,
  })
  .overwrite((text) => parsePostcode(text) ?? text);

export const PhoneField = defineOptionalParsedText(
  "Phone number",
  parsePhoneNumber,
  "Enter a phone number such as 07700 900123.",
);
export const VatNumberField = defineOptionalParsedText(
  "VAT number",
  parseVatNumber,
  "Enter a UK VAT number such as GB 123 4567 89.",
);
export const ShowreelField = defineOptionalParsedText(
  "Showreel",
  parseShowreelUrl,
  "Enter your showreel’s web address, such as vimeo.com/123. Messaging links and contact details are not accepted.",
);
