import { readdir, writeFile } from "node:fs/promises";

import { OpenAPIGenerator } from "@orpc/openapi";
import { ZodToJsonSchemaConverter } from "@orpc/zod/zod4";
import openapiTS, { astToString, COMMENT_HEADER, type SchemaObject } from "openapi-typescript";
import ts from "typescript";
import * as z from "zod";

import { DEPARTMENT_IDS, GRADE_IDS } from "@dailies/rules/roles";

import { contract } from "../src/contract";
import { API_BASE_PATH } from "../src/http";

const sourceDirectory = new URL("../src/", import.meta.url);

/** Collects each exported schema that has a `meta({ id })` as an OpenAPI component. */
async function collectNamedSchemas() {
  const namedSchemas: Record<string, { schema: z.ZodType }> = {};
  const fileNames = await readdir(sourceDirectory);
  for (const fileName of fileNames.filter((name) => !name.includes(".gen.")).sort()) {
    for (const value of Object.values(await import(new URL(fileName, sourceDirectory).href))) {
      if (!(value instanceof z.ZodType)) continue;
      const id = value.meta()?.id;
      if (id) namedSchemas[id] = { schema: value };
    }
  }
  return namedSchemas;
}

function overrideType(schema: SchemaObject): ts.TypeNode | undefined {
  if ("contentMediaType" in schema) return ts.factory.createTypeReferenceNode("ChosenFile");
  // Role ids are reference data, typed as string in every other layer.
  const isRoleId = [DEPARTMENT_IDS, GRADE_IDS].some((ids) => String(ids) === String(schema.enum));
  return isRoleId ? ts.factory.createKeywordTypeNode(ts.SyntaxKind.StringKeyword) : undefined;
}

const generator = new OpenAPIGenerator({ schemaConverters: [new ZodToJsonSchemaConverter()] });
const document = await generator.generate(contract, {
  info: { title: "Dailies API", version: "1" },
  servers: [{ url: API_BASE_PATH }],
  security: [{ bearer: [] }],
  components: { securitySchemes: { bearer: { type: "http", scheme: "bearer" } } },
  commonSchemas: await collectNamedSchemas(),
});

const errorResponse = {
  description: "A refusal or a failure",
  content: { "application/json": { schema: { $ref: "#/components/schemas/ErrorBody" } } },
};
for (const pathItem of Object.values(document.paths ?? {})) {
  for (const method of ["get", "post", "put", "patch", "delete"] as const) {
    const responses = pathItem?.[method]?.responses;
    if (responses) responses.default = errorResponse;
  }
}

const json = JSON.stringify(document, null, 2);
const types = await openapiTS(json, {
  defaultNonNullable: false,
  inject: 'import type { ChosenFile } from "./files";',
  rootTypes: true,
  rootTypesNoSchemaPrefix: true,
  transform: overrideType,
});
await writeFile(new URL("../openapi.json", sourceDirectory), `${json}\n`);
await writeFile(new URL("types.gen.ts", sourceDirectory), COMMENT_HEADER + astToString(types));
