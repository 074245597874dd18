import type { ErrorBody } from "@dailies/api/types.gen";

export const UNEXPECTED_ERROR_MESSAGE = "Something went wrong. Please try again.";

/** A failed API call. `status` is null when no response arrived. `message` is user-facing. */
export class ApiError extends Error {
  readonly status: number | null;
  readonly code: string;
  readonly fields: Record<string, string>;

  constructor(status: number | null, body: ErrorBody) {
    super(body.message);
    this.name = "ApiError";
    this.status = status;
    this.code = body.code;
    this.fields = body.fields ?? {};
  }
}

export function hasStatus(error: unknown, ...statuses: number[]): boolean {
  return error instanceof ApiError && error.status !== null && statuses.includes(error.status);
}

/** Returns a user-facing sentence for any thrown value. */
export function getErrorMessage(error: unknown): string {
  return error instanceof ApiError ? error.message : UNEXPECTED_ERROR_MESSAGE;
}
