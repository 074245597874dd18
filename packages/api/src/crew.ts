import { oc } from "@orpc/contract";
import * as z from "zod";

import { DAY_STATES } from "@dailies/rules/availability";
import { BADGE_STATUSES, BADGE_TYPES } from "@dailies/rules/badges";
import { LIMITS } from "@dailies/rules/limits";

import { Contact } from "./accounts";
import { Cv } from "./cvs";
import { DateListField, defineText, DepartmentId, GradeId, Id, PostcodeField } from "./fields";
import { definePage, PageQuery } from "./paging";
import { KitItem } from "./profiles";

export const CrewSummary = z
  .object({
    userId: z.string(),
    displayName: z.string(),
    grade: z.string(),
    photoUrl: z.string().nullable(),
  })
  .meta({ id: "CrewSummary" });

/** The crew member of a record that outlives their account. */
export const CrewParty = CrewSummary.extend({ isDeleted: z.boolean() }).meta({ id: "CrewParty" });

export const DayAvailability = z
  .object({ date: z.string(), state: z.enum(DAY_STATES), pencilCount: z.number() })
  .meta({ id: "DayAvailability" });
export type DayAvailability = z.infer<typeof DayAvailability>;

/** One row of a crew list, with everything that the pencil form needs. */
export const CrewCard = CrewSummary.extend({
  department: z.string(),
  town: z.string(),
  distanceMiles: z.number().nullable().describe("Whole miles from the job or searched postcode."),
  dayRatePence: z.number(),
  isVatRegistered: z.boolean(),
  kit: z.array(KitItem),
  ratingAvg: z.number(),
  ratingCount: z.number(),
  verifiedBadges: z.array(z.enum(BADGE_TYPES)),
  availability: z.array(DayAvailability),
  diaryConfirmedAt: z.date(),
}).meta({ id: "CrewCard" });
export type CrewCard = z.infer<typeof CrewCard>;

export const CrewProfile = CrewCard.extend({
  ...Cv.shape,
  showreelUrl: z.string().nullable(),
  travelRadiusMiles: z.number(),
  badges: z.array(z.object({ type: z.enum(BADGE_TYPES), status: z.enum(BADGE_STATUSES) })),
  contact: Contact.nullable().describe("Present only while a paid booking links the two sides."),
}).meta({ id: "CrewProfile" });
export type CrewProfile = z.infer<typeof CrewProfile>;

const CrewFilters = PageQuery.extend({
  cursor: z.string().max(200).optional(),
  grade: GradeId.optional(),
  isInCrewList: z.boolean().optional().describe("Only crew that the company saved or has booked."),
  badges: z.array(z.enum(BADGE_TYPES)).max(BADGE_TYPES.length).optional(),
  maxRatePence: z.int32("Enter a maximum rate in pounds.").min(0).optional(),
});

const SuggestedCrewQuery = CrewFilters.extend({ id: Id });
export type SuggestedCrewQuery = z.infer<typeof SuggestedCrewQuery>;

const CrewSearchQuery = CrewFilters.extend({
  query: defineText("Search", LIMITS.nameLength).optional().describe("A name or a role."),
  department: DepartmentId.optional(),
  postcode: PostcodeField.optional(),
  dates: DateListField.optional().describe("Defaults to the next seven days."),
});
export type CrewSearchQuery = z.infer<typeof CrewSearchQuery>;

const CrewProfileQuery = z.object({
  userId: Id,
  jobId: Id.optional().describe(
    "Gives availability on this job's dates instead of the next 28 days.",
  ),
});
export type CrewProfileQuery = z.infer<typeof CrewProfileQuery>;

export const crewContract = {
  listSuggested: oc
    .route({ method: "GET", path: "/jobs/{id}/suggested-crew", summary: "Rank crew for a job" })
    .input(SuggestedCrewQuery)
    .output(definePage(CrewCard)),
  search: oc
    .route({ method: "GET", path: "/crew", summary: "Search crew" })
    .input(CrewSearchQuery)
    .output(definePage(CrewCard)),
  get: oc
    .route({ method: "GET", path: "/crew/{userId}", summary: "Get a public crew profile" })
    .input(CrewProfileQuery)
    .output(CrewProfile),
};
