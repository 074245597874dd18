import { saveCrewMember } from "@dailies/core/crew-list/crew-list";

import type { Demo } from "./demo";

const NOTES_BY_LOGIN = {
  tom: "First call for car work. Has his own van.",
  priya: "Superb on long lenses. Book early.",
  hana: "Recommended by Larkfield.",
};

export async function seedCrewList(demo: Demo): Promise<void> {
  const production = await demo.signIn("northlight");
  for (const [login, note] of Object.entries(NOTES_BY_LOGIN)) {
    const { actor } = await demo.signIn(login);
    await saveCrewMember(production, { userId: actor.userId, note });
  }
}
