import type { Report, ReportInput } from "@dailies/api/reports";
import { findCompany } from "@dailies/db/queries/companies";
import { findJob } from "@dailies/db/queries/jobs";
import { findProfile } from "@dailies/db/queries/profiles";
import { upsertReport } from "@dailies/db/queries/reports";
import { findReview } from "@dailies/db/queries/reviews";
import { findMessage } from "@dailies/db/queries/thread-messages";
import { findThreadAccess } from "@dailies/db/queries/threads";
import type { ReportSubjectType } from "@dailies/rules/reports";
import { formatCount } from "@dailies/rules/text";

import type { ActorContext } from "../context";
import { loadCv } from "../cvs/cv";
import { requireVisibleJob } from "../jobs/visibility";
import { ConflictError, NotFoundError } from "../refusal";
import { findMember } from "../threads/require-thread";

interface Subject {
  reportedUserId: string;
  lines: (string | null)[];
}

/** Ignores blocks, so that blocking someone does not prevent their report. */
async function loadCrew(context: ActorContext, userId: string): Promise<Subject> {
  const profile = await findProfile(context.db, userId);
  if (!profile) throw new NotFoundError("crew member");
  const { bio, credits } = await loadCv(context, profile);
  const creditTitles = credits.map((credit) => credit.title).join(", ");
  const kitNames = profile.kit.map((item) => item.name).join(", ");
  return {
    reportedUserId: userId,
    lines: [profile.displayName, bio, profile.showreelUrl, creditTitles, kitNames],
  };
}

async function loadProduction({ db }: ActorContext, companyId: string): Promise<Subject> {
  const company = await findCompany(db, companyId);
  if (!company) throw new NotFoundError("production");
  return { reportedUserId: company.ownerUserId, lines: [company.name] };
}

async function loadJob(context: ActorContext, jobId: string): Promise<Subject> {
  const job = await requireVisibleJob(context, await findJob(context.db, jobId));
  const { reportedUserId } = await loadProduction(context, job.companyId);
  return { reportedUserId, lines: [job.title, job.description] };
}

async function loadMessage({ db, actor }: ActorContext, messageId: string): Promise<Subject> {
  const message = await findMessage(db, messageId);
  const thread = message && (await findThreadAccess(db, message.threadId));
  if (!message || !thread || !findMember(thread, actor.userId)) throw new NotFoundError("message");
  return { reportedUserId: message.senderUserId, lines: [message.text] };
}

async function loadReview({ db }: ActorContext, reviewId: string): Promise<Subject> {
  const review = await findReview(db, reviewId);
  if (!review || review.hiddenAt) throw new NotFoundError("review");
  return {
    reportedUserId: review.authorUserId,
    lines: [formatCount(review.stars, "star"), review.text],
  };
}

const SUBJECT_LOADERS = {
  crew: loadCrew,
  production: loadProduction,
  job: loadJob,
  message: loadMessage,
  review: loadReview,
} satisfies Record<ReportSubjectType, unknown>;

export async function createReport(context: ActorContext, input: ReportInput): Promise<Report> {
  const reporterUserId = context.actor.userId;
  const { reportedUserId, lines } = await SUBJECT_LOADERS[input.subjectType](
    context,
    input.subjectId,
  );
  if (reportedUserId === reporterUserId) {
    throw new ConflictError("own_content", "You cannot report yourself.");
  }
  return upsertReport(context.db, {
    ...input,
    reporterUserId,
    reportedUserId,
    content: lines.filter(Boolean).join("\n"),
    createdAt: context.clock.now(),
  });
}
