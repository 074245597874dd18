import { getProfile, saveProfile } from "@dailies/core/profiles/profile";

import { signedIn } from "../orpc/context";

export const profilesProcedures = {
  get: signedIn.profiles.get.handler(({ context }) => getProfile(context)),
  save: signedIn.profiles.save.handler(({ context, input }) => saveProfile(context, input)),
};
