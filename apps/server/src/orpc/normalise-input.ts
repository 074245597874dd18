import type { AnyProcedure } from "@orpc/server";
import * as z from "zod";

function isArraySchema(schema: unknown): boolean {
  if (schema instanceof z.ZodOptional || schema instanceof z.ZodDefault) {
    return isArraySchema(schema.unwrap());
  }
  return schema instanceof z.ZodArray;
}

/**
 * Reads an absent body as an empty object, and a single query parameter as an array of one where
 * `procedure` expects an array.
 */
export function normaliseInput(procedure: AnyProcedure, input: unknown): unknown {
  const { inputSchema, route } = procedure["~orpc"];
  if (!(inputSchema instanceof z.ZodObject)) return input;
  if (route.method !== "GET") return input ?? {};

  const entries = Object.entries(input ?? {}).map(([key, value]) => {
    const isSingleItem = typeof value === "string" && isArraySchema(inputSchema.shape[key]);
    return [key, isSingleItem ? [value] : value];
  });
  return Object.fromEntries(entries);
}
