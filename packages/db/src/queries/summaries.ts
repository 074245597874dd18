import { type Column, sql } from "drizzle-orm";

import { companies, users } from "../schema/accounts";
import { jobs } from "../schema/jobs";
import { crewProfiles } from "../schema/profiles";

// The public columns that a record embeds of its company, crew member and job.

export function isUserDeleted(userId: Column) {
  return sql<boolean>`(select account.deleted_at is not null from ${users} as account
    where account.id = ${userId})`;
}

export const companySummary = {
  id: companies.id,
  name: companies.name,
  ratingAvg: companies.ratingAvg,
  ratingCount: companies.ratingCount,
  // Ownership passes to any remaining member, so a deleted owner was the last one.
  isDeleted: isUserDeleted(companies.ownerUserId),
};

export const crewSummary = {
  userId: crewProfiles.userId,
  displayName: crewProfiles.displayName,
  grade: crewProfiles.grade,
  photoUrl: crewProfiles.photoUrl,
};

export const crewParty = { ...crewSummary, isDeleted: isUserDeleted(crewProfiles.userId) };

/** The SQL counterpart of `listCurrentDates`. The `case` spares most jobs the subquery. */
export const currentJobDates =
  sql`case when ${jobs.supersededDates} = '{}' then ${jobs.dates} else array(
  select job_date from unnest(${jobs.dates}) as job_date where job_date <> all(${jobs.supersededDates})
) end`.mapWith(jobs.dates);

export const jobSummary = {
  id: jobs.id,
  shootId: jobs.shootId,
  title: jobs.title,
  department: jobs.department,
  grade: jobs.grade,
  dates: currentJobDates,
  callTime: jobs.callTime,
  postcode: jobs.postcode,
  town: jobs.town,
  status: jobs.status,
};
