/** The record that an operation acts on. A column that its query omits gets a random value. */
export interface Subject {
  id: string;
  /** Related records that a bulk operation acts on together. */
  ids: string[];
  jobId: string;
  companyId: string;
  crewUserId: string;
  userId: string;
  dates: string[];
  /** Set only for a job. */
  role?: { department: string; grade: string };
}

/** Few enough that concurrent operations often pick the same record. */
const CANDIDATE_COUNT = 25;
/** Bounds the cost of a query as the tables grow. */
const SCANNED_ROW_COUNT = 400;

/** Lists `columns` of the newest rows of `table` that match `condition`. */
export function selectRecent(table: string, columns: string, condition = "true"): string {
  return `select ${columns} from (select * from ${table} order by id desc limit ${SCANNED_ROW_COUNT}) ${table}
    where ${condition} limit ${CANDIDATE_COUNT}`;
}

/** Matches a job or booking whose dates have passed, by the time of the latest history event. */
export const HAS_ENDED =
  "last_date < (select created_at::date from history_events order by id desc limit 1)";

const PARTY_COLUMNS = `id, job_id as "jobId", company_id as "companyId", crew_user_id as "crewUserId"`;

export function selectJobs(condition?: string): string {
  const columns = `id, company_id as "companyId", dates::text[],
    json_build_object('department', department, 'grade', grade) as role`;
  return selectRecent("jobs", columns, condition);
}

export function selectApplications(condition: string): string {
  const columns = `id, job_id as "jobId", crew_user_id as "crewUserId",
    (select company_id from jobs where jobs.id = job_id) as "companyId",
    (select dates::text[] from jobs where jobs.id = job_id)`;
  const hasOpenJob = `exists (select from jobs where id = job_id and status = 'open' and not ${HAS_ENDED})`;
  return selectRecent("applications", columns, `${condition} and ${hasOpenJob}`);
}

export function selectPencils(condition?: string): string {
  return selectRecent("pencils", `${PARTY_COLUMNS}, dates::text[]`, condition);
}

export const OPEN_PENCILS = selectPencils("status in ('offered', 'held')");

export function selectBookings(condition?: string): string {
  return selectRecent("bookings", PARTY_COLUMNS, condition);
}

export function selectThreads(): string {
  return selectRecent("threads", PARTY_COLUMNS);
}

/** `table` must have the columns `id` and `crew_user_id`. */
export function selectCrewRecords(table: string, condition?: string): string {
  return selectRecent(table, `id, crew_user_id as "crewUserId"`, condition);
}
