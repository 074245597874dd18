import { listCurrentMinimums } from "@dailies/core/rate-minimums/current";
import { importRateMinimums, previewRateCard } from "@dailies/core/rate-minimums/import";
import { removeRateMinimum } from "@dailies/core/rate-minimums/remove";
import { saveRateMinimum } from "@dailies/core/rate-minimums/save";
import { listScheduledMinimums } from "@dailies/core/rate-minimums/schedule";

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
