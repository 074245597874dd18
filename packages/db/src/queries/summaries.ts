import { companies } from "../schema/accounts";
import { jobs } from "../schema/jobs";
import { crewProfiles } from "../schema/profiles";

// The public columns that a record embeds of its company, crew member and job.

export const companySummary = {
  id: companies.id,
  name: companies.name,
  ratingAvg: companies.ratingAvg,
  ratingCount: companies.ratingCount,
};

export const crewSummary = {
  userId: crewProfiles.userId,
  displayName: crewProfiles.displayName,
  grade: crewProfiles.grade,
  photoUrl: crewProfiles.photoUrl,
};

export const jobSummary = {
  id: jobs.id,
  shootId: jobs.shootId,
  title: jobs.title,
  department: jobs.department,
  grade: jobs.grade,
  dates: jobs.dates,
  callTime: jobs.callTime,
  postcode: jobs.postcode,
  town: jobs.town,
  status: jobs.status,
};
