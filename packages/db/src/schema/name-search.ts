import { type SQL, sql } from "drizzle-orm";
import { customType } from "drizzle-orm/pg-core";

export const tsvector = customType<{ data: string }>({ dataType: () => "tsvector" });

/** Removes accents and apostrophes and splits at punctuation, so that "sian oneill" finds "Siân O'Neill". */
function normaliseName(text: SQL): SQL {
  return sql`translate(regexp_replace(normalize(${text}, nfd), '[\\u0300-\\u036f''’]', '', 'g'), 'ŁłØø./-', 'LlOo   ')`;
}

export function toNameVector(name: SQL): SQL {
  return sql`to_tsvector('simple', ${normaliseName(name)})`;
}

/** Matches a name that has a word starting with each word of `text`. Operators in `text` are dropped. */
export function toNameQuery(text: string): SQL {
  const words = text.match(/[\p{L}\p{N}][\p{L}\p{N}\p{M}'’]*/gu) ?? [];
  const prefixQuery = words.map((word) => `${word}:*`).join(" & ");
  return sql`to_tsquery('simple', ${normaliseName(sql`${prefixQuery}`)})`;
}
