import { createHash, randomUUID } from "node:crypto";
import { inspect } from "node:util";

import { type Field, getFieldValue, setFieldValue } from "../access/fields";
import type { Input } from "../access/inputs";

export const SEED = process.env.BAD_INPUT_SEED ?? "1";

/** The number of unusual values that each field gets. At 100, it gets all of them. */
const SAMPLE_SIZE = Number(process.env.BAD_INPUT_SAMPLE_SIZE ?? 1);

export const WRONG_TYPES: unknown[] = [
  undefined,
  null,
  true,
  7,
  "text",
  [],
  [null],
  {},
  { toString: 1 },
];

const INTEGERS = [0, -1, 1.5, 2 ** 15, 2 ** 31, Number.MAX_SAFE_INTEGER, 1e308, "12"];

export const STRINGS = [
  "",
  " ",
  "a\0b",
  "a\r\nb",
  "\ud800",
  "\u202e\u200b",
  "Łukasz O'Neill 🎬",
  "<b>=1+1</b>",
  "100%_\\",
  "a & | ! ( :*",
  '{"a",NULL}',
  "__proto__",
  "constructor",
];

const DATES = [
  "2027-02-30",
  "0000-01-01",
  "1900-01-01",
  "2199-12-31",
  "9999-12-31",
  "2027-3-1",
  "2027-03-28T01:30:00Z",
];

const IDS = ["00000000-0000-0000-0000-000000000000", "FFFFFFFF-FFFF-4FFF-BFFF-FFFFFFFFFFFF", "1"];

const FILES = [
  new File([], ""),
  new File(["\0".repeat(64)], "\0"),
  new File(["%PDF-"], "../../document.pdf"),
  new File([Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 0, 0)], "truncated.jpg"),
  new File([Uint8Array.of(0xff, 0xfe, 0x41)], "truncated-utf16.csv"),
  new File(['role,rate\n"unclosed'], "unclosed.csv"),
  new File(["BEGIN:VCALENDAR\nBEGIN:VEVENT\nDTSTART:x"], "truncated.ics"),
];

export interface Mutation {
  label: string;
  input: Input;
  /** False if the server may also accept the input. */
  mustBeRefused: boolean;
}

/** Lists values that the field can never accept: those just past each bound, and a NUL byte. */
function listInvalidValues(schema: Field["schema"], validValue: any): unknown[] {
  const values: unknown[] = [];
  if (schema.type === "string") values.push("a\0b");
  if (schema.maxLength !== undefined) values.push("a".repeat(schema.maxLength + 1));
  if (schema.minimum !== undefined) values.push(schema.minimum - 1);
  if (schema.maximum !== undefined) values.push(schema.maximum + 1);
  if (schema.maxItems !== undefined) {
    values.push(Array(schema.maxItems + 1).fill(validValue?.[0] ?? randomUUID()));
  }
  return values;
}

/** Lists values of the field's own type, some of which pass validation and reach the use case. */
function listUnusualValues(schema: Field["schema"], validValue: any): unknown[] {
  if (schema.contentMediaType) return FILES;
  if (schema.enum) return [...schema.enum.slice(0, 5), ...STRINGS.slice(-2)];
  if (schema.format === "date") return DATES;
  if (schema.format === "uuid") return IDS;
  if (schema.type === "string") return [...STRINGS, "€".repeat(schema.maxLength ?? 2000)];
  if (schema.type === "integer") return [...INTEGERS, schema.minimum, schema.maximum];
  if (schema.type === "array") return [Array(schema.maxItems ?? 500).fill(validValue?.[0])];
  return [true, false];
}

/** The choice depends only on `SEED` and `key`, so a new route changes no other route's sample. */
function pickSample(values: unknown[], key: string): unknown[] {
  return values
    .map((value, index) => ({
      value,
      rank: createHash("sha256").update(`${SEED}:${key}:${index}`).digest("hex"),
    }))
    .sort((left, right) => left.rank.localeCompare(right.rank))
    .slice(0, SAMPLE_SIZE)
    .map(({ value }) => value);
}

/** Lists copies of `validInput` that each have one bad field. */
export function listMutations(rowName: string, validInput: Input, fields: Field[]): Mutation[] {
  return fields.flatMap(({ path, schema }) => {
    const validValue = getFieldValue(validInput, path);
    const unusualValues = [...listUnusualValues(schema, validValue), ...WRONG_TYPES];

    function toMutation(value: unknown, mustBeRefused: boolean): Mutation {
      const label = `${path.join(".")} = ${inspect(value, { maxStringLength: 40, maxArrayLength: 1 })}`;
      return { label, input: setFieldValue(validInput, path, value), mustBeRefused };
    }

    return [
      ...listInvalidValues(schema, validValue).map((value) => toMutation(value, true)),
      ...pickSample(unusualValues, `${rowName}:${path}`).map((value) => toMutation(value, false)),
    ];
  });
}
