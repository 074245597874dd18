import * as z from "zod";

import { DataExport } from "@dailies/api/data-exports";
import type { LazyDataExport } from "@dailies/core/data-exports/export-data";

const INDENT = "  ";

/** Use cases return whole rows. Parsing strips the columns that no screen shows. */
function formatValue(schema: z.core.$ZodType, value: unknown, depth: number): string {
  const json = JSON.stringify(z.parse(schema, value), null, INDENT);
  return json.replaceAll("\n", `\n${INDENT.repeat(depth)}`);
}

async function* formatList(itemSchema: z.core.$ZodType, items: AsyncIterable<unknown>) {
  let separator = "";
  yield "[";
  for await (const item of items) {
    yield `${separator}\n${INDENT.repeat(2)}${formatValue(itemSchema, item, 2)}`;
    separator = ",";
  }
  yield `\n${INDENT}]`;
}

async function* formatFields(data: Partial<Record<string, object>>) {
  let separator = "";
  yield "{";
  for (const [key, fieldSchema] of Object.entries(DataExport.shape)) {
    const value = data[key];
    if (value === undefined) continue;
    const schema = fieldSchema instanceof z.ZodOptional ? fieldSchema.unwrap() : fieldSchema;
    yield `${separator}\n${INDENT}"${key}": `;
    if (schema instanceof z.ZodArray && isAsyncIterable(value)) {
      yield* formatList(schema.element, value);
    } else {
      yield formatValue(schema, value, 1);
    }
    separator = ",";
  }
  yield "\n}\n";
}

function isAsyncIterable(value: object): value is AsyncIterable<unknown> {
  return Symbol.asyncIterator in value;
}

/** Yields `data` as UTF-8 JSON, one record at a time, so that no step grows with the account. */
export async function* streamJson(data: LazyDataExport): AsyncGenerator<Uint8Array> {
  for await (const text of formatFields(data)) yield Buffer.from(text);
}
