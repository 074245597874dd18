import { oc } from "@orpc/contract";
import * as z from "zod";

import { LIMITS } from "@dailies/rules/limits";

import { defineLine, defineOptionalLine, defineText, Id, IdParam } from "./fields";
import { defineFile } from "./files";

const MIN_CREDIT_YEAR = 1950;
const YEAR_MESSAGE = `Enter a four-digit year from ${MIN_CREDIT_YEAR} on.`;

export const Credit = z
  .object({
    id: z.string(),
    title: z.string(),
    role: z.string(),
    company: z.string().nullable(),
    year: z.number(),
  })
  .meta({ id: "Credit" });
export type Credit = z.infer<typeof Credit>;

export const Cv = z
  .object({
    photoUrl: z.string().nullable(),
    bio: z.string(),
    credits: z.array(Credit).describe("Latest year first."),
  })
  .meta({ id: "Cv" });
export type Cv = z.infer<typeof Cv>;

export const BioInput = z.object({ bio: defineText("Bio", LIMITS.bioLength) });

export const CreditInput = z.object({
  title: defineLine("Title"),
  role: defineLine("Role"),
  company: defineOptionalLine("Company", LIMITS.nameLength),
  year: z.int(YEAR_MESSAGE).min(MIN_CREDIT_YEAR, YEAR_MESSAGE),
});
export type CreditInput = z.infer<typeof CreditInput>;

export const cvsContract = {
  get: oc
    .route({ method: "GET", path: "/profile/cv", summary: "Get own photo, bio and credits" })
    .output(Cv),
  saveBio: oc
    .route({ method: "PUT", path: "/profile/bio", summary: "Set own bio" })
    .input(BioInput)
    .output(Cv),
  savePhoto: oc
    .route({ method: "PUT", path: "/profile/photo", summary: "Set own photo" })
    .input(z.object({ photo: defineFile(LIMITS.uploadBytes) }))
    .output(Cv),
  removePhoto: oc
    .route({ method: "DELETE", path: "/profile/photo", summary: "Remove own photo" })
    .output(Cv),
  addCredit: oc
    .route({ method: "POST", path: "/profile/credits", summary: "Add a credit" })
    .input(CreditInput)
    .output(Credit),
  editCredit: oc
    .route({ method: "PUT", path: "/profile/credits/{id}", summary: "Replace a credit" })
    .input(CreditInput.extend({ id: Id }))
    .output(Credit),
  removeCredit: oc
    .route({ method: "DELETE", path: "/profile/credits/{id}", summary: "Remove a credit" })
    .input(IdParam)
    .output(Credit),
};
