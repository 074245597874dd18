import type { JobInput } from "@dailies/api/jobs";
import type { RoleInput, Shoot, ShootDetailsInput, ShootInput } from "@dailies/api/shoots";
import type { JobRow } from "@dailies/db/queries/jobs";
import {
  insertShoot,
  listShootJobs,
  type ShootRow,
  updateShootRow,
} from "@dailies/db/queries/shoots";
import { LIMITS } from "@dailies/rules/limits";
import { maskContactDetails } from "@dailies/rules/masking/mask";
import { formatRoleTitle } from "@dailies/rules/shoots";

import { requireCompanyId } from "../access";
import { assertDatesInRange } from "../calendar/date-range";
import type { ActorContext } from "../context";
import { requireOwnJob } from "../jobs/require-job";
import { createJob, updateJob } from "../jobs/save";
import { getToday } from "../ports/clock";
import { locatePostcode } from "../postcodes/locate";
import { catchRefusal, ConflictError, Refusal } from "../refusal";
import { runTransaction } from "../transaction";
import { getShoot } from "./read";
import { lockOwnShoot } from "./require-shoot";

function toShootFields(input: ShootDetailsInput) {
  return {
    name: maskContactDetails(input.name),
    postcode: input.postcode,
    town: locatePostcode(input.postcode, "postcode").town,
    callTime: input.callTime ?? null,
    description: maskContactDetails(input.description),
    poNumber: input.poNumber ?? null,
  };
}

async function createRoleJob(
  tx: ActorContext,
  shoot: ShootRow,
  { templateJobId, ...role }: RoleInput & Pick<JobInput, "isUnlisted">,
): Promise<void> {
  if (templateJobId) await requireOwnJob(tx, templateJobId);
  const dates = shoot.dates.filter((date) => date >= getToday(tx.clock));
  if (dates.length === 0) throw new ConflictError("shoot_over", "This shoot’s dates have passed.");
  const { postcode, callTime, description, poNumber } = shoot;
  const title = formatRoleTitle(role.grade, shoot.name);
  await createJob(
    tx,
    { ...role, title, dates, postcode, callTime, description, poNumber, status: "open" },
    { shootId: shoot.id, templateJobId },
  );
}

/** Publishes a job for each role. If one role is refused, nothing is created. */
export async function createShoot(context: ActorContext, input: ShootInput): Promise<Shoot> {
  const companyId = requireCompanyId(context.actor);
  assertDatesInRange(context, input.dates, "dates");
  return runTransaction(context, async (tx) => {
    const shoot = await insertShoot(tx.db, {
      ...toShootFields(input),
      companyId,
      dates: input.dates,
      createdAt: tx.clock.now(),
    });
    for (const [index, role] of input.roles.entries()) {
      const result = await catchRefusal(
        createRoleJob(tx, shoot, { ...role, isUnlisted: input.isUnlisted }),
      );
      if (result instanceof Refusal) {
        const field = result.field && `roles.${index}.${result.field}`;
        throw new Refusal(result.status, result.code, result.message, field);
      }
    }
    return getShoot(tx, shoot.id);
  });
}

export function addShootRole(
  context: ActorContext,
  { id, ...role }: RoleInput & { id: string },
): Promise<Shoot> {
  return runTransaction(context, async (tx) => {
    const shoot = await lockOwnShoot(tx, id);
    const jobs = await listShootJobs(tx.db, id);
    if (jobs.length >= LIMITS.shootRoleCount) {
      throw new ConflictError(
        "shoot_full",
        `A shoot can have at most ${LIMITS.shootRoleCount} roles.`,
      );
    }
    await createRoleJob(tx, shoot, { ...role, isUnlisted: jobs.some((job) => job.isUnlisted) });
    return getShoot(tx, id);
  });
}

/** Applies a shoot's edit to `job`, except for any value that was edited on the job itself. */
function toJobEdit(job: JobRow, previous: ShootRow, next: ShootRow): JobInput {
  function inheritValue<Key extends "postcode" | "callTime" | "description" | "poNumber">(
    key: Key,
  ) {
    return Object.is(job[key], previous[key]) ? next[key] : job[key];
  }
  const hasDefaultTitle = job.title === formatRoleTitle(job.grade, previous.name);
  return {
    title: hasDefaultTitle ? formatRoleTitle(job.grade, next.name) : job.title,
    department: job.department,
    grade: job.grade,
    dates: job.dates,
    dayRatePence: job.dayRatePence,
    postcode: inheritValue("postcode"),
    callTime: inheritValue("callTime"),
    description: inheritValue("description"),
    poNumber: inheritValue("poNumber"),
    status: "open",
  };
}

export function updateShoot(
  context: ActorContext,
  { id, ...input }: ShootDetailsInput & { id: string },
): Promise<Shoot> {
  return runTransaction(context, async (tx) => {
    const shoot = await lockOwnShoot(tx, id);
    const fields = toShootFields(input);
    await updateShootRow(tx.db, id, fields);
    for (const job of await listShootJobs(tx.db, id)) {
      await updateJob(tx, { id: job.id, ...toJobEdit(job, shoot, { ...shoot, ...fields }) });
    }
    return getShoot(tx, id);
  });
}
