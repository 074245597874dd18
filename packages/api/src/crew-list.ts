import { oc } from "@orpc/contract";
import * as z from "zod";

import { LIMITS } from "@dailies/rules/limits";

import { CrewSummary } from "./crew";
import { defineText, Id } from "./fields";
import { definePage, PageQuery } from "./paging";

export const CrewListEntry = CrewSummary.extend({
  town: z.string(),
  dayRatePence: z.number(),
  isSaved: z.boolean(),
  note: z.string().describe("Private to the company."),
  bookingCount: z.number().describe("Paid bookings with the company."),
}).meta({ id: "CrewListEntry" });
export type CrewListEntry = z.infer<typeof CrewListEntry>;

const UserIdParam = z.object({ userId: Id });

export const SavedCrewInput = UserIdParam.extend({
  note: defineText("Private note", LIMITS.noteLength)
    .optional()
    .describe("Omit it to keep the stored note."),
});
export type SavedCrewInput = z.infer<typeof SavedCrewInput>;

export const crewListContract = {
  list: oc
    .route({
      method: "GET",
      path: "/crew-list",
      summary: "List saved and previously booked crew by name",
    })
    .input(PageQuery)
    .output(definePage(CrewListEntry)),
  get: oc
    .route({
      method: "GET",
      path: "/crew-list/{userId}",
      summary: "Get the company's record of a crew member",
    })
    .input(UserIdParam)
    .output(CrewListEntry),
  save: oc
    .route({
      method: "PUT",
      path: "/crew-list/{userId}",
      summary: "Save a crew member, with an optional note",
    })
    .input(SavedCrewInput)
    .output(CrewListEntry),
  remove: oc
    .route({
      method: "DELETE",
      path: "/crew-list/{userId}",
      summary: "Remove a saved crew member and the note",
    })
    .input(UserIdParam)
    .output(CrewListEntry),
};
