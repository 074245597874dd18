import { queryOptions } from "@tanstack/react-query";

import type { CrewCard, Job } from "@dailies/api/types.gen";
import type { IsoDate } from "@dailies/rules/dates";

import type { Client } from "../client";
import { readData } from "../http/read-data";
import { fetchOpenPencils } from "./open-pencils";

export interface OfferContext {
  job: Job;
  crew: CrewCard;
  /** The dates of this job's open pencils for the crew member. */
  ownPencilDates: IsoDate[];
}

export const CHOOSE_JOB_TITLE = "Choose a job";

export const CHOOSE_JOB_TEXT = "Which job is this for?";

export const NO_OPEN_JOBS = {
  title: "You have no open jobs",
  description: "A pencil holds dates on a job, so post one first.",
};

export function getOfferContextQuery(client: Client, jobId: string, userId: string) {
  const { http } = client;
  return queryOptions({
    queryKey: ["offer-context", jobId, userId],
    async queryFn({ signal }): Promise<OfferContext> {
      const [job, crew, pencils] = await Promise.all([
        readData(http.GET("/jobs/{id}", { params: { path: { id: jobId } }, signal })),
        readData(
          http.GET("/crew/{userId}", { params: { path: { userId }, query: { jobId } }, signal }),
        ),
        fetchOpenPencils(client, jobId, signal),
      ]);
      const ownPencils = pencils.filter((pencil) => pencil.crewUserId === userId);
      return { job, crew, ownPencilDates: ownPencils.flatMap((pencil) => pencil.dates) };
    },
    // The form preselects dates when it opens, so it must not start from cached availability.
    gcTime: 0,
  });
}
