import type { Client } from "../client";
import { definePagedQuery } from "../paging";

export function getBlocksQuery({ http }: Client) {
  return definePagedQuery(["/blocks"], (cursor, signal) =>
    http.GET("/blocks", { params: { query: { cursor } }, signal }),
  );
}
