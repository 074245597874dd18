import type { Job, JobInput } from "@dailies/api/jobs";
import { getJobRow, insertJob, updateJobRow } from "@dailies/db/queries/jobs";
import { areDatesEqual } from "@dailies/rules/dates";
import { LIMITS } from "@dailies/rules/limits";
import { maskContactDetails } from "@dailies/rules/masking/mask";

import { requireCompanyId } from "../access";
import { lockActiveActor } from "../accounts/lock-actor";
import { notifyApplicantsOfNewDates } from "../applications/notify";
import { assertDatesInRange } from "../calendar/date-range";
import { broadcastCompanyUpdate } from "../companies/broadcast";
import type { ActorContext } from "../context";
import { enqueueJobAlerts } from "../notifications/job-alerts";
import { locatePostcode } from "../postcodes/locate";
import { assertRateMeetsMinimum } from "../rate-minimums/read";
import { InvalidFieldError } from "../refusal";
import { runTransaction } from "../transaction";
import { assertCommitmentsKept } from "./commitments";
import { appendJobEdit, appendJobHistory } from "./history";
import { refreshJobStatus } from "./lifecycle";
import { getJob } from "./read";
import { assertJobStatus, lockOwnJob } from "./require-job";
import { applyListingChange } from "./visibility";

function toJobFields({ status: _status, ...input }: JobInput) {
  return {
    ...input,
    ...locatePostcode(input.postcode, "postcode"),
    title: maskContactDetails(input.title),
    description: maskContactDetails(input.description),
  };
}

async function publishJob(tx: ActorContext, jobId: string, input: JobInput): Promise<void> {
  assertDatesInRange(tx, input.dates, "dates");
  await assertRateMeetsMinimum(tx, input);
  await updateJobRow(tx.db, jobId, { status: "open", publishedAt: tx.clock.now() });
  await appendJobHistory(tx, jobId, "job.publish", tx.actor.userId);
  const { isUnlisted } = await getJobRow(tx.db, jobId);
  if (!isUnlisted) await enqueueJobAlerts(tx, jobId);
}

export async function createJob(
  context: ActorContext,
  input: JobInput,
  shootRole?: { shootId: string; templateJobId?: string },
): Promise<Job> {
  const companyId = requireCompanyId(context.actor);
  assertDatesInRange(context, input.dates, "dates");
  return runTransaction(context, async (tx) => {
    await lockActiveActor(tx);
    const job = await insertJob(tx.db, {
      ...toJobFields(input),
      ...shootRole,
      companyId,
      status: "draft",
      createdAt: tx.clock.now(),
    });
    if (input.status === "open") await publishJob(tx, job.id, input);
    else await appendJobHistory(tx, job.id, "job.draft", tx.actor.userId);
    await broadcastCompanyUpdate(tx, companyId);
    return getJob(tx, job.id);
  });
}

export function updateJob(
  context: ActorContext,
  { id, ...input }: JobInput & { id: string },
): Promise<Job> {
  return runTransaction(context, async (tx) => {
    await lockActiveActor(tx);
    const job = await lockOwnJob(tx, id);
    assertJobStatus(job, input.status === "draft" ? ["draft"] : ["draft", "open", "filled"]);
    assertDatesInRange(
      tx,
      input.dates.filter((date) => !job.dates.includes(date)),
      "dates",
    );
    await assertCommitmentsKept(tx, job, input);
    await applyListingChange(tx, job, input.isUnlisted);
    const isRateEdited = input.dayRatePence !== job.dayRatePence || input.grade !== job.grade;
    if (job.status !== "draft" && isRateEdited) await assertRateMeetsMinimum(tx, input);

    await updateJobRow(tx.db, id, toJobFields(input));
    await appendJobEdit(tx, job, await getJobRow(tx.db, id));
    if (job.status === "draft" && input.status === "open") await publishJob(tx, id, input);
    await refreshJobStatus(tx, id);
    if (!areDatesEqual(input.dates, job.dates)) await notifyApplicantsOfNewDates(tx, id);
    await broadcastCompanyUpdate(tx, job.companyId);
    return getJob(tx, id);
  });
}

export function addJobPlace(context: ActorContext, jobId: string): Promise<Job> {
  return runTransaction(context, async (tx) => {
    const job = await lockOwnJob(tx, jobId);
    assertJobStatus(job, ["draft", "open", "filled"]);
    if (job.places >= LIMITS.jobPlaceCount) {
      throw new InvalidFieldError(
        "places",
        `A job can have at most ${LIMITS.jobPlaceCount} places.`,
      );
    }
    const places = job.places + 1;
    await updateJobRow(tx.db, jobId, { places });
    await appendJobEdit(tx, job, { ...job, places });
    await refreshJobStatus(tx, jobId);
    await broadcastCompanyUpdate(tx, job.companyId);
    return getJob(tx, jobId);
  });
}
