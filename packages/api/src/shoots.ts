import { oc } from "@orpc/contract";
import * as z from "zod";

import { LIMITS } from "@dailies/rules/limits";

import { BookingDetail } from "./bookings";
import { CrewCard, CrewSummary, DayAvailability } from "./crew";
import { DateListField, defineLine, gradeInDepartmentCheck, Id, IdParam } from "./fields";
import { JobInput, JobSummary } from "./jobs";
import { definePage, PageQuery } from "./paging";
import { Pencil, PencilInput } from "./pencils";

const jobFields = JobInput.shape;
const { expiresInHours } = PencilInput.shape;

const ShootDetails = z.object({
  id: z.string(),
  name: z.string(),
  dates: z.array(z.string()),
  callTime: z.string().nullable(),
  postcode: z.string(),
  town: z.string(),
  description: z.string(),
  poNumber: z.string().nullable(),
});

export const ShootSummary = ShootDetails.extend({
  roleCount: z.number(),
  pencilCount: z.number().describe("Open pencils."),
  bookingCount: z.number().describe("Paid bookings."),
}).meta({ id: "ShootSummary" });
export type ShootSummary = z.infer<typeof ShootSummary>;

/**
 * One job of a shoot. `id` is the job's id.
 * @public Exported for scripts/generate.ts, which names its type.
 */
export const ShootRole = JobSummary.extend({
  places: z.number(),
  isUnlisted: z.boolean(),
  dayRatePence: z.number(),
  supersededDates: z
    .array(z.string())
    .describe("Dates that the shoot has moved from, which a paid booking still covers."),
  pencils: z.array(Pencil).describe("Open and paid pencils, oldest first."),
  declinedCrewUserIds: z.array(z.string()),
  applicantUserIds: z.array(z.string()).describe("Crew whose application awaits an answer."),
  previousCrew: z
    .array(CrewCard)
    .describe("Who had this role on the copied shoot, or before a move."),
}).meta({ id: "ShootRole" });

export const Shoot = ShootDetails.extend({ roles: z.array(ShootRole) }).meta({ id: "Shoot" });
export type Shoot = z.infer<typeof Shoot>;

export const PencilResult = z
  .object({
    jobId: z.string(),
    grade: z.string(),
    crew: CrewSummary.nullable().describe("Null for someone who can no longer be found."),
    outcome: z.enum(["offered", "released", "refused"]),
    dates: z.array(z.string()),
    problem: z.object({ code: z.string(), message: z.string() }).nullable(),
  })
  .meta({ id: "PencilResult" });
export type PencilResult = z.infer<typeof PencilResult>;

const PencilResults = z.object({ results: z.array(PencilResult) });
export type PencilResults = z.infer<typeof PencilResults>;

export const PencilMove = z
  .object({
    pencil: Pencil,
    availability: z.array(DayAvailability).describe("On the pencil's new dates."),
    offerDates: z.array(z.string()).describe("The new dates that can be pencilled."),
  })
  .meta({ id: "PencilMove" });
export type PencilMove = z.infer<typeof PencilMove>;

export const MovePreview = z
  .object({
    pencils: z.array(PencilMove).describe("Open pencils that the move replaces."),
    bookings: z.array(PencilMove).describe("Paid bookings on dates that the shoot leaves."),
  })
  .meta({ id: "MovePreview" });
export type MovePreview = z.infer<typeof MovePreview>;

export const RoleInput = z
  .object({
    department: jobFields.department,
    grade: jobFields.grade,
    places: jobFields.places,
    dayRatePence: jobFields.dayRatePence,
    templateJobId: Id.optional().describe("An earlier job, whose crew are suggested first."),
  })
  .check(gradeInDepartmentCheck);
export type RoleInput = z.infer<typeof RoleInput>;

export const ShootDetailsInput = z.object({
  name: defineLine("Name", LIMITS.shootNameLength),
  postcode: jobFields.postcode,
  callTime: jobFields.callTime,
  description: jobFields.description.default(""),
  poNumber: jobFields.poNumber,
});
export type ShootDetailsInput = z.infer<typeof ShootDetailsInput>;

export const ShootInput = ShootDetailsInput.extend({
  dates: DateListField,
  isUnlisted: jobFields.isUnlisted,
  roles: z
    .array(RoleInput)
    .min(1, "Add at least one role.")
    .max(LIMITS.shootRoleCount, `A shoot can have at most ${LIMITS.shootRoleCount} roles.`),
});
export type ShootInput = z.infer<typeof ShootInput>;

function defineBatch<Item extends z.ZodType>(item: Item) {
  return z
    .array(item)
    .min(1, "Choose at least one person.")
    .max(LIMITS.pageSize, `Choose at most ${LIMITS.pageSize} people at once.`);
}

const OffersInput = IdParam.extend({
  offers: defineBatch(PencilInput.pick({ jobId: true, crewUserId: true, dates: true, kit: true })),
  expiresInHours,
});
export type OffersInput = z.infer<typeof OffersInput>;

const ReleasesInput = IdParam.extend({ pencilIds: defineBatch(Id) });
export type ReleasesInput = z.infer<typeof ReleasesInput>;

export const MoveInput = z.object({ dates: DateListField, expiresInHours });
export type MoveInput = z.infer<typeof MoveInput>;

export const shootsContract = {
  create: oc
    .route({ method: "POST", path: "/shoots", summary: "Create a shoot, with a job for each role" })
    .input(ShootInput)
    .output(Shoot),
  list: oc
    .route({ method: "GET", path: "/shoots", summary: "List the company's shoots, newest first" })
    .input(PageQuery)
    .output(definePage(ShootSummary)),
  get: oc
    .route({ method: "GET", path: "/shoots/{id}", summary: "Get a shoot with its roles and crew" })
    .input(IdParam)
    .output(Shoot),
  update: oc
    .route({ method: "PUT", path: "/shoots/{id}", summary: "Edit the details that roles share" })
    .input(ShootDetailsInput.extend({ id: Id }))
    .output(Shoot),
  addRole: oc
    .route({ method: "POST", path: "/shoots/{id}/roles", summary: "Add a role to a shoot" })
    .input(RoleInput.safeExtend({ id: Id }))
    .output(Shoot),
  offerPencils: oc
    .route({
      method: "POST",
      path: "/shoots/{id}/pencils",
      summary: "Offer many pencils at their roles' rates, with a result for each",
    })
    .input(OffersInput)
    .output(PencilResults),
  releasePencils: oc
    .route({
      method: "POST",
      path: "/shoots/{id}/pencils/release",
      summary: "Release many pencils, with a result for each",
    })
    .input(ReleasesInput)
    .output(PencilResults),
  openBookings: oc
    .route({
      method: "POST",
      path: "/shoots/{id}/bookings",
      summary: "Create or re-price the booking of every held pencil; repeatable",
    })
    .input(IdParam)
    .output(z.object({ bookings: z.array(BookingDetail) })),
  previewMove: oc
    .route({ method: "GET", path: "/shoots/{id}/move", summary: "Show who is free on new dates" })
    .input(IdParam.extend({ dates: DateListField }))
    .output(MovePreview),
  move: oc
    .route({
      method: "POST",
      path: "/shoots/{id}/move",
      summary: "Move a shoot and offer its open pencils again; paid bookings do not change",
    })
    .input(MoveInput.extend({ id: Id }))
    .output(PencilResults),
};
