import { cancelJob } from "@dailies/core/jobs/lifecycle";
import { getJob, listFeed, listJobs } from "@dailies/core/jobs/read";
import { addJobPlace, createJob, updateJob } from "@dailies/core/jobs/save";

import { signedIn } from "../orpc/context";

export const jobsProcedures = {
  create: signedIn.jobs.create.handler(({ context, input }) => createJob(context, input)),
  list: signedIn.jobs.list.handler(({ context, input }) => listJobs(context, input)),
  listFeed: signedIn.jobs.listFeed.handler(({ context, input }) => listFeed(context, input)),
  get: signedIn.jobs.get.handler(({ context, input }) => getJob(context, input.id)),
  update: signedIn.jobs.update.handler(({ context, input }) => updateJob(context, input)),
  addPlace: signedIn.jobs.addPlace.handler(({ context, input }) => addJobPlace(context, input.id)),
  cancel: signedIn.jobs.cancel.handler(({ context, input }) => cancelJob(context, input.id)),
};
