import { randomUUID } from "node:crypto";

import { updateAccount } from "@dailies/core/accounts/account";
import { createBlock } from "@dailies/core/blocks/blocks";
import { saveCompany } from "@dailies/core/companies/company";
import { createReport } from "@dailies/core/reports/create";
import { suspendPerson } from "@dailies/core/suspensions/suspend";
import { openThread } from "@dailies/core/threads/open";
import { sendMessage } from "@dailies/core/threads/send";

import type { Demo } from "./demo";
import { postJob } from "./jobs";
import { STAFF_LOGIN } from "./staff";

async function createCompany(demo: Demo, login: string, name: string) {
  await updateAccount(await demo.signIn(login), { role: "production" });
  return saveCompany(await demo.signIn(login), { name, billingAddress: "1 Example Road" });
}

/** Adds two open reports of "quickcast", Tom's block of it, and the suspended login "shortcut". */
export async function seedReports(demo: Demo): Promise<void> {
  demo.setHoursAgo(6);
  await createCompany(demo, "quickcast", "Quickcast Media");
  const job = await postJob(demo, "quickcast", {
    title: "Feature film, immediate start",
    dates: demo.listDates(20, 2),
    description: "A £150 registration fee is payable before your first day.",
  });
  const marek = await demo.signIn("marek");
  const thread = await openThread(job.production, {
    jobId: job.id,
    crewUserId: marek.actor.userId,
  });
  const message = await sendMessage(job.production, {
    threadId: thread.id,
    clientId: randomUUID(),
    text: "Pay the fee today or we’ll make sure nobody books you again.",
  });
  await createReport(marek, {
    subjectType: "message",
    subjectId: message.id,
    reason: "abuse",
    details: "I never applied for this job.",
  });

  const tom = await demo.signIn("tom");
  await createReport(tom, {
    subjectType: "job",
    subjectId: job.id,
    reason: "scam",
    details: "They want crew to pay to work.",
  });
  await createBlock(tom, job.companyId);

  const { ownerUserId } = await createCompany(demo, "shortcut", "Shortcut Studios");
  await suspendPerson(await demo.signIn(STAFF_LOGIN), {
    id: ownerUserId,
    reason: "You advertised jobs that did not exist.",
  });
}
