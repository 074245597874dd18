import type { Pool } from "pg";

const FOR_EACH_MOVE =
  "for each row when (new.type = 'job.move' or 'dates' = any(new.edited_fields))";

/**
 * Has PostgreSQL log in `move_notices` the notifications that a change of a job's dates allows when
 * it is made, and those that it requires when it commits. Between the two, an application can be
 * withdrawn and the clock can pass midnight.
 */
export async function recordMoveNotices(pool: Pool): Promise<void> {
  await pool.query(`
    create table move_notices (user_id uuid, type text, job_id uuid, is_required boolean);
    create function record_move_notices() returns trigger language plpgsql as $$
    declare
      is_required boolean := tg_argv[0] = 'required';
      today date := new.created_at at time zone 'Europe/London';
    begin
      insert into move_notices
      select crew_user_id, 'job_moved', job_id, is_required
      from applications join jobs on jobs.id = job_id
      where job_id = new.job_id and applications.status = 'applied'
        and (jobs.status = 'open' or not is_required);

      insert into move_notices
      select crew_user_id, 'shoot_moved', job_id, is_required from pencils
      where job_id = new.job_id and new.type = 'job.move'
        and id in (select pencil_id from bookings where status = 'paid')
        and (today < any(dates) or today = any(dates) and not is_required);
      return null;
    end $$;
    create trigger record_allowed_notices after insert on job_events
      ${FOR_EACH_MOVE} execute function record_move_notices('allowed');
    create constraint trigger record_required_notices after insert on job_events initially deferred
      ${FOR_EACH_MOVE} execute function record_move_notices('required');`);
}
