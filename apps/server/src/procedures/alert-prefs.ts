import { getAlertPrefs, saveAlertPrefs } from "@dailies/core/alert-prefs/alert-prefs";

import { signedInOrSuspended } from "../orpc/context";

export const alertPrefsProcedures = {
  get: signedInOrSuspended.alertPrefs.get.handler(({ context }) => getAlertPrefs(context)),
  save: signedInOrSuspended.alertPrefs.save.handler(({ context, input }) =>
    saveAlertPrefs(context, input),
  ),
};
