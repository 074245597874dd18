import * as z from "zod";

import { InvalidFieldError } from "../refusal";

export interface RankingCursor {
  score: number;
  userId: string;
  /** The time of the first page. Later pages rank as of then, so that time cannot reorder them. */
  rankedAt: Date;
}

const SEPARATOR = "_";

const CursorParts = z.tuple([
  z
    .string()
    .regex(/^-?\d{1,9}$/)
    .transform(Number),
  z.uuid(),
  z
    .string()
    .regex(/^\d{1,13}$/)
    .transform(Number),
]);

export function formatCursor({ score, userId, rankedAt }: RankingCursor): string {
  return [score, userId, rankedAt.getTime()].join(SEPARATOR);
}

export function parseCursor(cursor: string): RankingCursor {
  const result = CursorParts.safeParse(cursor.split(SEPARATOR));
  if (!result.success) throw new InvalidFieldError("cursor", "That page link is not valid.");
  const [score, userId, rankedAtMs] = result.data;
  return { score, userId, rankedAt: new Date(rankedAtMs) };
}
