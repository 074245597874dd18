import type { contract } from "@dailies/api/contract";

type Contract = typeof contract;
type ProcedurePath = {
  [Subject in keyof Contract]: `${Subject}.${keyof Contract[Subject] & string}`;
}[keyof Contract];

export interface RateLimit {
  /** A user-facing plural noun. It also identifies the counter, so it must be unique. */
  label: string;
  max: number;
  window: "minute" | "hour";
  /** Signed-in procedures that count against this limit, per user. */
  procedures?: ProcedurePath[];
}

/** A limit without `procedures` applies where its caller passes it to `RateLimiter.consume`. */
export const RATE_LIMITS = {
  codesPerEmail: { label: "sign-in codes for one address", max: 10, window: "hour" },
  codesPerNetwork: { label: "sign-in codes from one network", max: 300, window: "hour" },
  attemptsPerNetwork: { label: "sign-in attempts from one network", max: 1000, window: "hour" },
  emailChanges: {
    label: "requests to change your e-mail address",
    max: 10,
    window: "hour",
    procedures: ["emailChanges.request"],
  },
  jobs: {
    label: "new jobs",
    max: 120,
    window: "hour",
    procedures: ["jobs.create", "shoots.addRole"],
  },
  pencils: {
    label: "pencils",
    max: 300,
    window: "hour",
    procedures: ["pencils.offer", "negotiations.reoffer", "negotiations.requestRenewal"],
  },
  searches: {
    label: "crew searches",
    max: 300,
    window: "minute",
    procedures: ["crew.search", "crew.listSuggested", "shoots.previewMove"],
  },
  invitations: { label: "invitations", max: 30, window: "hour", procedures: ["colleagues.invite"] },
  calendarReads: {
    label: "calendar imports",
    max: 60,
    window: "hour",
    procedures: ["calendarSources.preview", "calendarSources.subscribe", "calendarSources.refresh"],
  },
  callSheets: { label: "call sheets", max: 200, window: "hour", procedures: ["callSheets.send"] },
  reports: { label: "reports", max: 30, window: "hour", procedures: ["reports.create"] },
  dataExports: {
    label: "downloads of your data",
    max: 10,
    window: "hour",
    procedures: ["dataExports.get", "dataExports.getArchive"],
  },
  cancellations: {
    label: "requests to cancel",
    max: 100,
    window: "hour",
    procedures: ["cancellations.request"],
  },
  documentDownloads: {
    label: "invoice and call sheet downloads",
    max: 300,
    window: "minute",
    procedures: ["invoices.getPdf", "invoices.exportCsv", "callSheets.getPdf"],
  },
  messages: { label: "messages", max: 120, window: "minute" },
  uploads: {
    label: "uploads",
    max: 60,
    window: "hour",
    procedures: ["cvs.savePhoto", "badges.upload", "rateMinimums.preview"],
  },
} satisfies Record<string, RateLimit>;

const LIMITS_BY_PROCEDURE = new Map<string, RateLimit>(
  Object.values<RateLimit>(RATE_LIMITS).flatMap((limit) =>
    (limit.procedures ?? []).map((procedure) => [procedure, limit] as const),
  ),
);

export function findProcedureLimit(path: readonly string[]): RateLimit | undefined {
  return LIMITS_BY_PROCEDURE.get(path.join("."));
}
