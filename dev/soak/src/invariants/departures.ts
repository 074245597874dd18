import type { Invariants } from "./invariant";

const INACTIVE_USERS =
  "select id from users where deleted_at is not null or suspended_at is not null";
const ACTIVE_COMPANIES = `select company_id from users where company_id is not null and id not in (${INACTIVE_USERS})`;

export const departureInvariants = {
  "A deleted or suspended side has no open pencil": `
    select id from pencils where status in ('offered', 'held')
      and (crew_user_id in (${INACTIVE_USERS}) or company_id not in (${ACTIVE_COMPANIES}))`,

  "A company with no active member has no open job to come": `
    select id from jobs where status = 'open' and company_id not in (${ACTIVE_COMPANIES})
      and last_date >= (select (now at time zone 'Europe/London')::date from final_clock)`,

  "Deleted or suspended crew are unlisted and have no pending application": `
    select user_id, is_listed from crew_profiles where user_id in (${INACTIVE_USERS})
      and (is_listed or exists (select from applications where crew_user_id = user_id and status = 'applied'))`,
} satisfies Invariants;
