import { inviteColleague } from "@dailies/core/colleagues/invite";
import { acceptInvitation } from "@dailies/core/colleagues/respond";
import { requireRow } from "@dailies/db/rows";

import { type Demo, getDemoEmail } from "./demo";

/** Adds `asha` to Northlight, and leaves an invitation to `ravi` pending. */
export async function seedColleagues(demo: Demo): Promise<void> {
  const owner = await demo.signIn("northlight");
  const { invitations } = await inviteColleague(owner, getDemoEmail("asha"));
  await acceptInvitation(await demo.signIn("asha"), {
    id: requireRow(invitations).id,
    name: "Asha Rao",
  });
  await inviteColleague(owner, getDemoEmail("ravi"));
}
