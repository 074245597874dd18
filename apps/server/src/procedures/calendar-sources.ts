import { previewImport } from "@dailies/core/calendar-sources/preview";
import {
  removeSource,
  saveSource,
  updateDeviceDates,
} from "@dailies/core/calendar-sources/sources";
import {
  createSubscription,
  refreshOwnSubscription,
} from "@dailies/core/calendar-sources/subscriptions";

import { signedIn } from "../orpc/context";

const { preview, save, updateDates, remove, subscribe, refresh } = signedIn.calendarSources;

export const calendarSourcesProcedures = {
  preview: preview.handler(({ context, input }) => previewImport(context, input.file)),
  save: save.handler(({ context, input }) => saveSource(context, input)),
  updateDates: updateDates.handler(({ context, input }) => updateDeviceDates(context, input)),
  remove: remove.handler(({ context, input }) => removeSource(context, input.id)),
  subscribe: subscribe.handler(({ context, input }) => createSubscription(context, input)),
  refresh: refresh.handler(({ context, input }) => refreshOwnSubscription(context, input.id)),
};
