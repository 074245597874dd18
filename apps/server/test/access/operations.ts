import { readFileSync } from "node:fs";

import type { ApiClient, ApiResponse } from "@dailies/test/api-client";

import type { Input } from "./inputs";

const DOCUMENT_URL = new URL("../../../../packages/api/openapi.json", import.meta.url);

export const openApiDocument = JSON.parse(readFileSync(DOCUMENT_URL, "utf8"));

/** An OpenAPI operation. Its `operationId` is the procedure's dotted path in the contract. */
export interface Operation {
  operationId: string;
  method: keyof ApiClient;
  path: string;
  parameters?: { name: string; in: "path" | "query"; schema: object }[];
  requestBody?: { content: Record<string, { schema: object }> };
}

const OPERATIONS: Operation[] = Object.entries<object>(openApiDocument.paths).flatMap(
  ([path, pathItem]) =>
    Object.entries(pathItem).map(([method, operation]) => ({ ...operation, method, path })),
);

export function getOperation(operationId: string): Operation {
  const operation = OPERATIONS.find((candidate) => candidate.operationId === operationId);
  if (!operation) throw new Error(`openapi.json has no operationId "${operationId}"`);
  return operation;
}

export function isUpload({ requestBody }: Operation): boolean {
  return requestBody?.content["multipart/form-data"] !== undefined;
}

/** Flattens `value` to form entries in bracket notation. */
function listFormEntries(name: string, value: unknown): [string, string | File][] {
  if (value === undefined) return [];
  if (value instanceof File) return [[name, value]];
  if (typeof value !== "object" || value === null) return [[name, String(value ?? "")]];
  return Object.entries(value).flatMap(([key, item]) => listFormEntries(`${name}[${key}]`, item));
}

/** Substitutes the path parameters of `input`, and returns the remaining fields. */
export function splitInput(operation: Operation, input: Input) {
  const fields = { ...input };
  const path = operation.path.replace(/{(\w+)}/g, (_, name: string) => {
    delete fields[name];
    const value = input[name];
    const text = typeof value === "string" ? value : `${JSON.stringify(value)}`;
    // The round trip replaces lone surrogates, which a URL cannot hold.
    return encodeURIComponent(Buffer.from(text).toString());
  });
  return { path, fields };
}

export function callOperation(
  client: ApiClient,
  operation: Operation,
  input: Input,
): Promise<ApiResponse> {
  const { path, fields } = splitInput(operation, input);
  const entries = Object.entries(fields).flatMap(([name, value]) => listFormEntries(name, value));
  if (operation.method === "get") {
    const query = new URLSearchParams();
    for (const [name, value] of entries) query.append(name, String(value));
    return client.get(`${path}?${query}`);
  }
  if (isUpload(operation)) {
    const form = new FormData();
    for (const [name, value] of entries) form.append(name, value);
    return client[operation.method](path, form);
  }
  return client[operation.method](path, operation.requestBody && fields);
}
