import {
  importRateMinimums,
  previewRateCard,
  removeRateMinimum,
  saveRateMinimum,
} from "@dailies/core/rate-minimums/edit";
import { listCurrentMinimums, listScheduledMinimums } from "@dailies/core/rate-minimums/read";

import { signedIn } from "../orpc/context";

const { rateMinimums } = signedIn;

export const rateMinimumsProcedures = {
  listCurrent: rateMinimums.listCurrent.handler(({ context }) => listCurrentMinimums(context)),
  listScheduled: rateMinimums.listScheduled.handler(({ context }) =>
    listScheduledMinimums(context),
  ),
  save: rateMinimums.save.handler(({ context, input }) => saveRateMinimum(context, input)),
  remove: rateMinimums.remove.handler(({ context, input }) => removeRateMinimum(context, input)),
  preview: rateMinimums.preview.handler(({ context, input }) => previewRateCard(context, input)),
  import: rateMinimums.import.handler(({ context, input }) =>
    importRateMinimums(context, input.rows),
  ),
};
