export const CALLERS = [
  "signedOut",
  "noRole",
  "crew",
  "production",
  "colleague",
  "removedColleague",
  "otherCrew",
  "otherProduction",
  "staff",
  "suspendedCrew",
  "suspendedProduction",
  "suspendedStaff",
  "deleted",
] as const;
export type Caller = (typeof CALLERS)[number];

export const OK = "2xx";
/** The caller has the wrong role for someone else's record, so either refusal is correct. */
export const NO = "403 or 404";

export type Outcome = number | typeof OK | typeof NO;
export type Policy = Record<Caller, Outcome>;

function definePolicy(...outcomes: Outcome[]): Policy {
  return Object.fromEntries(CALLERS.map((caller, index) => [caller, outcomes[index]])) as Policy;
}

/**
 * The columns are `CALLERS`. `crew` and `production` own the records in the request. An `any`
 * policy is for a route that addresses no private record.
 */
// prettier-ignore
export const POLICIES = {
  //                                 signed no                  col-  re-   other other       suspended         de-
  //                                 out    role  crew  prod. league  moved crew  prod. staff crew  prod. staff leted
  anyone:               definePolicy(OK,    OK,   OK,   OK,   OK,     OK,   OK,   OK,   OK,   OK,   OK,   OK,   OK),
  anyAccount:           definePolicy(401,   OK,   OK,   OK,   OK,     OK,   OK,   OK,   OK,   OK,   OK,   OK,   401),
  anyActiveAccount:     definePolicy(401,   OK,   OK,   OK,   OK,     OK,   OK,   OK,   OK,   403,  403,  403,  401),
  anyCrew:              definePolicy(401,   403,  OK,   403,  403,    403,  OK,   403,  403,  403,  403,  403,  401),
  anyCompany:           definePolicy(401,   403,  403,  OK,   OK,     NO,   403,  OK,   403,  403,  403,  403,  401),
  anySide:              definePolicy(401,   403,  OK,   OK,   OK,     403,  OK,   OK,   403,  403,  403,  403,  401),
  anySideEvenSuspended: definePolicy(401,   403,  OK,   OK,   OK,     403,  OK,   OK,   403,  OK,   OK,   403,  401),
  ownCrew:              definePolicy(401,   NO,   OK,   NO,   NO,     NO,   404,  NO,   NO,   403,  NO,   NO,   401),
  ownCompany:           definePolicy(401,   NO,   NO,   OK,   OK,     NO,   NO,   404,  NO,   NO,   403,  NO,   401),
  parties:              definePolicy(401,   NO,   OK,   OK,   OK,     NO,   404,  404,  NO,   403,  403,  NO,   401),
  bookedParties:        definePolicy(401,   404,  OK,   OK,   OK,     404,  404,  404,  NO,   OK,   OK,   NO,   401),
  invitee:              definePolicy(401,   OK,   404,  404,  404,    404,  404,  404,  404,  403,  403,  403,  401),
  emailChangeRequester: definePolicy(401,   400,  OK,   400,  400,    400,  400,  400,  403,  403,  403,  403,  401),
  staffOnly:            definePolicy(401,   403,  403,  403,  403,    403,  403,  403,  OK,   403,  403,  403,  401),
};

export function allowStaff(policy: Policy): Policy {
  return { ...policy, staff: OK };
}

export function refuseCrew(policy: Policy, outcome: Outcome): Policy {
  return { ...policy, crew: outcome, suspendedCrew: NO };
}

export function refuseCompany(policy: Policy, outcome: Outcome): Policy {
  return { ...policy, production: outcome, colleague: outcome, suspendedProduction: NO };
}

/** Adapts `policy` to a record between `crew` and `otherProduction`. */
export function swapProductions(policy: Policy): Policy {
  return { ...refuseCompany(policy, 404), otherProduction: OK };
}

/** For a route that ignores the session. */
export function answerEveryone(status: number): Policy {
  return definePolicy(...CALLERS.map(() => status));
}

export function matchesOutcome(status: number, outcome: Outcome): boolean {
  if (outcome === OK) return status >= 200 && status < 300;
  return outcome === NO ? status === 403 || status === 404 : status === outcome;
}

export function isRefusal(outcome: Outcome): boolean {
  return typeof outcome === "number" ? outcome >= 400 : outcome === NO;
}
