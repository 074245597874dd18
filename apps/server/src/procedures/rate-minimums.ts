import { listCurrentMinimums } from "@dailies/core/rate-minimums/current";
import { saveRateMinimum } from "@dailies/core/rate-minimums/save";

import { signedIn } from "../orpc/context";

export const rateMinimumsProcedures = {
  listCurrent: signedIn.rateMinimums.listCurrent.handler(({ context }) =>
    listCurrentMinimums(context),
  ),
  save: signedIn.rateMinimums.save.handler(({ context, input }) => saveRateMinimum(context, input)),
};
