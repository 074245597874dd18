import { DrizzleQueryError } from "drizzle-orm";
import { DatabaseError } from "pg";

const DEADLOCK_SQLSTATE = "40P01";
const UNIQUE_VIOLATION_SQLSTATE = "23505";

/** Returns PostgreSQL's error if `error` is a failed query. */
export function findDatabaseError(error: unknown): DatabaseError | undefined {
  const cause = error instanceof DrizzleQueryError ? error.cause : undefined;
  return cause instanceof DatabaseError ? cause : undefined;
}

export function isDeadlock(error: unknown): boolean {
  return findDatabaseError(error)?.code === DEADLOCK_SQLSTATE;
}

export function isUniqueViolation(error: unknown): boolean {
  return findDatabaseError(error)?.code === UNIQUE_VIOLATION_SQLSTATE;
}
