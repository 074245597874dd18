import { type Invariants, selectDifferences } from "./invariant";

const POSITION = "row_number() over (partition by job_id order by id) as position";

function selectNotices(table: string, condition: string): string {
  return `select user_id, type, job_id from ${table} join recipients using (user_id) where ${condition}`;
}

const SENT_MOVE_NOTICES = selectNotices("notifications", "type in ('job_moved', 'shoot_moved')");

export const jobInvariants = {
  "A job's history holds every change of its status, in order": selectDifferences(
    `select job_id, ${POSITION}, case
       when new_value = 'filled' then 'job.fill'
       when new_value = 'cancelled' then 'job.cancel'
       when old_value = 'draft' then 'job.publish'
       else 'job.reopen' end as type
     from (select *, row_id as job_id from recorded_changes where table_name = 'jobs') changes`,
    `select job_id, ${POSITION}, type from job_events
     where type in ('job.publish', 'job.fill', 'job.reopen', 'job.cancel')`,
  ),

  "New dates are announced once to a job's applicants and paid crew, and to nobody else": `
    select 'missing' as problem, * from (
      ${selectNotices("move_notices", "is_required")} except all ${SENT_MOVE_NOTICES}) missing
    union all select 'unexpected', * from (
      ${SENT_MOVE_NOTICES} except all ${selectNotices("move_notices", "not is_required")}) unexpected`,
} satisfies Invariants;
