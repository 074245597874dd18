import { type Column, type Placeholder, type SQL, sql } from "drizzle-orm";
import { customType } from "drizzle-orm/pg-core";

export const tsvector = customType<{ data: string }>({ dataType: () => "tsvector" });

/** Removes accents and apostrophes and splits at punctuation, so that "sian oneill" finds "Siân O'Neill". */
function normaliseName(text: SQL): SQL {
  return sql`translate(regexp_replace(normalize(${text}, nfd), '[\\u0300-\\u036f''’]', '', 'g'), 'ŁłØø./-', 'LlOo   ')`;
}

export function toNameVector(name: SQL): SQL {
  return sql`to_tsvector('simple', ${normaliseName(name)})`;
}

export function toNameQuery(prefixQuery: string | Placeholder): SQL {
  return sql`to_tsquery('simple', ${normaliseName(sql`${prefixQuery}`)})`;
}

/** The expression of both a GIN index and the searches that use it. */
export function toJobVector(job: Record<"title" | "poNumber", Column>): SQL {
  return toNameVector(sql`${job.title} || ' ' || coalesce(${job.poNumber}, '')`);
}
