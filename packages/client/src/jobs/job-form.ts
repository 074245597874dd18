import { useState } from "react";

import { JobInput } from "@dailies/api/jobs";
import type { Job } from "@dailies/api/types.gen";

import { COMMON_LABELS } from "../common-labels";
import { useClient } from "../context";
import { useApiForm } from "../forms/use-api-form";
import { readData } from "../http/read-data";
import { useToday } from "../time/hooks";
import {
  EMPTY_JOB_VALUES,
  type JobValues,
  toDuplicateJobValues,
  toJobInput,
  toJobValues,
} from "./job-values";
import { JOB_LABELS } from "./labels";

export const JOB_FIELD_TEXT = {
  title: { label: "Title", placeholder: "1st AC, three-day studio shoot" },
  postcode: { label: "Location postcode", hint: "A district such as SL0 is enough." },
  callTime: {
    label: "Call time",
    placeholder: "07:30",
    hint: "Add one if work starts today.",
  },
  isUnlisted: {
    label: "Unlisted",
    hint: "For direct pencils only. Crew get no alert and cannot apply.",
  },
  places: { label: "Places", hint: "How many people you need each day." },
  poNumber: {
    label: "PO number",
    hint: "Printed on the invoices of bookings that you pay from now on.",
  },
  description: { label: "Description", hint: "Phone numbers and e-mail addresses are hidden." },
};

export interface JobFormSource {
  /** The job to edit. Without it the form posts a new job. */
  job?: Job;
  /** The job that a new job duplicates. */
  template?: Job;
}

function describePublishing({ isUnlisted }: JobValues): string {
  return isUnlisted
    ? "Only crew you pencil or message will see this job."
    : "Publishing alerts matching crew nearby and shows you who is free.";
}

export function useJobForm(
  { job, template }: JobFormSource,
  onSuccess: (savedJob: Job, message: string) => unknown,
) {
  const { http } = useClient();
  const today = useToday();
  // Read once, because `job` is refetched between saving and `onSuccess`.
  const [isPublished] = useState(job !== undefined && job.status !== "draft");

  function getDefaultValues(): JobValues {
    if (job) return toJobValues(job);
    return template ? toDuplicateJobValues(template, today) : EMPTY_JOB_VALUES;
  }

  function getSuccessMessage(savedJob: Job): string {
    if (savedJob.status === "draft") return "Draft saved";
    return isPublished ? "Job saved" : "Job published";
  }

  const form = useApiForm({
    defaultValues: getDefaultValues(),
    schema: JobInput,
    toInput: toJobInput,
    send: (body) =>
      readData(
        job
          ? http.PUT("/jobs/{id}", { params: { path: { id: job.id } }, body })
          : http.POST("/jobs", { body }),
      ),
    onSuccess: (savedJob) => onSuccess(savedJob, getSuccessMessage(savedJob)),
  });

  async function submitWithStatus(status: JobValues["status"]): Promise<void> {
    if (form.isSubmitting) return;
    form.setFieldValue("status", status);
    await form.submit();
  }

  return {
    form: { ...form, submit: () => submitWithStatus("open") },
    title: job ? JOB_LABELS.edit : JOB_LABELS.newTitle,
    subtitle: isPublished
      ? "Existing pencils and bookings keep their rate."
      : describePublishing(form.values),
    // Crew have already seen a job that was published as listed.
    canUnlist: !isPublished || job?.isUnlisted === true,
    submitLabel: isPublished ? COMMON_LABELS.saveChanges : "Publish",
    saveDraft: isPublished ? null : () => submitWithStatus("draft"),
  };
}
