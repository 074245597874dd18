import { randomUUID } from "node:crypto";

import { openThread } from "@dailies/core/threads/open";
import { markThreadRead } from "@dailies/core/threads/read-state";
import { sendMessage } from "@dailies/core/threads/send";

import type { Demo } from "./demo";
import type { DemoJob, DemoJobs } from "./jobs";

type Line = [hoursAgo: number, side: "crew" | "production", text: string];

/** Each side reads the thread when it writes, so the messages after its last reply stay unread. */
async function createConversation(demo: Demo, job: DemoJob, crewLogin: string, lines: Line[]) {
  const sides = { crew: await demo.signIn(crewLogin), production: job.production };
  const { id } = await openThread(job.production, {
    jobId: job.id,
    crewUserId: sides.crew.actor.userId,
  });
  for (const [hoursAgo, side, text] of lines) {
    demo.setHoursAgo(hoursAgo);
    const { sequence } = await sendMessage(sides[side], {
      threadId: id,
      clientId: randomUUID(),
      text,
    });
    await markThreadRead(sides[side], { id, sequence });
  }
}

/** The conversations are listed in the order of their last messages, which orders the inbox. */
export async function seedThreads(demo: Demo, jobs: DemoJobs): Promise<void> {
  await createConversation(demo, jobs.dramaPickUps, "tom", [
    [50, "crew", "Is there parking at the studio? I’d be bringing a van."],
    [49.2, "production", "Yes, free on site. We’re choosing crew this week."],
    [49, "crew", "Great, thanks."],
  ]);
  await createConversation(demo, jobs.studioShoot, "dana", [
    [26, "production", "Could you bring your own focus kit? We’ve added it to the pencil."],
    [5, "crew", "Of course. Is there a prep day at the hire house?"],
  ]);
  await createConversation(demo, jobs.studioShoot, "tom", [
    [26.8, "production", "Hi Tom, thanks for holding these. We’re on an Alexa 35 with Cooke S4s."],
    [26.5, "crew", "Lovely, I know that set well. Ring me on 07700 900123 if it’s easier."],
    [26.3, "production", "Will do once it’s booked. Just waiting on the agency’s sign-off."],
    [1.2, "production", "Call time is 07:30 on all three days."],
    [1.1, "production", "Any dietary needs for catering?"],
  ]);
}
