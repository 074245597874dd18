import type { PencilInput } from "@dailies/api/pencils";
import type { OffersInput, PencilResult, PencilResults, ReleasesInput } from "@dailies/api/shoots";
import { findProfile } from "@dailies/db/queries/profiles";
import { listShootJobs, listShootPencilViewsByIds } from "@dailies/db/queries/shoots";

import type { ActorContext } from "../context";
import { offerPencil } from "../pencils/offer";
import { releasePencil } from "../pencils/respond";
import { catchRefusal, NotFoundError, Refusal } from "../refusal";
import { requireOwnShoot } from "./require-shoot";

export function toProblem(result: unknown): PencilResult["problem"] {
  return result instanceof Refusal ? { code: result.code, message: result.message } : null;
}

async function offerRolePencil(
  context: ActorContext,
  grade: string,
  input: PencilInput,
): Promise<PencilResult> {
  const { jobId, dates, crewUserId } = input;
  const result = await catchRefusal(offerPencil(context, input));
  if (!(result instanceof Refusal)) {
    return { jobId, grade, dates, crew: result.crew, outcome: "offered", problem: null };
  }
  // A 404 hides the crew member, so the result must not name them.
  const crew = result.status === 404 ? undefined : await findProfile(context.db, crewUserId);
  return {
    jobId,
    grade,
    dates,
    crew: crew ?? null,
    outcome: "refused",
    problem: toProblem(result),
  };
}

/** Offers in input order, which ranks first choice before backup. Each has its own transaction. */
export async function offerShootPencils(
  context: ActorContext,
  { id, offers, expiresInHours }: OffersInput,
): Promise<PencilResults> {
  await requireOwnShoot(context, id);
  const jobs = await listShootJobs(context.db, id);
  const roleOffers = offers.map((offer) => {
    const job = jobs.find((candidate) => candidate.id === offer.jobId);
    if (!job) throw new NotFoundError("role");
    return { job, offer };
  });

  const results: PencilResult[] = [];
  for (const { job, offer } of roleOffers) {
    const input = { ...offer, dayRatePence: job.dayRatePence, expiresInHours };
    results.push(await offerRolePencil(context, job.grade, input));
  }
  return { results };
}

/** Each release has its own transaction, so a refusal stops no other. */
export async function releaseShootPencils(
  context: ActorContext,
  { id, pencilIds }: ReleasesInput,
): Promise<PencilResults> {
  await requireOwnShoot(context, id);
  const pencils = await listShootPencilViewsByIds(context.db, id, pencilIds, context.clock.now());
  if (pencils.length < new Set(pencilIds).size) throw new NotFoundError("pencil");

  const results: PencilResult[] = [];
  for (const { id: pencilId, job, crew, dates } of pencils) {
    const problem = toProblem(await catchRefusal(releasePencil(context, pencilId)));
    const outcome = problem ? "refused" : "released";
    results.push({ jobId: job.id, grade: job.grade, crew, dates, outcome, problem });
  }
  return { results };
}
