import { oc } from "@orpc/contract";
import * as z from "zod";

import { LIMITS } from "@dailies/rules/limits";
import { formatRate } from "@dailies/rules/money";

import {
  DayRateField,
  defineLine,
  defineOptionalText,
  DepartmentId,
  GradeId,
  gradeInDepartmentCheck,
  PostcodeField,
  ShowreelField,
  VatNumberField,
} from "./fields";

const KIT_HIRE_MESSAGE = `Daily hire must be between £0 and ${formatRate(LIMITS.maxKitHirePence)}.`;
const RADIUS_MESSAGE = `Travel radius must be between ${LIMITS.minTravelRadiusMiles} and ${LIMITS.maxTravelRadiusMiles} miles.`;

export const KitItem = z
  .object({ name: z.string(), dailyHirePence: z.number().nullable() })
  .meta({ id: "KitItem" });

export const KitListField = z
  .array(
    z.object({
      name: defineLine("Kit name"),
      dailyHirePence: z
        .int(KIT_HIRE_MESSAGE)
        .min(0, KIT_HIRE_MESSAGE)
        .max(LIMITS.maxKitHirePence, KIT_HIRE_MESSAGE)
        .nullable()
        .default(null),
    }),
  )
  .max(LIMITS.kitItemCount, `List at most ${LIMITS.kitItemCount} kit items.`);

export const Profile = z
  .object({
    userId: z.string(),
    displayName: z.string(),
    department: z.string(),
    grade: z.string(),
    dayRatePence: z.number(),
    minDayRatePence: z.number().nullable().describe("The current minimum for this grade."),
    kit: z.array(KitItem),
    showreelUrl: z.string().nullable(),
    homePostcode: z.string(),
    town: z.string(),
    travelRadiusMiles: z.number(),
    tradingName: z.string().nullable(),
    tradingAddress: z.string().nullable(),
    vatNumber: z.string().nullable(),
    payoutsEnabled: z.boolean(),
    ratingAvg: z.number(),
    ratingCount: z.number(),
  })
  .meta({ id: "Profile" });
export type Profile = z.infer<typeof Profile>;

export const ProfileInput = z
  .object({
    displayName: defineLine("Name"),
    department: DepartmentId,
    grade: GradeId,
    dayRatePence: DayRateField,
    kit: KitListField.optional(),
    showreelUrl: ShowreelField,
    homePostcode: PostcodeField,
    travelRadiusMiles: z
      .int(RADIUS_MESSAGE)
      .min(LIMITS.minTravelRadiusMiles, RADIUS_MESSAGE)
      .max(LIMITS.maxTravelRadiusMiles, RADIUS_MESSAGE),
    tradingName: defineLine("Trading name").nullish(),
    tradingAddress: defineOptionalText("Trading address", LIMITS.addressLength),
    vatNumber: VatNumberField,
  })
  .check(gradeInDepartmentCheck);
export type ProfileInput = z.infer<typeof ProfileInput>;

export const profilesContract = {
  get: oc
    .route({ method: "GET", path: "/profile", summary: "Get own crew profile" })
    .output(Profile),
  save: oc
    .route({
      method: "PUT",
      path: "/profile",
      summary: "Create or update own crew profile",
      description: "An omitted optional field keeps its stored value; null clears it.",
    })
    .input(ProfileInput)
    .output(Profile),
};
