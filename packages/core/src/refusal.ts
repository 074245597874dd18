import { describeConflictOfInterest } from "@dailies/rules/staff";

export type RefusalStatus = 400 | 401 | 403 | 404 | 409 | 413 | 429;

/** An expected rejection of a request. `message` is shown to the user, beside `field` if set. */
export class Refusal extends Error {
  constructor(
    readonly status: RefusalStatus,
    readonly code: string,
    message: string,
    readonly field?: string,
  ) {
    super(message);
  }
}

export class InvalidFieldError extends Refusal {
  constructor(field: string, message: string) {
    super(400, "invalid_input", message, field);
  }
}

export class UnauthenticatedError extends Refusal {
  constructor() {
    super(401, "unauthenticated", "Sign in to continue.");
  }
}

export class ForbiddenError extends Refusal {
  constructor(message: string) {
    super(403, "forbidden", message);
  }
}

/** Refuses a staff decision on `subject`, in which that member of staff has an interest. */
export class ConflictOfInterestError extends Refusal {
  constructor(subject: string) {
    super(403, "conflict_of_interest", describeConflictOfInterest(subject));
  }
}

/** Also thrown for another user's record, so that the response does not reveal its existence. */
export class NotFoundError extends Refusal {
  /** `hint` must not depend on whether the resource exists. */
  constructor(resourceName: string, hint = "") {
    super(404, "not_found", `We could not find that ${resourceName}. ${hint}`.trimEnd());
  }
}

export class ConflictError extends Refusal {
  constructor(code: string, message: string, field?: string) {
    super(409, code, message, field);
  }
}

/** Resolves to the result of `work`, or to its Refusal. Any other error is rethrown. */
export async function catchRefusal<Result>(work: Promise<Result>): Promise<Result | Refusal> {
  try {
    return await work;
  } catch (error) {
    if (error instanceof Refusal) return error;
    throw error;
  }
}
