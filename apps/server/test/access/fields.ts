import type { Input } from "./inputs";
import { openApiDocument, type Operation } from "./operations";

type FieldPath = (string | number)[];

/** One input of an operation, at any depth, with its JSON Schema. */
export interface Field {
  path: FieldPath;
  schema: Record<string, any>;
}

/** Follows references, and picks the branch of a union whose constants `value` has. */
function resolveSchema(schema: any, value: any): Field["schema"] {
  if (schema.$ref) {
    return resolveSchema(openApiDocument.components.schemas[schema.$ref.split("/").at(-1)], value);
  }
  if (!schema.anyOf) return schema;
  const branch = schema.anyOf.find(({ properties = {} }) =>
    Object.entries<any>(properties).every(
      ([key, property]) => !property.const || property.const === value[key],
    ),
  );
  return resolveSchema(branch, value);
}

function listChildFields({ path, schema }: Field, value: any): Field[] {
  const keys = schema.items
    ? [0]
    : Object.keys(schema.properties ?? (schema.additionalProperties && value) ?? {});
  return keys.flatMap((key) => {
    const childSchema = schema.items ?? schema.properties?.[key] ?? schema.additionalProperties;
    const field = { path: [...path, key], schema: resolveSchema(childSchema, value?.[key]) };
    return [field, ...listChildFields(field, value?.[key])];
  });
}

/** Lists the parameters and body fields of `operation`, including those that `input` omits. */
export function listFields(
  { parameters = [], requestBody }: Pick<Operation, "parameters" | "requestBody">,
  input: Input,
): Field[] {
  const properties = Object.fromEntries(parameters.map(({ name, schema }) => [name, schema]));
  const bodySchema = resolveSchema(requestBody?.content["application/json"]?.schema ?? {}, input);
  return [{ properties }, bodySchema].flatMap((schema) =>
    listChildFields({ path: [], schema }, input),
  );
}

export function getFieldValue(input: Input, path: FieldPath): any {
  return path.reduce<any>((parent, key) => parent?.[key], input);
}

/** Returns a copy of `parent` with `value` at `path`. */
export function setFieldValue(parent: any, [key, ...childPath]: FieldPath, value: unknown): any {
  if (key === undefined) return value;
  const copy = typeof key === "number" ? [...(parent ?? [])] : { ...parent };
  copy[key] = setFieldValue(copy[key], childPath, value);
  return copy;
}
