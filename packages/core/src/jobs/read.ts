import type { FeedQuery, Job, JobQuery } from "@dailies/api/jobs";
import type { Page } from "@dailies/api/paging";
import { countTakenPlaces } from "@dailies/db/queries/calendar";
import {
  type CrewJobView,
  findCompanyJob,
  findCrewJob,
  listAppliedJobs,
  listCompanyJobs,
  listFeedJobs,
} from "@dailies/db/queries/jobs";
import { calculateDistanceMiles, type Coordinates } from "@dailies/rules/distance";

import { requireCompanyId } from "../access";
import type { ActorContext } from "../context";
import { mapPage } from "../paging";
import { getToday } from "../ports/clock";
import { requireOwnProfile } from "../profiles/require-profile";
import { NotFoundError } from "../refusal";
import { listJobHistory } from "./history";
import { requireVisibleJob } from "./visibility";

function toCrewJob(job: CrewJobView, home: Coordinates): Job {
  // In Node 20, a new key after a leading spread gives each object its own hidden class.
  return { distanceMiles: Math.round(calculateDistanceMiles(home, job)), ...job };
}

export async function hasUpcomingBooking(
  { db, clock }: ActorContext,
  jobId: string,
): Promise<boolean> {
  const paidCounts = await countTakenPlaces(db, jobId, { paidOnly: true });
  const today = getToday(clock);
  return [...paidCounts.keys()].some((date) => date >= today);
}

export async function getJob(context: ActorContext, jobId: string): Promise<Job> {
  const { db, actor, clock } = context;
  if (actor.role === "crew") {
    const profile = await requireOwnProfile(context);
    const job = await findCrewJob(db, jobId, actor.userId);
    return toCrewJob(await requireVisibleJob(context, job), profile);
  }
  const job = await findCompanyJob(db, jobId, clock.now());
  if (!job || (job.companyId !== actor.companyId && !actor.isStaff)) throw new NotFoundError("job");
  return {
    ...job,
    hasUpcomingBooking: job.bookingCount > 0 && (await hasUpcomingBooking(context, jobId)),
    history: await listJobHistory(context, job),
  };
}

export async function listJobs(context: ActorContext, query: JobQuery): Promise<Page<Job>> {
  const { db, actor, clock } = context;
  const page = { ...query, minLastDate: query.upcomingOnly ? getToday(clock) : undefined };
  if (actor.role !== "crew") return listCompanyJobs(db, requireCompanyId(actor), page, clock.now());
  const profile = await requireOwnProfile(context);
  return mapPage(await listAppliedJobs(db, profile.userId, page), (job) => toCrewJob(job, profile));
}

export async function listFeed(context: ActorContext, query: FeedQuery): Promise<Page<Job>> {
  const profile = await requireOwnProfile(context);
  const page = await listFeedJobs(context.db, profile, query, getToday(context.clock));
  return mapPage(page, (job) => toCrewJob(job, profile));
}
